import assert from 'node:assert';
import type { Call, Phone } from '../phone';
import type { Server } from '../servers/server';
import type { Step, WeightedSteps, World } from '../world';
import { editEntry } from './entries';

const SIGNED_OUT = 401;
const MAX_CALLS_PER_ROUND = 50;

/** Takes a request to a server, and keeps the reply for the way back. */
export async function carry(call: Call, server: Server, { mayFail = false } = {}) {
  const response = await fetch(server.url + call.path, call.request);
  const { ok, status, headers } = response;
  const body = await response.json();
  assert(ok || status === SIGNED_OUT || mayFail, `${call.path} got ${status}. ${server.lastLog}`);
  call.reply = { ok, headers, json: async () => body };
}

/** Runs the round that is under way, or a new one, to its end on a working network. */
export async function finishSync(world: World, phone: Phone, through?: Server) {
  await phone.beginSync();
  for (let calls = 0; phone.isSyncing; calls++) {
    assert(calls < MAX_CALLS_PER_ROUND, `${phone.name} never stops syncing`);
    const [call] = phone.calls;
    if (!call.reply) await carry(call, through ?? world.anyServer());
    await phone.endCall(call.reply);
  }
}

/** The phone's next request, still unsent. Null if the phone dies before it makes one. */
export async function nextRequest(phone: Phone) {
  if (phone.calls[0]?.reply) await phone.endCall(phone.calls[0].reply);
  await phone.beginSync();
  return phone.calls[0] ?? null;
}

export const kindOf = ({ request }: Call) => (request.method === 'POST' ? 'push' : 'pull');

/** Most faults only matter to a push, so the owner usually edits something first. */
const onRequest =
  (kind: string, fault: (world: World, phone: Phone, call: Call) => Promise<unknown>): Step =>
  async (world, phone) => {
    if (world.random.chance(0.7)) await editEntry(world, phone);
    const call = await nextRequest(phone);
    if (!call) return;
    world.tell(kind, phone.name, kindOf(call));
    await fault(world, phone, call);
  };

const sync: Step = (world, phone) => {
  world.tell('sync', phone.name);
  return finishSync(world, phone);
};

/** The round stays open, so that whatever comes next happens in the middle of it. */
const delayReply = onRequest('reply delayed', (world, _, call) => carry(call, world.anyServer()));

const loseRequest = onRequest('request lost', (_, phone) => phone.endCall());

const loseReply = onRequest('reply lost', async (world, phone, call) => {
  await carry(call, world.anyServer());
  await phone.endCall();
});

const delayRequest = onRequest('request timed out', (world, phone, call) => {
  world.strays.push({ ...call });
  return phone.endCall();
});

const duplicate = onRequest('request duplicated', async (world, phone, call) => {
  world.strays.push({ ...call });
  await Promise.all(world.cluster.servers.map((server) => carry(call, server)));
  await finishSync(world, phone);
});

export const deliverStray = async (world: World) => {
  const [stray] = world.strays.splice(world.random.below(world.strays.length), 1);
  if (!stray) return;
  world.tell('old request arrived', kindOf(stray));
  await carry(stray, world.anyServer());
};

export const NETWORK_STEPS: WeightedSteps = [
  [30, sync],
  [6, delayReply],
  [3, loseRequest],
  [7, loseReply],
  [3, delayRequest],
  [3, duplicate],
  [3, deliverStray],
];
