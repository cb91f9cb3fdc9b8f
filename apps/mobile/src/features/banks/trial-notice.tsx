import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { TRIAL_DAYS } from '@mileage/core/bank/access';
import type { BankAccess } from '@mileage/core/bank/api';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { Notice } from '../../ui';
import { openPaywall } from '../premium/premium-gate';

export function TrialNotice({ access }: { access: BankAccess }) {
  const { t } = useLingui();
  const afterwards = t`After that, syncing pauses unless you have Premium. Your transactions stay, and nothing is charged.`;
  switch (access.kind) {
    case 'premium':
      return null;
    case 'untried':
      return (
        <Notice title={t`Free for ${TRIAL_DAYS} days from your first link`} message={afterwards} />
      );
    case 'trial': {
      const { daysLeft } = access;
      return (
        <Notice
          title={t`${plural(daysLeft, { one: '# day left in your free trial', other: '# days left in your free trial' })}`}
          message={afterwards}
          actions={[{ label: t`See Premium plans`, onPress: openPaywall }]}
        />
      );
    }
    case 'ended':
      return (
        <Notice
          tone="warning"
          icon={CirclePause}
          title={t`Bank sync needs Premium now`}
          message={t`Every transaction is still in your books. Subscribe, and syncing picks up where it stopped.`}
        />
      );
  }
}
