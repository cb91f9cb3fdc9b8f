import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { chooseBankAccounts, finishBankLink, startBankLink } from '@mileage/core/bank/api';
import { startOnboarding, startTap } from '@mileage/core/payments/api';
import { createApi } from '../../../apps/mobile/src/api/client';
import { TODAY } from '../calendar';
import { JOBS } from '../model/model';
import type { Step, WeightedSteps, World } from '../world';
import { newCents, PLAIN_ENTRY } from './entries';
import { NEW_LINE } from './imports';
import { type Fault, interrupt } from './server-faults';

const TAX_PERCENT = 8;

export async function runJobs(world: World) {
  const { model, vendors } = world;
  world.tell('jobs ran');
  assert.deepStrictEqual(await world.anyServer().ask('runJobs'), [], 'A job failed by itself');
  model.markSaved(JOBS);
  vendors.bookedLines.push(...vendors.waitingLines.splice(0));
  vendors.hasNews = false;
}

/** Links a business to the stand-in bank and processor, by the app's own calls. */
export async function connectVendors(world: World, business) {
  const { cluster, userId } = world;
  const { token } = await cluster.addSession(userId);
  const call = (route, input) =>
    createApi({ serverUrl: world.anyServer().url, fetch, token: () => token }).call(route, {
      businessId: business.id,
      ...input,
    });
  const server = world.anyServer();
  world.vendors = { call, business: business.name, bookedLines: [], waitingLines: [] };

  await server.ask('subscribe', userId);
  const { linkToken } = await call(startBankLink, { platform: 'ios' });
  const publicToken = await server.ask('signInAtBank', linkToken);
  const { id: linkId, accounts } = await call(finishBankLink, { publicToken });
  const choices = [{ key: accounts[0].key, destination: 'new' }];
  await call(chooseBankAccounts, { linkId, since: TODAY, choices });
  await runJobs(world);
  await call(startOnboarding, {});
  await server.ask('approveSeller', userId, business.id);
}

function expectEntry({ model, vendors }: World, name: string, fields) {
  model.create(JOBS, name, { ...fields, business: vendors.business });
  vendors.hasNews = true;
}

function reportLine(world: World, name: string, amountCents: number) {
  world.vendors.waitingLines.push(name);
  const line = { id: name, descriptor: name, date: TODAY, amountCents };
  return world.anyServer().ask('postLine', world.userId, line);
}

async function postLine(world: World) {
  const name = `BANK LINE ${world.random.serial()}`;
  const amountCents = world.random.pick([-1, -1, 1]) * newCents(world);
  world.tell('bank line posted', name);
  expectEntry(world, name, { ...NEW_LINE, amountCents });
  await reportLine(world, name, amountCents);
}

async function alterLine(world: World) {
  const { random, vendors, model, userId } = world;
  const [name] = vendors.bookedLines.splice(random.below(vendors.bookedLines.length), 1);
  if (!name) return;
  const fields = random.chance(0.7) ? { amountCents: -newCents(world) } : { isDeleted: true };
  world.tell('bank line altered', name, fields);
  model.edit(JOBS, name, fields);
  vendors.hasNews = true;
  if (fields.isDeleted) await world.anyServer().ask('withdrawLine', userId, name);
  else await reportLine(world, name, fields.amountCents);
}

async function takePayment(world: World) {
  const { random, vendors, names, model } = world;
  if (model.isErased(vendors.business)) return;
  const [dollars, tipCents] = [10 + random.below(200), 1 + random.below(900)];
  const name = `payment ${random.serial()}`;
  world.tell('payment taken', name);
  const sale = { saleCents: 100 * dollars, taxPercent: TAX_PERCENT, tipCents };
  const tap = await vendors.call(startTap, { requestId: randomUUID(), sale });
  names.set(tap.paymentId, name);
  const amounts = {
    sales: sale.saleCents,
    tips: tipCents,
    'sales-tax': TAX_PERCENT * dollars,
    'processing-fees': -(await world.anyServer().ask('tapCard', tap.clientSecret)),
  };
  for (const [categoryKey, amountCents] of Object.entries(amounts)) {
    const entry = {
      ...PLAIN_ENTRY,
      status: 'confirmed',
      isBusiness: true,
      categoryKey,
      amountCents,
    };
    expectEntry(world, `${name} ${categoryKey}`, entry);
  }
}

export const duringJobs =
  (fault: Fault): Step =>
  async (world) => {
    if (!world.vendors) return;
    if (!world.vendors.hasNews) await world.random.pick([postLine, takePayment])(world);
    await interrupt(world, fault, { what: 'jobs', work: (server) => server.ask('runJobs') });
    await runJobs(world);
  };

export const VENDOR_STEPS: WeightedSteps = [
  [5, postLine],
  [5, alterLine],
  [2, takePayment],
  [8, async (world) => world.vendors.hasNews && runJobs(world)],
  [1, duringJobs('connection dropped')],
  [2, duringJobs('overtaken')],
];
