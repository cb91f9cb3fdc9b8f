import { useLingui } from '@lingui/react/macro';
import { COUNTRIES } from '@mileage/core/country';
import { router } from 'expo-router';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useBusiness, useBusinesses, useStore } from '../../runtime';
import { Button, Icon, OptionSheet, showError, space, Text, Touchable } from '../../ui';
import { chosenBusiness } from './current';
import { useCountryNames } from './use-country-names';

export function BusinessSwitcher() {
  const { t } = useLingui();
  const store = useStore();
  const { id, name } = useBusiness();
  const countryNames = useCountryNames();
  const [isOpen, setIsOpen] = useState(false);
  const options = useBusinesses().map((business) => ({
    value: business.id,
    label: business.name,
    detail: `${countryNames[business.country]} · ${COUNTRIES[business.country].currency}`,
  }));

  function manage() {
    setIsOpen(false);
    router.navigate('/settings/businesses');
  }

  return (
    <>
      <Touchable
        aria-label={t`Switch business: ${name}`}
        onPress={() => setIsOpen(true)}
        style={styles.switcher}
      >
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon icon={ChevronsUpDown} tone="muted" size={16} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t`Your businesses`}
          options={options}
          value={id}
          onChange={(chosen) => void store.setLocal(chosenBusiness, chosen).catch(showError)}
          onClose={() => setIsOpen(false)}
          footer={<Button variant="secondary" label={t`Manage businesses`} onPress={manage} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    marginLeft: -space.sm,
    paddingHorizontal: space.sm,
  },
  name: { flexShrink: 1 },
});
