import { modelFrom, ModelSettings } from '@mileage/server/model-settings';
import { checkPortIsFree, SetupProblem } from '@mileage/server/setup-problem';
import { APP_URL, HOST, PORT, SERVER_URL } from './addresses';
import { createDevServer } from './create-dev-server';
import type { ReceivedMail } from './inbox';
import { createDatabaseIfMissing, DATABASE_URL } from './postgres';

function printMail({ to, subject, text }: ReceivedMail) {
  console.log(`\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, '  ')}\n`);
}

function realModel() {
  const { data, error } = ModelSettings.safeParse(process.env);
  if (error) throw new SetupProblem(`ADVISOR_MODEL_URL ${error.issues[0]?.message}.`);
  return modelFrom(data);
}

/** Starts the dev server where the environment says. */
export async function startDevServer() {
  const address = { host: HOST, port: PORT };
  await checkPortIsFree(address, 'PORT');
  await createDatabaseIfMissing(DATABASE_URL);
  const server = await createDevServer({
    databaseUrl: DATABASE_URL,
    publicUrl: SERVER_URL,
    appUrl: APP_URL,
    mediaFolder: process.env.MEDIA_FOLDER || '.data/dev-media',
    onMail: printMail,
    ...(process.env.ADVISOR_MODEL_URL && { model: realModel() }),
  });
  await server.worker.start();
  await server.app.listen(address);
  console.log(`The server is at ${SERVER_URL}`);
  return server;
}
