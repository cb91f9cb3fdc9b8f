import { derivedId, type Id } from '@mileage/core/id';
import { type Sale, saleTotals } from '@mileage/core/payments/amounts';
import { cancelTap, checkPayment, startTap } from '@mileage/core/payments/api';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { TapOutcome } from '../../device/card-reader';
import { useApi, useBooks, useDevice, useStore } from '../../runtime';
import { useSeller } from './use-seller';

const WHILE_PENDING_MS = 3000;

interface Tap {
  sale: Sale;
  paymentId: Id;
  clientSecret: string;
  locationId: string;
  tries: number;
  outcome: TapOutcome | 'reading';
}

/** The server's word on each try, which also books a payment without waiting for its events. */
function useServerStatus(tap: Tap | undefined) {
  const api = useApi();
  const { sync } = useBooks();
  return useQuery({
    queryKey: [checkPayment.path, tap?.paymentId, tap?.tries],
    queryFn:
      tap && tap.outcome !== 'reading'
        ? async () => {
            const { status } = await api.call(checkPayment, { paymentId: tap.paymentId });
            void sync.now();
            return status;
          }
        : skipToken,
    // A failure may be the previous try's, with this one still on its way.
    refetchInterval: ({ state }) =>
      tap?.outcome === 'unknown' && state.data !== 'succeeded' && WHILE_PENDING_MS,
  }).data;
}

/** One sale at the till. Every try pays the same payment, so the card is charged once at most. */
export function useTap() {
  const api = useApi();
  const [visitId] = useState(useStore().newId);
  const seller = useSeller();
  const { cardReader } = useDevice();
  const [tap, setTap] = useState<Tap>();
  const status = useServerStatus(tap);

  async function read(next: Tap) {
    setTap({ ...next, outcome: 'reading' });
    const amountCents = saleTotals(next.sale).grossCents;
    let outcome: TapOutcome = 'not-read';
    try {
      outcome = await cardReader.collect(seller, { ...next, amountCents });
    } finally {
      // A try that never reached the card's bank says nothing of an earlier one that had no answer.
      const isInDoubt =
        next.outcome === 'unknown' && outcome !== 'approved' && outcome !== 'declined';
      setTap({ ...next, outcome: isInDoubt ? 'unknown' : outcome });
    }
  }

  async function charge(sale: Sale) {
    const requestId = derivedId(visitId, sale.saleCents, sale.taxPercent, sale.tipCents);
    const opened = await api.call(startTap, { businessId: seller.id, requestId, sale });
    await read({ ...opened, sale, tries: 1, outcome: 'not-read' });
  }

  /** Resolves to false if the payment turns out to have gone through, or still might. */
  async function cancel(current: Tap) {
    const answer = await api.call(cancelTap, { paymentId: current.paymentId });
    if (answer.status === 'failed') return true;
    setTap({ ...current, tries: current.tries + 1, outcome: 'unknown' });
    return false;
  }

  function outcomeOf({ outcome }: Tap) {
    if (status === 'succeeded' || status === 'refunded') return 'approved';
    return outcome === 'unknown' && status === 'failed' ? 'declined' : outcome;
  }

  return {
    charge,
    tap: tap && {
      ...tap,
      outcome: outcomeOf(tap),
      retry: () => read({ ...tap, tries: tap.tries + 1 }),
      cancel: () => cancel(tap),
    },
  };
}

export type OpenTap = NonNullable<ReturnType<typeof useTap>['tap']>;
