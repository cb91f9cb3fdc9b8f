import { useLingui } from '@lingui/react/macro';
import { BLANK_ITEM, ItemForm, itemOf } from '@mileage/core/invoices/items';
import type { InvoiceLine } from '@mileage/core/records/invoice';
import { useBusiness, useLive } from '../../runtime';
import {
  AmountField,
  Button,
  Column,
  NumberField,
  Sheet,
  SideBySide,
  SwitchField,
  TextField,
  useForm,
} from '../../ui';
import { recentInvoices } from './queries';
import { RecentChoices } from './recent-choices';

interface LineSheetProps {
  line: InvoiceLine | undefined;
  /** Whether the invoice has a tax rate. */
  hasTax: boolean;
  /** Gives the line, or none to remove it. */
  onSave: (lines: InvoiceLine[]) => void;
  onClose: () => void;
}

export function LineSheet({ line, hasTax, onSave, onClose }: LineSheetProps) {
  const { t } = useLingui();
  const form = useForm(ItemForm, line ? itemOf(line) : BLANK_ITEM);
  const { data: recent = [] } = useLive(recentInvoices, useBusiness().id);

  function repeat(earlier: InvoiceLine) {
    const values = itemOf(earlier);
    for (const name of ['description', 'unitCents', 'isTaxed'] as const)
      form.field(name).onChange(values[name]);
  }

  const footer = (
    <>
      <Button label={t`Save the item`} onPress={() => form.submit((saved) => onSave([saved]))} />
      {line && <Button variant="secondary" label={t`Remove the item`} onPress={() => onSave([])} />}
    </>
  );
  return (
    <Sheet title={t`Item`} onClose={onClose} footer={footer}>
      <Column gap="lg">
        <Column>
          <TextField label={t`Description`} autoFocus={!line} {...form.field('description')} />
          <RecentChoices
            choices={form.values.unitCents === null ? recent.flatMap(({ lines }) => lines) : []}
            nameOf={(earlier) => itemOf(earlier).description}
            typed={form.values.description}
            onChoose={repeat}
          />
        </Column>
        <SideBySide>
          <NumberField label={t`Quantity`} {...form.field('quantity')} />
          <AmountField label={t`Price`} {...form.field('unitCents')} />
        </SideBySide>
        {hasTax && <SwitchField label={t`Charge sales tax`} {...form.field('isTaxed')} />}
      </Column>
    </Sheet>
  );
}
