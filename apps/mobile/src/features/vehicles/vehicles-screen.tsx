import { useLingui } from '@lingui/react/macro';
import { defaultVehicle } from '@mileage/core/records/vehicle';
import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import { useBusiness, useLive } from '../../runtime';
import { Button, EmptyState, ListRow, Loaded, Screen, Section, Tag, Text } from '../../ui';
import { listVehicles } from './queries';
import { useUnitNames } from './use-unit-names';

export function VehiclesScreen() {
  const { t } = useLingui();
  const business = useBusiness();
  const unitNames = useUnitNames();
  const query = useLive(listVehicles, business.id);
  return (
    <Screen
      title={t`Vehicles`}
      footer={
        <Button label={t`Add a vehicle`} onPress={() => router.navigate('/settings/vehicle/new')} />
      }
    >
      <Loaded query={query}>
        {(vehicles) => (
          <Section title={business.name}>
            {vehicles.length === 0 && <EmptyState title={t`No vehicles yet`} />}
            {vehicles.map((vehicle) => (
              <ListRow
                key={vehicle.id}
                icon={Car}
                title={vehicle.name}
                detail={unitNames[vehicle.unit]}
                trailing={
                  vehicle === defaultVehicle(vehicles) && <Tag tone="accent" label={t`Default`} />
                }
                href={`/settings/vehicle/${vehicle.id}`}
              />
            ))}
          </Section>
        )}
      </Loaded>
      <Text
        variant="small"
        tone="muted"
      >{t`Drives go to the default vehicle. If two businesses share a vehicle, add it to each.`}</Text>
    </Screen>
  );
}
