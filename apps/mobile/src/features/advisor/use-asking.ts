import {
  ANSWER_DEADLINE_MS,
  askAdvisor,
  MAX_TURN_LENGTH,
  REMEMBERED_TURNS,
} from '@mileage/core/advisor/api';
import type { Id } from '@mileage/core/id';
import { plainText } from '@mileage/core/records/advisor-message';
import { create } from '@mileage/core/records/changes';
import { create as createState } from 'zustand';
import { useApi, useBooks, useBusiness, useToday } from '../../runtime';
import { useFormat } from '../../ui';
import { syncOrThrow } from '../sync/sync-or-throw';
import { listMessages } from './queries';

/** Longer than the server takes to give up, so that its reason arrives. */
const TIMEOUT_MS = ANSWER_DEADLINE_MS + 15_000;

export interface Pending {
  question: string;
  stage: 'syncing' | 'answering';
  cancel: () => void;
}

interface Asking {
  draft: string;
  pending?: Pending;
  error?: unknown;
}

// Kept beside the screen, so that opening a citation or leaving loses no question.
const useAskings = createState<Record<Id, Asking>>(() => ({}));

/** The question that is being typed or answered. One that fails or is cancelled returns to the field. */
export function useAsking() {
  const api = useApi();
  const { store, sync } = useBooks();
  const businessId = useBusiness().id;
  const today = useToday();
  const { language } = useFormat();
  const asking = useAskings((all) => all[businessId]) ?? { draft: '' };
  const set = (next: Asking) => useAskings.setState({ [businessId]: next });

  async function answer(question: string, signal: AbortSignal) {
    const history = (await listMessages(store, businessId, REMEMBERED_TURNS)).map(
      ({ role, parts }) => ({ role, text: plainText(parts).slice(0, MAX_TURN_LENGTH) }),
    );
    const input = { businessId, question, history, language, today };
    const reply = await api.call(askAdvisor, input, { signal, timeoutMs: TIMEOUT_MS });
    await store.write([
      create('advisorMessages', { businessId, role: 'user', parts: [{ text: question }] }),
      create('advisorMessages', { businessId, role: 'assistant', ...reply }),
    ]);
  }

  async function ask(question: string) {
    if (!question || useAskings.getState()[businessId]?.pending) return;
    // Asking a suggested question leaves what was being typed.
    const draft = asking.draft.trim() === question ? '' : asking.draft;
    const request = new AbortController();
    function cancel() {
      request.abort();
      set({ draft: draft || question });
    }
    try {
      set({ draft, pending: { question, cancel, stage: 'syncing' } });
      // The advisor reads the server's copy, which must hold what this phone shows.
      await syncOrThrow(sync);
      if (request.signal.aborted) return;
      set({ draft, pending: { question, cancel, stage: 'answering' } });
      await answer(question, request.signal);
      set({ draft });
    } catch (error) {
      if (!request.signal.aborted) set({ draft: draft || question, error });
    }
  }

  return { ...asking, ask, type: (draft: string) => set({ draft }) };
}
