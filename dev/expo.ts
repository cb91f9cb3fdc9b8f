import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

export const DEV_PROJECT = new URL('mobile/', import.meta.url);
export const PHONE_PROJECT = new URL('../apps/mobile/', import.meta.url);

/** Starts Expo's command line in `project`, offline and with no telemetry. */
export function spawnExpo(project: URL, args: string[], env: Record<string, string> = {}) {
  // Run directly, because a signal doesn't get through npx and its shell.
  const expo = createRequire(project).resolve('expo/bin/cli');
  return spawn(process.execPath, [expo, ...args], {
    cwd: project,
    // Standard output is left to the caller's own results.
    stdio: ['ignore', process.stderr, 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  });
}

export async function runExpo(...command: Parameters<typeof spawnExpo>) {
  const expo = spawnExpo(...command);
  await once(expo, 'exit');
  if (expo.exitCode !== 0) throw new Error(`expo ${command[1].join(' ')} failed`);
}
