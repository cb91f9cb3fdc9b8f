// npm run check:phone: builds the production iOS and Android bundles and native projects, which
// takes neither platform's SDK, and checks what they hold.
import assert from 'node:assert/strict';
import { cp, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import { z } from 'zod';
import { PHONE_PROJECT, runExpo } from '../expo';
import {
  ANDROID_PERMISSIONS,
  IOS_BACKGROUND_MODES,
  IOS_USAGE_DESCRIPTIONS,
} from './phone-permissions';

// Inside the app's folder, so that the copy made for prebuild finds the same packages.
const SCRATCH = new URL('.expo/check/', PHONE_PROJECT);
const NOT_FOR_RELEASE = /^\/(dev|test|bench)\/|\.test\.tsx?$|\/node_modules\/(msw|libsql)\//;

async function readBuilt(pattern: RegExp) {
  const files = await readdir(SCRATCH, { recursive: true });
  const file = files.find((name) => pattern.test(name));
  assert(file, `The build has no file like ${pattern}`);
  return readFile(new URL(file, SCRATCH), 'utf8');
}

async function checkBundle(platform: string) {
  const map = await readBuilt(new RegExp(`/js/${platform}/.*\\.map$`));
  const { sources } = z.object({ sources: z.array(z.string()) }).parse(JSON.parse(map));
  assert(
    sources.includes('/apps/mobile/src/create-app.tsx'),
    'Source paths have changed their form',
  );
  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
  assert.deepEqual(strays, []);
  console.log(
    `The ${platform} bundle has ${sources.length} modules, and none is dev or test code.`,
  );
}

async function checkIosProject() {
  const info = plist.parse(await readBuilt(/^ios\/[^/]+\/Info\.plist$/)) as Record<string, unknown>;
  const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(asked.toSorted(), IOS_USAGE_DESCRIPTIONS.toSorted());
  assert.deepEqual(
    (info.UIBackgroundModes as string[]).toSorted(),
    IOS_BACKGROUND_MODES.toSorted(),
  );
  assert.match(await readBuilt(/\.entitlements$/), /proximity-reader\.payment\.acceptance/);
  assert.match(await readBuilt(/^ios\/Podfile\.properties\.json$/), /useSQLCipher": "true"/);
  console.log('The iOS project has the expected permissions and background modes, and SQLCipher.');
}

const AndroidManifest = z.object({
  manifest: z.object({
    'uses-permission': z.array(
      z.object({ name: z.string(), node: z.string().optional(), remove: z.string().optional() }),
    ),
    application: z.object({ allowBackup: z.literal('false') }),
  }),
});

async function checkAndroidProject() {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  const { manifest } = AndroidManifest.parse(
    parser.parse(await readBuilt(/^android\/app\/src\/main\/AndroidManifest\.xml$/)),
  );
  const asked = manifest['uses-permission']
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name.replace('android.permission.', ''));
  assert.deepEqual(asked.toSorted(), ANDROID_PERMISSIONS.toSorted());
  const precise = manifest['uses-permission'].find(({ name }) => name.endsWith('FINE_LOCATION'));
  assert.equal(precise?.remove, 'android:maxSdkVersion');
  assert.match(await readBuilt(/MainApplication\.kt$/), /isInTapToPayProcess/);
  assert.match(await readBuilt(/^android\/gradle\.properties$/), /useSQLCipher=true/);
  console.log('The Android project has the expected permissions, no backups, and SQLCipher.');
}

await rm(SCRATCH, { recursive: true, force: true });
await mkdir(SCRATCH, { recursive: true });

// Prebuild rewrites package.json, so it works on a copy.
for (const name of ['app.json', 'package.json', 'assets', 'with-precise-location.js']) {
  await cp(new URL(name, PHONE_PROJECT), new URL(name, SCRATCH), { recursive: true });
}
await runExpo(SCRATCH, ['prebuild', '--no-install'], { EXPO_NO_GIT_STATUS: '1' });
await checkIosProject();
await checkAndroidProject();

const bundles = fileURLToPath(new URL('bundles', SCRATCH));
await runExpo(
  PHONE_PROJECT,
  ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', bundles],
  {
    EXPO_PUBLIC_SERVER_URL: 'https://server.example',
  },
);
await checkBundle('ios');
await checkBundle('android');
await rm(SCRATCH, { recursive: true });
