import { plural } from '@lingui/core/macro';
import type { Change } from '@mileage/core/records/changes';
import { useEdit } from '../../runtime';

export const confirmedWords = (count: number) =>
  plural(count, { one: '# transaction confirmed', other: '# transactions confirmed' });

/** Writes confirmations, and says how many there were. */
export function useConfirm() {
  const edit = useEdit();
  return (confirmations: readonly Change[]) =>
    edit(confirmations, confirmedWords(confirmations.length));
}
