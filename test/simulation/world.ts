import type { Names } from './copy';
import { Model } from './model/model';
import { type Call, Phone } from './phone';
import { createRandom, type Random } from './random';
import type { Cluster } from './servers/cluster';

type Happening = [kind: string, details: string];

/** One owner, their three phones, and all that happens to them under one seed. */
export class World {
  random: Random;
  model = new Model();
  names: Names = new Map();
  phones = ['phone A', 'phone B', 'phone C'].map((name) => new Phone(name, this));
  /** Requests that the network still holds, long after their phones stopped waiting. */
  strays: Call[] = [];
  story: Happening[] = [];
  /** The entry that was last opened, on any phone. */
  lastOpened?: string;
  /** The business that the bank and the processor write to, if any, and what they have sent. */
  vendors;

  constructor(
    readonly seed: number,
    readonly cluster: Cluster,
    readonly userId: string,
  ) {
    this.random = createRandom(seed);
  }

  tell(kind: string, ...details: unknown[]) {
    const asText = (detail) => (typeof detail === 'string' ? detail : JSON.stringify(detail));
    this.story.push([kind, details.map(asText).join(', ')]);
  }

  anyServer() {
    return this.random.pick(this.cluster.servers);
  }
}

/** Something that can happen next, to or on `phone`. It does nothing if the time isn't right. */
export type Step = (world: World, phone: Phone) => Promise<unknown>;
export type WeightedSteps = [weight: number, Step][];
