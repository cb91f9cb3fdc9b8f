import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Inbox from 'lucide-react-native/icons/inbox';
import { useBusiness, useLive } from '../../runtime';
import { Column, ListRow, Rule } from '../../ui';
import { reviewCount } from './queries';

/** Leads to the queue while anything waits there. */
export function ReviewLink() {
  const { t } = useLingui();
  const count = useLive(reviewCount, useBusiness().id).data;
  if (!count) return null;
  return (
    <Column>
      <Rule />
      <ListRow
        icon={Inbox}
        tone="warning"
        title={t`${plural(count, { one: '# transaction to review', other: '# transactions to review' })}`}
        href="/review"
      />
    </Column>
  );
}
