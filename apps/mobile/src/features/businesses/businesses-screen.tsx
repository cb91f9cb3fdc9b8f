import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useBusiness, useBusinesses } from '../../runtime';
import { Button, Column, ListRow, Rule, Screen, Tag, Text } from '../../ui';
import { useCountryNames } from './use-country-names';

export function BusinessesScreen() {
  const { t } = useLingui();
  const current = useBusiness();
  const businesses = useBusinesses();
  const countryNames = useCountryNames();
  return (
    <Screen
      title={t`Businesses`}
      footer={
        <Button
          label={t`Add a business`}
          onPress={() => router.navigate('/settings/business/new')}
        />
      }
    >
      <Text tone="muted">{t`Each business has its own transactions, trips, vehicles and exports.`}</Text>
      <Column>
        <Rule heavy />
        {businesses.map(({ id, name, country }) => (
          <ListRow
            key={id}
            icon={Store}
            title={name}
            detail={countryNames[country]}
            trailing={id === current.id && <Tag tone="accent" label={t`In use`} />}
            href={`/settings/business/${id}`}
          />
        ))}
      </Column>
    </Screen>
  );
}
