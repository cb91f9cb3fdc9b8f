import { findChromium } from '../../../dev/chromium';
import { checkPostgres } from '../../../dev/server/postgres';
import { exitOnSetupProblem } from '@mileage/server/setup-problem';
import { serveWebBuild } from '../../../dev/web-build';

export default async function setUp() {
  await checkPostgres().then(findChromium).catch(exitOnSetupProblem);
  // E2E_APP_URL names an app that is running already, which saves the build.
  if (process.env.E2E_APP_URL) return;
  const app = await serveWebBuild();
  process.env.E2E_APP_URL = app.url;
  return app.close;
}
