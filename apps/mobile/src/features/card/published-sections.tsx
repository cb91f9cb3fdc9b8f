import { useLingui } from '@lingui/react/macro';
import { CARD_FILES, listWallets, Wallet } from '@mileage/core/card/api';
import { intersection } from 'es-toolkit';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { Linking, Platform } from 'react-native';
import { useRemote } from '../../runtime';
import { ListRow, Section, showToast } from '../../ui';
import { shareLink } from '../invoices/share-link';
import { useLinkActions } from './use-link';

const WALLETS_HERE = Platform.select<Wallet[]>({
  ios: ['apple'],
  android: ['google'],
  default: Wallet.options,
});

export function PublishedSections({ url }: { url: string }) {
  const { t } = useLingui();
  const { unpublish, replace } = useLinkActions();
  const { data: offered = [] } = useRemote(listWallets, {});
  const walletLabels = { apple: t`Add to Apple Wallet`, google: t`Add to Google Wallet` };

  async function share() {
    if ((await shareLink(url)) === 'copied') showToast({ message: t`Link copied` });
  }

  return (
    <>
      <Section title={t`Share it`}>
        <ListRow icon={Share} title={t`Send the link`} onPress={share} />
        <ListRow
          icon={ExternalLink}
          title={t`See it as a customer`}
          onPress={() => Linking.openURL(url)}
        />
        {intersection(offered, WALLETS_HERE).map((wallet) => (
          <ListRow
            key={wallet}
            icon={WalletCards}
            title={walletLabels[wallet]}
            onPress={() => Linking.openURL(url + CARD_FILES[wallet])}
          />
        ))}
      </Section>
      <Section title={t`Who can see it`}>
        <ListRow
          icon={EyeOff}
          title={t`Unpublish`}
          detail={t`Anyone with the link can see your card now. This hides it until you publish again.`}
          onPress={unpublish}
        />
        <ListRow
          icon={RefreshCw}
          title={t`Replace the link`}
          detail={t`If it has reached the wrong people`}
          onPress={replace}
        />
      </Section>
    </>
  );
}
