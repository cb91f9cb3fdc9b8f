import { useLingui } from '@lingui/react/macro';
import { isSale } from '@mileage/core/books/category-role';
import type { Direction } from '@mileage/core/books/ledger';
import { isTaxPart, type Part, remainderOf } from '@mileage/core/books/sharing';
import type { Business } from '@mileage/core/records/business';
import { MAX_SPLIT_PARTS } from '@mileage/core/records/transaction';
import { chargesRetailTax } from '@mileage/core/tax/retail-sales-tax';
import Percent from 'lucide-react-native/icons/percent';
import Split from 'lucide-react-native/icons/split';
import {
  Amount,
  AmountField,
  Button,
  Column,
  ListRow,
  NumberField,
  Section,
  SegmentedField,
  SwitchField,
  useFormat,
} from '../../ui';
import { CategoryField } from './category-field';
import type { EntryForm } from './use-entry-form';

const NEW_PART: Part = { amountCents: null, categoryKey: null, isBusiness: true };
const NEW_TAX_PART: Part = { ...NEW_PART, categoryKey: 'sales-tax' };

interface PartFieldsProps {
  number: number;
  part: Part;
  direction: Direction;
  error?: string;
  onChange: (part: Part) => void;
  onRemove: () => void;
}

function PartFields({ number, part, direction, error, onChange, onRemove }: PartFieldsProps) {
  const { t } = useLingui();
  const field = <Name extends keyof Part>(name: Name) => ({
    value: part[name],
    onChange: (value: Part[Name]) => onChange({ ...part, [name]: value }),
  });
  return (
    <Section
      title={t`Part ${number}`}
      gap="md"
      action={{ label: t`Remove`, spokenLabel: t`Remove part ${number}`, onPress: onRemove }}
    >
      <AmountField
        label={t`Amount`}
        autoFocus={part.amountCents === null}
        error={error}
        {...field('amountCents')}
      />
      {part.isBusiness && (
        <CategoryField label={t`Category`} direction={direction} {...field('categoryKey')} />
      )}
      <SwitchField
        label={t`Personal`}
        value={!part.isBusiness}
        onChange={(isPersonal) => onChange({ ...part, isBusiness: !isPersonal })}
      />
    </Section>
  );
}

function Remainder({ form }: { form: EntryForm }) {
  const { t } = useLingui();
  const format = useFormat();
  const { amountCents, categoryKey, use, parts } = form.values;
  const remainder = remainderOf(amountCents || 0, parts ?? []);
  return (
    <ListRow
      title={t`Left for part 1`}
      detail={use === 'personal' ? t`Personal` : format.category(categoryKey)}
      trailing={<Amount cents={remainder} tone={remainder > 0 ? 'ink' : 'danger'} />}
    />
  );
}

interface SharingFieldsProps {
  form: EntryForm;
  direction: Direction;
  business: Business;
}

/** Business or personal, a percentage of each, or parts with categories of their own. */
export function SharingFields({ form, direction, business }: SharingFieldsProps) {
  const { t } = useLingui();
  const use = form.field('use');
  const parts = form.values.parts ?? [];
  const { onChange: setParts, error } = form.field('parts');
  const faulty = parts.find((part) => !part.amountCents) ?? parts.at(-1);
  const isSplit = parts.length > 0;
  const uses = [
    { value: 'business', label: t`Business` },
    { value: 'personal', label: t`Personal` },
    { value: 'mixed', label: t`Both` },
  ] as const;

  function addPart(part: Part) {
    if (use.value === 'mixed') use.onChange('business');
    setParts([...parts, part]);
  }

  return (
    <Column gap="lg">
      <SegmentedField
        label={t`Used for`}
        hint={
          use.value === 'personal' ? t`Personal amounts never reach a business total.` : undefined
        }
        options={uses.filter(({ value }) => !isSplit || value !== 'mixed')}
        {...use}
      />
      {use.value === 'mixed' && (
        <NumberField label={t`Business share`} unit="%" {...form.field('businessPercent')} />
      )}
      {parts.map((part, index) => (
        <PartFields
          key={index}
          number={index + 2}
          part={part}
          error={part === faulty ? error : undefined}
          direction={direction}
          onChange={(changed) =>
            setParts(parts.map((other, at) => (at === index ? changed : other)))
          }
          onRemove={() => setParts(parts.filter((_, at) => at !== index))}
        />
      ))}
      {isSplit && <Remainder form={form} />}
      {parts.length + 1 < MAX_SPLIT_PARTS && (
        <Column align="flex-start">
          <Button
            variant="quiet"
            icon={Split}
            label={isSplit ? t`Add another part` : t`Split into parts`}
            onPress={() => addPart(NEW_PART)}
          />
          {isSale(form.values.categoryKey) &&
            chargesRetailTax(business) &&
            !parts.some(isTaxPart) && (
              <Button
                variant="quiet"
                icon={Percent}
                label={business.country === 'US' ? t`Take out sales tax` : t`Take out PST`}
                onPress={() => addPart(NEW_TAX_PART)}
              />
            )}
        </Column>
      )}
    </Column>
  );
}
