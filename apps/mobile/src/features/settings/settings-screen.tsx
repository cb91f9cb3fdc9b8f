import { useLingui } from '@lingui/react/macro';
import Car from 'lucide-react-native/icons/car';
import Download from 'lucide-react-native/icons/download';
import Store from 'lucide-react-native/icons/store';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { ListRow, Screen, Section } from '../../ui';
import {
  AccountSection,
  ExpiredSessionNotice,
  UnverifiedNotice,
} from '../accounts/account-section';
import { LanguageChoice } from '../accounts/language-choice';
import { AlertSettings } from '../alerts/alert-settings';

export function SettingsScreen() {
  const { t } = useLingui();
  return (
    <Screen title={t`Settings`}>
      <ExpiredSessionNotice />
      <UnverifiedNotice />
      <Section title={t`Your books`}>
        <ListRow icon={Store} title={t`Businesses`} href="/settings/businesses" />
        <ListRow icon={Tags} title={t`Category rules`} href="/review/rules" />
      </Section>
      <Section title={t`Driving`}>
        <ListRow icon={Car} title={t`Vehicles`} href="/settings/vehicles" />
        <ListRow icon={LocateFixed} title={t`Automatic trips`} href="/settings/tracking" />
        <ListRow icon={MapPin} title={t`Places and work hours`} href="/places" />
      </Section>
      <AlertSettings />
      <Section title={t`Language`}>
        <LanguageChoice />
      </Section>
      <AccountSection />
      <Section title={t`Your data`}>
        <ListRow icon={Download} title={t`Download everything`} href="/settings/download" />
        <ListRow icon={Trash} title={t`Delete account`} href="/settings/delete-account" />
      </Section>
    </Screen>
  );
}
