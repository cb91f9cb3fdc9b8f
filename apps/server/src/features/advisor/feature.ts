import { ANSWER_DEADLINE_MS, askAdvisor, getAdvisor } from '@mileage/core/advisor/api';
import { Refusal } from '@mileage/core/api/refusal';
import { withUpdates } from '@mileage/core/tax/rates-table';
import type { FastifyRequest } from 'fastify';
import { required } from '../../vendor';
import type { Feature } from '../feature';
import { advise } from './advise';
import { advisorBooks } from './advisor-books';

/** Gives `work` a signal that aborts when the owner cancels, so that the model stops too. */
async function whileConnected<Result>(
  { socket }: FastifyRequest,
  work: (cancelled: AbortSignal) => Promise<Result>,
) {
  const connection = new AbortController();
  const cancel = () => connection.abort();
  if (socket.destroyed) cancel();
  socket.once('close', cancel);
  try {
    return await work(connection.signal);
  } finally {
    socket.off('close', cancel);
  }
}

export const advisor: Feature = ({
  books,
  limiter,
  model,
  rateUpdates = [],
  answerDeadlineMs = ANSWER_DEADLINE_MS,
}) => ({
  routes({ serve }) {
    serve(getAdvisor, () => ({ kind: model?.kind ?? null }));

    serve(askAdvisor, async ({ input, user, request }) => {
      const { reply } = required(model);
      await limiter.spend('questionsPerUser', user.id);
      const reader = books.read(user.id);
      const business = await reader.find('businesses', input.businessId);
      if (!business) throw new Refusal('not-found');

      const deadline = AbortSignal.timeout(answerDeadlineMs);
      const ownBooks = advisorBooks(reader, business, input.today, withUpdates(rateUpdates));
      return whileConnected(request, (cancelled) =>
        advise(input, ownBooks, async (turn) => {
          try {
            return await reply({ ...turn, signal: AbortSignal.any([deadline, cancelled]) });
          } catch (err) {
            if (!cancelled.aborted) request.log.warn({ err }, 'the model did not answer');
            throw new Refusal(deadline.aborted ? 'model-slow' : 'model-broken');
          }
        }),
      );
    });
  },
});
