// npm run dev: the server with its stand-ins, and the app in a browser.
import { once } from 'node:events';
import { checkPortIsFree, exitOnSetupProblem } from '@mileage/server/setup-problem';
import closeWithGrace from 'close-with-grace';
import { DEV_PROJECT, spawnExpo } from './expo';
import { APP_PORT, APP_URL, HOST, SERVER_URL } from './server/addresses';
import { startDevServer } from './server/start-dev-server';

function startApp() {
  const reach = HOST === 'localhost' ? '--localhost' : '--lan';
  return spawnExpo(DEV_PROJECT, ['start', '--web', reach, '--port', String(APP_PORT)], {
    EXPO_PUBLIC_SERVER_URL: SERVER_URL,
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
