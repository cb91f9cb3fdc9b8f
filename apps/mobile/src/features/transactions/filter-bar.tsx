import { useLingui } from '@lingui/react/macro';
import { EntryFilter } from '@mileage/core/books/filter';
import { categoriesByName, categoryKind } from '@mileage/core/tax/categories';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBusiness, useLive } from '../../runtime';
import { Chip, type Option, OptionSheet, space, useFormat } from '../../ui';
import { listAccounts } from '../import/queries';
import { PeriodFilter } from './period-filter';

interface ChoiceFilterProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value> | undefined) => void;
}

function ChoiceFilter<const Value>({ title, options, value, onChange }: ChoiceFilterProps<Value>) {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={chosen ?? title}
        spokenLabel={chosen && `${title}: ${chosen}`}
        icon={ChevronDown}
        selected={chosen !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | undefined>
          title={title}
          options={[{ value: undefined, label: t`Show all` }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Each kind as a whole, followed by its categories. */
function useCategoryFilters(): Option<string>[] {
  const { t } = useLingui();
  const format = useFormat();
  const kinds = [
    { value: 'income', label: t`All income`, group: t`Income` },
    { value: 'expense', label: t`All expenses`, group: t`Expenses` },
    { value: 'outside', label: t`All outside profit`, group: t`Outside profit` },
  ];
  return [
    { value: 'none', label: format.category(null) },
    ...kinds.flatMap((kind) => [
      kind,
      ...categoriesByName(format.language)
        .filter((key) => categoryKind(key) === kind.value)
        .map((key) => ({
          ...kind,
          value: key,
          label: format.category(key),
        })),
    ]),
  ];
}

interface FilterBarProps {
  filter: EntryFilter;
  /** Takes the criteria that change. An undefined one is cleared. */
  onChange: (criteria: Omit<EntryFilter, 'search'>) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps) {
  const { t } = useLingui();
  const categories = useCategoryFilters();
  const { data: accounts = [] } = useLive(listAccounts, useBusiness().id);
  const statuses = [
    { value: 'pending', label: t`To review` },
    { value: 'confirmed', label: t`Confirmed` },
  ] as const;
  const uses = [
    { value: 'business', label: t`Business` },
    { value: 'personal', label: t`Personal` },
  ] as const;
  const linked = filter.ids ? t`Selected transactions` : filter.merchant;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {linked !== undefined && (
        <Chip
          selected
          label={linked}
          spokenLabel={t`Clear filter: ${linked}`}
          icon={X}
          onPress={() => onChange({ ids: undefined, merchant: undefined })}
        />
      )}
      <PeriodFilter dates={filter} onChange={onChange} />
      <ChoiceFilter
        title={t`Category`}
        options={categories}
        value={filter.category ?? filter.kind}
        onChange={(value) =>
          onChange({
            category: EntryFilter.shape.category.parse(value),
            kind: EntryFilter.shape.kind.parse(value),
          })
        }
      />
      <ChoiceFilter
        title={t`Status`}
        options={statuses}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <ChoiceFilter
        title={t`Used for`}
        options={uses}
        value={filter.use}
        onChange={(use) => onChange({ use })}
      />
      {accounts.length > 0 && (
        <ChoiceFilter
          title={t`Bank account or card`}
          options={accounts.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.accountId}
          onChange={(accountId) => onChange({ accountId })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -space.margin },
  chips: { gap: space.sm, paddingHorizontal: space.margin },
});
