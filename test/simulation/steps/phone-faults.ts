import { DAY_MS } from '@mileage/core/day';
import { NOON } from '../calendar';
import type { Step, WeightedSteps } from '../world';

/** More than a save or a round of sync takes, so that the kill can fall on any statement of one. */
const LONGEST_FUSE = 70;
const WORST_CLOCK_DAYS = 4000;

const doom: Step = async ({ random }, phone) => {
  phone.statementsLeft = random.below(random.pick([5, LONGEST_FUSE]));
};

const setClock: Step = async (world, phone) => {
  const days = world.random.below(2 * WORST_CLOCK_DAYS) - WORST_CLOCK_DAYS;
  world.tell('clock set wrong', phone.name, `${days} days`);
  phone.clock = NOON + days * DAY_MS;
};

const expireSession: Step = async (world, phone) => {
  world.tell('session expired', phone.name);
  await world.cluster.expire(phone.session);
};

export const signInAgain: Step = async (world, phone) => {
  if (!phone.session.isExpired) return;
  world.tell('signed in again', phone.name);
  await phone.signIn();
};

export const PHONE_FAULTS: WeightedSteps = [
  [5, doom],
  [4, setClock],
  [2, expireSession],
  [20, signInAgain],
];
