import type { Mapping } from '@mileage/core/import/mapping';
import { previewOf } from '@mileage/core/import/preview';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useId } from 'react';
import { useBusiness, useStore } from '../../runtime';
import { type Delivery, findNew } from './find-new';
import type { OpenedFile } from './open-file';
import { paced } from '../../runtime/paced';

/** Work done on the phone: it needs no network, never goes stale, and is too big to keep or compare. */
const LOCAL_WORK = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 0,
  retry: false,
  structuralSharing: false,
} as const;

/** The file as `mapping` reads it. The last reading stays while the next is worked out. */
export function usePreview(file: OpenedFile, mapping: Mapping) {
  const { country } = useBusiness();
  const { data, isFetching, isError } = useQuery({
    ...LOCAL_WORK,
    queryKey: ['import-preview', useId(), mapping],
    queryFn: ({ signal }) => previewOf(file.sheet, mapping, country, paced(noop, signal)),
    initialData: mapping === file.mapping ? file.preview : undefined,
    placeholderData: keepPreviousData,
  });
  return { preview: data ?? file.preview, isCurrent: !isFetching && !isError };
}

/** How many of a file's entries are new, and how many the books hold. Undefined until known. */
export function useNewCount(mapping: Mapping, delivery: Delivery | undefined) {
  const store = useStore();
  const business = useBusiness();
  const accountId = delivery?.kind === 'transactions' ? delivery.account.id : null;
  return useQuery({
    ...LOCAL_WORK,
    queryKey: ['import-count', useId(), mapping, accountId],
    queryFn: delivery
      ? async ({ signal }) => {
          const { trips, lines, knownIds, differingCount } = await findNew(
            store,
            business,
            delivery,
            paced(noop, signal),
          );
          return {
            newCount: (delivery.kind === 'trips' ? trips : lines).length,
            knownCount: knownIds.length,
            differingCount,
          };
        }
      : skipToken,
  }).data;
}
