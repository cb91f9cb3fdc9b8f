import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Change } from '@mileage/core/records/changes';
import { useEdit } from '../../runtime';

/** Saves one change for each of several entries, and says how many there were. */
export function useEditEntries() {
  const { t } = useLingui();
  const edit = useEdit();
  return (changes: Change[]) => {
    const count = changes.length;
    return edit(
      changes,
      t`${plural(count, { one: '# transaction updated', other: '# transactions updated' })}`,
    );
  };
}
