import { useState } from 'react';
import type { Reader } from '../db/store';
import { useLive } from './use-live';

const FIRST_PAGE = 60;

/** `useLive` for a long list. `read` takes the number of rows to give as its last argument. */
export function usePaged<Args extends unknown[], Item>(
  read: (reader: Reader, ...args: [...Args, number]) => Promise<Item[]>,
  ...args: NoInfer<Args>
) {
  const key = JSON.stringify(args);
  const [paging, setPaging] = useState({ key, limit: FIRST_PAGE });
  const limit = paging.key === key ? paging.limit : FIRST_PAGE;
  const limited: [...Args, number] = [...args, limit];
  const query = useLive<typeof limited, Item[]>(read, ...limited);
  // Each page reads the list from its start, so doubling keeps a long scroll linear.
  const loadMore = () => query.data?.length === limit && setPaging({ key, limit: 2 * limit });
  return { query, loadMore };
}
