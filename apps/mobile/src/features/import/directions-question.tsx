import { useLingui } from '@lingui/react/macro';
import { DIRECTION_FIELDS, type Question } from '@mileage/core/import/mapping';
import { type Sheet, weekOf } from '@mileage/core/import/sheet';
import { partition, uniq } from 'es-toolkit';
import { SelectField, Text } from '../../ui';
import type { MappingProps } from './mapping-sheet';

/** Which way the money of each category or column went. A week's days have one answer. */
export function DirectionsQuestion({
  topic,
  names,
  sheet,
  mapping,
  onChange,
}: MappingProps & Extract<Question, { names: string[] }> & { sheet: Sheet }) {
  const { t } = useLingui();
  const field = DIRECTION_FIELDS[topic];
  const week = topic === 'columns' ? weekOf(sheet) : [];
  const [days, others] = partition(names, (name) => !!week[sheet.headers.indexOf(name)]);

  function fieldFor(label: string, group: string[]) {
    const [shared, another] = uniq(group.map((name) => mapping[field][name] ?? null));
    const answer = (direction: number | null) =>
      Object.fromEntries(group.map((name) => [name, direction ?? 0]));
    return (
      <SelectField
        key={label}
        label={label}
        options={[
          { value: 1, label: t`Money in` },
          { value: -1, label: t`Money out` },
          { value: 0, label: t`Leave out` },
        ]}
        value={another === undefined ? (shared ?? null) : null}
        onChange={(direction) => onChange({ [field]: { ...mapping[field], ...answer(direction) } })}
      />
    );
  }

  return (
    <>
      <Text>
        {topic === 'categories'
          ? t`Which way did the money go in each category?`
          : t`Which way did the money go in each column? Leave one out if another includes it.`}
      </Text>
      {days.length > 0 && fieldFor(t`The days of the week`, days)}
      {others.map((name) => fieldFor(name, [name]))}
    </>
  );
}
