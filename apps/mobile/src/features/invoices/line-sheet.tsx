import { useLingui } from '@lingui/react/macro';
import { InvoiceLine } from '@mileage/core/records/invoice';
import {
  AmountField,
  Button,
  Column,
  confirm,
  NumberField,
  Row,
  Sheet,
  TextField,
  useForm,
} from '../../ui';

interface LineSheetProps {
  line: InvoiceLine | undefined;
  /** Gives the line, or none to remove it. */
  onSave: (lines: InvoiceLine[]) => void;
  onClose: () => void;
}

export function LineSheet({ line, onSave, onClose }: LineSheetProps) {
  const { t } = useLingui();
  const form = useForm(InvoiceLine, line ?? { description: null, quantity: 1, unitCents: null });

  async function close() {
    const question = {
      title: t`Discard your changes?`,
      message: t`What you entered here hasn’t been saved.`,
      confirmLabel: t`Discard`,
    };
    if (!form.isDirty || (await confirm(question))) onClose();
  }

  const footer = (
    <>
      <Button label={t`Save the item`} onPress={() => form.submit((saved) => onSave([saved]))} />
      {line && <Button variant="secondary" label={t`Remove the item`} onPress={() => onSave([])} />}
    </>
  );
  return (
    <Sheet title={t`Item`} onClose={() => void close()} footer={footer}>
      <Column gap="lg">
        <TextField label={t`Description`} autoFocus={!line} {...form.field('description')} />
        <Row gap="md" align="flex-start">
          <Column grow>
            <NumberField label={t`Quantity`} {...form.field('quantity')} />
          </Column>
          <Column grow>
            <AmountField label={t`Price`} {...form.field('unitCents')} />
          </Column>
        </Row>
      </Column>
    </Sheet>
  );
}
