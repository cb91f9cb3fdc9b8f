import { useLingui } from '@lingui/react/macro';
import { DistanceUnit } from '@mileage/core/distance';
import { LOG_ROLES, type Mapping, STATEMENT_ROLES, withColumn } from '@mileage/core/import/mapping';
import { cellAt, type Sheet as FileSheet, HEAD_ROWS } from '@mileage/core/import/sheet';
import { Button, Column, SegmentedField, SelectField, Sheet, SwitchField } from '../../ui';
import { useUnitNames } from '../vehicles/use-unit-names';
import { useRoleNames } from './words';

export interface MappingProps {
  mapping: Mapping;
  onChange: (change: Partial<Mapping>) => void;
}

const NO_COLUMN = -1;
const EXAMPLE_LENGTH = 60;

/** The first thing that a column holds. */
export const exampleIn = ({ rows }: FileSheet, column: number) =>
  rows
    .slice(0, HEAD_ROWS)
    .map((row) => cellAt(row, column))
    .find(Boolean)
    ?.slice(0, EXAMPLE_LENGTH);

const DECIMAL_MARKS = [
  { value: '.', label: '1,234.56' },
  { value: ',', label: '1.234,56' },
] as const;

export const DecimalMarkField = ({
  label,
  mapping,
  onChange,
}: MappingProps & { label: string }) => (
  <SegmentedField
    label={label}
    options={DECIMAL_MARKS}
    value={mapping.decimalMark}
    onChange={(decimalMark) => decimalMark && onChange({ decimalMark })}
  />
);

export function KindField({ label, mapping, onChange }: MappingProps & { label: string }) {
  const { t } = useLingui();
  return (
    <SegmentedField
      label={label}
      options={[
        { value: 'transactions', label: t`Transactions` },
        { value: 'trips', label: t`Trips` },
      ]}
      value={mapping.kind}
      onChange={(kind) => kind && onChange({ kind })}
    />
  );
}

export function UnitField({ label, mapping, onChange }: MappingProps & { label: string }) {
  const unitNames = useUnitNames();
  return (
    <SegmentedField
      label={label}
      options={DistanceUnit.options.map((value) => ({ value, label: unitNames[value] }))}
      value={mapping.unit}
      onChange={(unit) => unit && onChange({ unit })}
    />
  );
}

/** `column` is the fee's, whether or not the mapping books it. */
export function FeeField({ column, mapping, onChange }: MappingProps & { column: number }) {
  const { t } = useLingui();
  return (
    <SelectField<Mapping['feeRule'] | 'none'>
      label={t`Are the amounts before or after the fee?`}
      options={[
        { value: 'before', label: t`Before the fee` },
        { value: 'after', label: t`After the fee` },
        { value: 'on-top', label: t`Whoever paid added the fee` },
        { value: 'none', label: t`Leave the fee out` },
      ]}
      value={mapping.columns.fee === column ? mapping.feeRule : 'none'}
      onChange={(answer) =>
        onChange(
          answer && answer !== 'none'
            ? { ...withColumn(mapping, 'fee', column), feeRule: answer }
            : withColumn(mapping, 'fee', undefined),
        )
      }
    />
  );
}

function ColumnFields({ sheet, mapping, onChange }: MappingProps & { sheet: FileSheet }) {
  const { t } = useLingui();
  const roleNames = useRoleNames();
  const columns = sheet.headers.map((header, value) => {
    const number = value + 1;
    return {
      value,
      label: header || t`Column ${number}`,
      detail: exampleIn(sheet, value),
    };
  });
  return (mapping.kind === 'trips' ? LOG_ROLES : STATEMENT_ROLES).map((role) => {
    const chosen = mapping.columns[role] ?? NO_COLUMN;
    return (
      <SelectField
        key={role}
        label={roleNames[role]}
        hint={columns[chosen]?.detail}
        options={[{ value: NO_COLUMN, label: t`Not in the file` }, ...columns]}
        value={chosen}
        onChange={(value) =>
          onChange(withColumn(mapping, role, columns[value ?? NO_COLUMN]?.value))
        }
      />
    );
  });
}

/** Every part of the mapping. The preview behind it follows each change. */
export function MappingSheet({
  sheet,
  onClose,
  ...editing
}: MappingProps & { sheet: FileSheet; onClose: () => void }) {
  const { t } = useLingui();
  const { mapping, onChange } = editing;
  return (
    <Sheet
      title={t`How to read the file`}
      onClose={onClose}
      footer={<Button label={t`Done`} onPress={onClose} />}
    >
      <Column gap="lg">
        <KindField label={t`The file holds`} {...editing} />
        {mapping.kind === 'trips' ? (
          <UnitField label={t`Distances are in`} {...editing} />
        ) : (
          <SwitchField
            label={t`Swap money in and money out`}
            hint={t`Card statements often list charges as positive.`}
            value={mapping.isSignReversed}
            onChange={(isOn) => onChange({ isSignReversed: isOn === true })}
          />
        )}
        {mapping.kind === 'transactions' && mapping.columns.fee !== undefined && (
          <FeeField column={mapping.columns.fee} {...editing} />
        )}
        <SelectField
          label={t`Order of dates`}
          options={[
            { value: 'mdy', label: t`Month, day, year` },
            { value: 'dmy', label: t`Day, month, year` },
            { value: 'ymd', label: t`Year, month, day` },
          ]}
          value={mapping.dateOrder}
          onChange={(dateOrder) => dateOrder && onChange({ dateOrder })}
        />
        <DecimalMarkField label={t`Numbers are written as`} {...editing} />
        <ColumnFields sheet={sheet} {...editing} />
      </Column>
    </Sheet>
  );
}
