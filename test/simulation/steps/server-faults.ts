import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import type { Phone } from '../phone';
import type { Moment } from '../servers/pauses';
import type { Server } from '../servers/server';
import type { Step, WeightedSteps, World } from '../world';
import { addEntry, editEntry } from './entries';
import { carry, finishSync, kindOf, nextRequest } from './network';

const WRITE_MOMENTS: Moment[] = ['beginning', 'locking', 'writing', 'writing', 'committing'];
const POLL_MS = 10;

/** A push, a pull or the jobs, held in the middle. */
interface Held {
  server: Server;
  done: Promise<unknown>;
  /** Whose request it is. */
  phone?: Phone;
}

async function untilDoneOrBlocked({ cluster }: World, work: Promise<unknown>) {
  const outcome = work.then(() => 'done');
  for (;;) {
    if (await Promise.race([outcome, sleep(POLL_MS)])) return 'done';
    if (await cluster.isAnyoneBlocked()) return 'blocked';
  }
}

const FAULTS = {
  'connection dropped': (_: World, { server }: Held) => server.ask('dropConnection'),

  async 'server killed'({ cluster }: World, { server }: Held) {
    await server.kill();
    await server.start();
    await cluster.releaseJobs();
  },

  /** Another phone edits and syncs through the other server. This is what defeats a bad cursor. */
  async overtaken(world: World, { server, done, phone }: Held) {
    const rival = world.random.pick(world.phones.filter((other) => other !== phone));
    const otherServer = world.cluster.servers.find((other) => other !== server);
    if (world.random.chance(0.7)) await editEntry(world, rival);
    world.tell('sync', rival.name, 'meanwhile');
    const syncing = finishSync(world, rival, otherServer);
    // Only one of the two moves at a time, so that the seed alone decides the order.
    if ((await untilDoneOrBlocked(world, syncing)) === 'blocked') {
      await server.runUntil('committing', () => server.ask('resume').then(() => done));
      await syncing;
    }
    await server.ask('resume');
  },
};
export type Fault = keyof typeof FAULTS;

interface Target {
  what: 'push' | 'pull' | 'jobs';
  phone?: Phone;
  work: (server: Server) => Promise<unknown>;
}

/** Lets `fault` strike in the middle of some work, if the work gets that far. */
export async function interrupt(world: World, fault: Fault, { what, phone, work }: Target) {
  const server = world.anyServer();
  const moment = what === 'pull' ? 'reading the counter' : world.random.pick(WRITE_MOMENTS);
  const { isHeld, done } = await server.runUntil(moment, () => work(server));
  const whose = phone ? `${what} of ${phone.name}` : what;
  if (!isHeld) return world.tell('fault missed', whose);
  world.tell(`${fault} (${what})`, server.name, `${whose} after ${moment}`);
  await FAULTS[fault](world, { server, done, phone });
  await (fault === 'server killed' ? done.catch(noop) : done);
}

export const duringSync =
  (fault: Fault): Step =>
  async (world, phone) => {
    await world.random.pick([editEntry, editEntry, addEntry, noop])(world, phone);
    const call = await nextRequest(phone);
    if (!call) return;
    const work = (server) => carry(call, server, { mayFail: fault !== 'overtaken' });
    await interrupt(world, fault, { what: kindOf(call), phone, work });
    await phone.endCall(call.reply);
  };

export const SERVER_FAULTS: WeightedSteps = [
  [3, duringSync('connection dropped')],
  [5, duringSync('overtaken')],
];
