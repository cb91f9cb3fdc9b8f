import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Change } from '@mileage/core/records/changes';
import { useEdit } from '../../runtime';

/** Writes confirmations, and says how many there were. */
export function useConfirm() {
  const { t } = useLingui();
  const edit = useEdit();
  return (confirmations: readonly Change[]) => {
    const count = confirmations.length;
    return edit(
      confirmations,
      t`${plural(count, { one: '# transaction confirmed', other: '# transactions confirmed' })}`,
    );
  };
}
