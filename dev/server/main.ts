// The dev server without the app: node --import tsx dev/server/main.ts
import { exitOnSetupProblem } from '@mileage/server/setup-problem';
import closeWithGrace from 'close-with-grace';
import { startDevServer } from './start-dev-server';

const server = await startDevServer().catch(exitOnSetupProblem);

closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  await server.close();
});
