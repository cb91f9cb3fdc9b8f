import { useLingui } from '@lingui/react/macro';
import type { Id } from '@mileage/core/id';
import type { Preview } from '@mileage/core/import/preview';
import { defaultVehicle, type Vehicle } from '@mileage/core/records/vehicle';
import { useState } from 'react';
import { useBusiness } from '../../runtime';
import { Section, SelectField } from '../../ui';
import type { OpenedFile } from './open-file';
import { idForName } from './queries';

/** More names than this in a column are not vehicles, and they all go to the default one. */
const MAX_VEHICLES = 12;

/** The vehicle for each name in a log, and the section in which the owner chooses them. */
export function useVehicleChoice(file: OpenedFile, preview: Preview, existing: Vehicle[]) {
  const { t } = useLingui();
  const business = useBusiness();
  const [chosen, setChosen] = useState(new Map<string | null, Id | null>());
  const names = preview.kind === 'trips' ? preview.vehicleNames : [];
  const isAsked = names.length <= MAX_VEHICLES;
  const areSeveral = isAsked && names.filter(Boolean).length > 1;

  const choices = names.map((name) => {
    const id = isAsked && name ? idForName('vehicles', business.id, name, existing) : null;
    const namesake = existing.find((vehicle) => vehicle.id === id);
    const added = id && name && !namesake ? { id, name, unit: file.mapping.unit } : undefined;
    const likeliest =
      namesake ?? (areSeveral ? added : undefined) ?? defaultVehicle(existing) ?? added;
    const options = added ? [...existing, added] : existing;
    return {
      name,
      options,
      added,
      vehicle: options.find((option) => option.id === chosen.get(name)) ?? likeliest,
    };
  });

  const section = isAsked && choices.length > 0 && (
    <Section title={t`Which vehicle?`} gap="lg">
      {choices.map(({ name, options, added, vehicle }) => (
        <SelectField
          key={name}
          label={name ? t`“${name}” in the log` : t`Trips that name no vehicle`}
          options={options.map((option) => ({
            value: option.id,
            label: option === added ? t`Add it as a new vehicle` : option.name,
          }))}
          value={vehicle?.id ?? null}
          onChange={(id) => setChosen(new Map(chosen).set(name, id))}
        />
      ))}
    </Section>
  );
  const vehicles = new Map(
    choices.flatMap(({ name, vehicle }) => (vehicle ? [[name, vehicle] as const] : [])),
  );
  return { vehicles, section };
}
