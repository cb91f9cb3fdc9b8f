import { useLingui } from '@lingui/react/macro';
import type { Vehicle } from '@mileage/core/records/vehicle';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useBusinesses, useLive } from '../../runtime';
import { Icon, ListRow } from '../../ui';
import { BusinessContext } from '../businesses/business-context';
import { getMileageSummary } from '../mileage-year/queries';
import { VehicleYearSheet } from '../mileage-year/vehicle-year-sheet';
import type { BooksYear } from './queries';

interface OdometerProps extends BooksYear {
  vehicle: Pick<Vehicle, 'id' | 'name'>;
}

function ReadingsSheet({
  business,
  year,
  vehicle,
  onClose,
}: OdometerProps & { onClose: () => void }) {
  const all = useBusinesses();
  const summary = useLive(getMileageSummary, business, year).data;
  const mileage = summary?.vehicles.find((driven) => driven.vehicle?.id === vehicle.id);
  if (!mileage?.vehicle) return null;
  // Exports may be showing another business than the current one.
  return (
    <BusinessContext value={{ current: business, all }}>
      <VehicleYearSheet vehicle={mileage.vehicle} year={year} mileage={mileage} onClose={onClose} />
    </BusinessContext>
  );
}

export function OdometerRow(props: OdometerProps) {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const { name } = props.vehicle;
  return (
    <>
      <ListRow
        title={t`Missing odometer reading: ${name}`}
        detail={t`Your return asks for the year’s whole distance.`}
        trailing={<Icon icon={ChevronRight} tone="muted" size={20} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReadingsSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
