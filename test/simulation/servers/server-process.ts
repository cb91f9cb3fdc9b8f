// One server of the simulation: the dev server, steered by messages from its parent.
import { MINUTE_MS } from '@mileage/core/day';
import { TABLE_NAMES } from '@mileage/core/records/tables';
import { merchantOfBusiness } from '@mileage/server/features/payments/merchant';
import { pino } from 'pino';
import { createDevServer } from '../../../dev/server/create-dev-server';
import { NOON } from '../calendar';
import { createPauses } from './pauses';

/** Past the wait before a failed job's retry, and short of a tap's expiry. */
const JOBS_AHEAD_MS = MINUTE_MS;

const host = '127.0.0.1';
const server = await createDevServer({
  databaseUrl: process.env.DATABASE_URL,
  publicUrl: `http://${host}`,
  appUrl: `http://${host}`,
  log: pino({ level: 'error' }, { write: (line) => process.send(['log', line]) }),
});
server.clock.offsetMs = NOON - Date.now();
const { bank, billing, payments, services, worker } = server;

const commands = {
  ...createPauses(services.db.$client, () => process.send(['paused'])),
  runJobs: async () => (await worker.runDue(JOBS_AHEAD_MS)).map(String),
  async readBooks(userId) {
    const { list } = services.books.read(userId);
    const books = {};
    for (const table of TABLE_NAMES) books[table] = await list(table, { withDeleted: true });
    return books;
  },
  subscribe: billing.subscribe,
  signInAtBank: bank.signIn,
  postLine: bank.post,
  withdrawLine: bank.withdraw,
  async approveSeller(userId, businessId) {
    const { account } = await merchantOfBusiness(services, userId, businessId);
    await payments.finishOnboarding(account, 'active');
  },
  /** Gives the processor's fee. */
  async tapCard(clientSecret) {
    const [account, id] = clientSecret.split('/');
    await payments.pay(account, id, 'tap');
    return (await payments.account(account)).payments.find((paid) => paid.id === id).feeCents;
  },
};
export type Command = keyof typeof commands;

process.on('message', async ({ id, command, args }) => {
  try {
    process.send([id, { result: await commands[command](...args) }]);
  } catch (error) {
    process.send([id, { error: error.stack }]);
  }
});
process.on('disconnect', () => process.exit());
process.send(['listening', await server.app.listen({ host, port: 0 })]);
