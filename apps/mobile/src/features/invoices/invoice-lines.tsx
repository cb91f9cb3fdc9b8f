import { useLingui } from '@lingui/react/macro';
import { invoiceTotals } from '@mileage/core/invoices/totals';
import type { InvoiceTerms } from '@mileage/core/records/invoice';
import { Amount, Column, ListRow, useFormat } from '../../ui';
import { AmountLine } from '../payments/amount-line';

interface InvoiceLinesProps {
  terms: Pick<InvoiceTerms, 'lines' | 'taxPercent'>;
  onEdit?: (index: number) => void;
}

/** The items and their totals, the same in the editor as on a sent invoice. */
export function InvoiceLines({ terms, onEdit }: InvoiceLinesProps) {
  const { t } = useLingui();
  const format = useFormat();
  const { lines, subtotalCents, taxCents, totalCents } = invoiceTotals(terms);
  const rate = format.rate(terms.taxPercent);
  return (
    <Column gap="md">
      <Column>
        {lines.map(({ description, quantity, unitCents, amountCents }, index) => (
          <ListRow
            key={index}
            title={description}
            detail={`${format.decimal(quantity)} × ${format.money(unitCents)}`}
            trailing={<Amount cents={amountCents} />}
            onPress={onEdit && (() => onEdit(index))}
          />
        ))}
      </Column>
      <Column gap="xs">
        <AmountLine label={t`Subtotal`} cents={subtotalCents} />
        <AmountLine label={t`Sales tax (${rate})`} cents={taxCents} />
        <AmountLine isTotal label={t`Total`} cents={totalCents} />
      </Column>
    </Column>
  );
}
