import { parseArgs } from 'node:util';
import { exitOnSetupProblem } from '@mileage/server/setup-problem';
import closeWithGrace from 'close-with-grace';
import { once } from 'es-toolkit';
import { z } from 'zod';
import { simulate } from './run';
import { startCluster } from './servers/cluster';

const RUNS_PER_REPORT = 25;

const Count = z
  .string()
  .regex(/^\d{1,9}$/)
  .transform(Number);
const Arguments = z.strictObject({
  seed: Count.default(1),
  runs: Count.refine((runs) => runs > 0).default(20),
});

function readArguments() {
  const options = { seed: { type: 'string' }, runs: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ options, strict: false });
  const { data } = Arguments.safeParse(values);
  if (data && positionals.length === 0) return data;
  console.error('Usage: npm run simulate -- [--seed FIRST] [--runs COUNT]');
  process.exit(2);
}

function reportFailure(seed: number, { story, failure }) {
  for (const [kind, details] of story) console.error(`  ${kind.padEnd(26)} ${details}`);
  console.error(
    `\nSeed ${seed} failed: ${failure.code === 'ERR_ASSERTION' ? failure.message : failure.stack}`,
  );
  console.error(`To repeat it: npm run simulate -- --seed ${seed} --runs 1`);
}

/** Stops at the first failure, and tells whether there was none. */
async function runSeeds(cluster, first: number, runs: number) {
  const counts: Record<string, number> = {};
  for (let done = 1; done <= runs; done++) {
    const seed = first + done - 1;
    const outcome = await simulate(cluster, seed);
    if (outcome.failure) {
      if (!isInterrupted) reportFailure(seed, outcome);
      return false;
    }
    for (const [kind] of outcome.story) counts[kind] = (counts[kind] ?? 0) + 1;
    if (done % RUNS_PER_REPORT === 0 && done < runs) console.log(`${done} of ${runs} passed`);
  }
  for (const kind of Object.keys(counts).sort())
    console.log(String(counts[kind]).padStart(8), kind);
  console.log(`Seeds ${first} to ${first + runs - 1} passed.`);
  return true;
}

const { seed, runs } = readArguments();
const starting = startCluster().catch(exitOnSetupProblem);
const close = once(async () => (await starting).close());
let isInterrupted = false;
const interruption = closeWithGrace({ delay: false }, async ({ err }) => {
  isInterrupted = true;
  console.error(err ?? 'Interrupted.');
  await close();
  process.exit(1);
});
process.exitCode = (await runSeeds(await starting, seed, runs).finally(close)) ? 0 : 1;
interruption.uninstall();
