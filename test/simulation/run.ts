import { range } from 'es-toolkit';
import { audit } from './audit';
import type { Cluster } from './servers/cluster';
import { addBusiness, BUSINESS_STEPS } from './steps/businesses';
import { addEntry, ENTRY_STEPS } from './steps/entries';
import { IMPORT_STEPS } from './steps/imports';
import { deliverStray, finishSync, NETWORK_STEPS } from './steps/network';
import { PHONE_FAULTS, signInAgain } from './steps/phone-faults';
import { duringSync, SERVER_FAULTS } from './steps/server-faults';
import { addBacklog, addTrip, TRIP_STEPS } from './steps/trips';
import { connectVendors, duringJobs, runJobs, VENDOR_STEPS } from './steps/vendors';
import { type Step, World } from './world';

const STEPS_PER_RUN = 50;

const COMMON_STEPS = [
  ...ENTRY_STEPS,
  ...TRIP_STEPS,
  ...IMPORT_STEPS,
  ...NETWORK_STEPS,
  ...PHONE_FAULTS,
  ...SERVER_FAULTS,
];

/** An erasure excuses many losses, so most runs go without. */
const SHARE_WITH_ERASURES = 0.4;

const SHARE_WITH_VENDORS = 0.5;

/** Each costs more than a whole run, so it comes once, in this share of them. */
const RARE_STEPS: [share: number, Step][] = [
  [0.04, duringSync('server killed')],
  [0.04, duringJobs('server killed')],
  [0.03, addBacklog],
];

function plan({ random, vendors }: World) {
  const choices = [
    ...COMMON_STEPS,
    ...(vendors ? VENDOR_STEPS : []),
    ...(random.chance(SHARE_WITH_ERASURES) ? BUSINESS_STEPS : []),
  ];
  const steps = range(STEPS_PER_RUN).map(() => random.weighted(choices));
  for (const [share, step] of RARE_STEPS) {
    if (random.chance(share)) steps.splice(random.below(steps.length), 0, step);
  }
  return steps;
}

/** The third phone starts empty, so its first download meets faults too. */
async function setUp(world: World) {
  const [first, second] = world.phones;
  for (const phone of world.phones) await Promise.all([phone.signIn(), phone.launch()]);
  for (const step of [addBusiness, addBusiness, addEntry, addEntry, addTrip])
    await step(world, first);
  for (const phone of [first, second]) await finishSync(world, phone);
  const [business] = first.live('businesses');
  if (world.random.chance(SHARE_WITH_VENDORS)) await connectVendors(world, business);
}

/** The faults end, and everything that is still on its way arrives. */
async function calmDown(world: World) {
  const { phones } = world;
  world.tell('calm');
  for (const phone of phones) {
    phone.statementsLeft = Infinity;
    await signInAgain(world, phone);
    if (phone.isSyncing) await finishSync(world, phone);
    await finishSync(world, phone);
    // News of an erasure can put an edit back in line.
    if (phone.sync.state.getState().unsynced > 0) await finishSync(world, phone);
  }
  while (world.strays.length > 0) await deliverStray(world);
  if (world.vendors?.hasNews) await runJobs(world);
  for (const phone of phones) await finishSync(world, phone);
}

/** Gives the story of one seed, and what went wrong at its end, if anything did. */
export async function simulate(cluster: Cluster, seed: number) {
  await cluster.forgetJobs();
  const world = new World(seed, cluster, await cluster.addUser());
  const { random, phones, story } = world;
  try {
    await setUp(world);
    for (const step of plan(world)) await step(world, random.pick(phones));
    await calmDown(world);
    await audit(world);
    return { story, failure: null };
  } catch (failure) {
    return { story, failure };
  } finally {
    for (const phone of phones) await phone.close();
  }
}
