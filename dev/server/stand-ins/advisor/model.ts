import { setTimeout } from 'node:timers/promises';
import type { ListedRecord } from '@mileage/core/advisor/tools/tool';
import type { ToolName } from '@mileage/core/advisor/tools/tools';
import { dayAt, HOUR_MS } from '@mileage/core/day';
import type { Server } from '@mileage/server/create-server';
import type { AdvisorModel, ChatMessage } from '@mileage/server/features/advisor/advisor-model';
import { takeWhile } from 'es-toolkit';
import { z } from 'zod';
import { controlRoutes } from '../../control-routes';
import type { Surroundings } from '../surroundings';
import { type Reading, readQuestion } from './read-question';

const Conduct = z.object({ fault: z.enum(['none', 'slow', 'broken', 'inventive']) });
type Conduct = z.infer<typeof Conduct>;

const PROPOSERS: Record<ListedRecord['kind'], ToolName> = {
  entry: 'propose_transaction_change',
  trip: 'propose_trip_change',
};

const proposalsFor = (records: ListedRecord[], { change }: Reading) =>
  records
    .slice(0, change ? 1 : undefined)
    .flatMap(({ kind, id, suggested = change }) =>
      suggested ? { id, name: PROPOSERS[kind], input: { id, ...suggested } } : [],
    );

function nextTurn(messages: ChatMessage[], reading: Reading) {
  const rounds = messages.filter((message) => message.role === 'tools');
  const results = rounds.flatMap(({ calls }) => calls.map(({ result }) => result));
  const text = [...new Set(results.flatMap(({ findings }) => findings))].join('\n\n');
  if (rounds.length === 0)
    return { text, calls: [{ id: 'first', name: reading.tool, input: reading.input }] };
  return {
    text,
    calls: rounds.length === 1 ? proposalsFor(results[0]?.records ?? [], reading) : [],
  };
}

/** No language model: it picks a tool from the question's words, and repeats what the tool found. */
export function createModelStandIn({ clock }: Pick<Surroundings, 'clock'>) {
  const conduct: Conduct = { fault: 'none' };
  const model: AdvisorModel = {
    kind: 'keywords',
    async reply({ messages, signal }) {
      if (conduct.fault === 'broken') throw new Error('The stand-in was told to fail');
      if (conduct.fault === 'slow') await setTimeout(HOUR_MS, null, { signal });
      const asked = takeWhile(messages, ({ role }) => role !== 'tools').at(-1);
      const question = asked?.role === 'user' ? asked.text : '';
      const turn = nextTurn(messages, readQuestion(question, dayAt(clock.now(), 'UTC')));
      return conduct.fault === 'inventive' ? { ...turn, text: 'You made a million.' } : turn;
    },
  };
  return { ...model, conduct };
}

/** Lets the dev panel make the stand-in misbehave. */
export const addModelRoute = (server: Server, { conduct }: { conduct: Conduct }) =>
  void controlRoutes(server)('/dev/model', Conduct.partial(), (change) =>
    Object.assign(conduct, change),
  );
