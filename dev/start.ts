// npm run dev: the server with its stand-ins, and the app in a browser.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { checkPortIsFree, exitOnSetupProblem } from '@mileage/server/setup-problem';
import closeWithGrace from 'close-with-grace';
import { APP_PORT, APP_URL, HOST, SERVER_URL } from './server/addresses';
import { startDevServer } from './server/start-dev-server';

function startApp() {
  const project = new URL('mobile/', import.meta.url);
  // Run directly, because a signal doesn't get through npx and its shell.
  const expo = createRequire(project).resolve('expo/bin/cli');
  const reach = HOST === 'localhost' ? '--localhost' : '--lan';
  return spawn(process.execPath, [expo, 'start', '--web', reach, '--port', String(APP_PORT)], {
    cwd: project,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_SERVER_URL: SERVER_URL,
    },
  });
}

await checkPortIsFree({ host: HOST, port: APP_PORT }, 'APP_PORT').catch(exitOnSetupProblem);
const server = await startDevServer().catch(exitOnSetupProblem);
const app = startApp();
const appEnded = once(app, 'exit');
process.on('exit', () => app.kill('SIGKILL'));

const shutdown = closeWithGrace({ logger: false }, async ({ err }) => {
  if (err) console.error(err);
  app.kill();
  await Promise.all([appEnded, server.close()]);
});

console.log(`\nOpen ${APP_URL}\nThe first load builds the app, which takes a minute or two.\n`);
await appEnded;
shutdown.close();
