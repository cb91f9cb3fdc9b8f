import { useLingui } from '@lingui/react/macro';
import type { BankLink } from '@mileage/core/bank/api';
import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { Button, EmptyState, Loaded, Screen } from '../../ui';
import { FeatureOff, openPaywall } from '../premium/premium-gate';
import { useEntitlement } from '../premium/use-entitlement';
import { ReviewLink } from '../review/review-link';
import { NeedsConnection } from '../sync/needs-connection';
import { AccountsSheet } from './accounts-sheet';
import { LinkSection } from './link-section';
import { TrialNotice } from './trial-notice';
import { useBankActions } from './use-bank-actions';
import { useBankLinks } from './use-bank-links';

const REFRESH_MS = 2000;

export function BanksScreen() {
  const { t } = useLingui();
  const query = useBankLinks(REFRESH_MS);
  const actions = useBankActions();
  const [choosingFor, setChoosingFor] = useState<BankLink | null>(null);
  const linkBank = async () => setChoosingFor(await actions.link());
  const title = t`Bank connections`;

  if (useEntitlement()?.features.bank === false) {
    const instead = <Button label={t`Import a file`} onPress={() => router.replace('/import')} />;
    return (
      <Screen title={title} footer={instead}>
        <FeatureOff />
      </Screen>
    );
  }

  const hasLinks = Boolean(query.data?.links.length);
  const footer =
    query.data?.access.kind === 'ended' ? (
      <Button label={t`See Premium plans`} onPress={openPaywall} />
    ) : (
      <Button
        variant={hasLinks ? 'secondary' : 'primary'}
        label={hasLinks ? t`Link another bank` : t`Link a bank`}
        onPress={linkBank}
      />
    );
  return (
    <Screen title={title} footer={query.data && footer}>
      <Loaded query={query}>
        {({ access, links }) => (
          <>
            <NeedsConnection />
            {!hasLinks && (
              <EmptyState
                icon={Landmark}
                tone="accent"
                title={t`Stop typing in transactions.`}
                message={t`Link a bank or card, and each transaction arrives for you to review. Access is read-only: it can’t move money, and we never see your password.`}
              />
            )}
            <TrialNotice access={access} />
            {links.map((link) => (
              <LinkSection
                key={link.id}
                link={link}
                onChoose={() => setChoosingFor(link)}
                onLinkAgain={access.kind === 'ended' ? openPaywall : linkBank}
              />
            ))}
            {hasLinks && <ReviewLink />}
            {choosingFor && (
              <AccountsSheet
                link={choosingFor}
                links={links}
                onClose={() => setChoosingFor(null)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
