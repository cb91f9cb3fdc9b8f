import { useLingui } from '@lingui/react/macro';
import { invoiceTotals } from '@mileage/core/invoices/totals';
import type { InvoiceTerms } from '@mileage/core/records/invoice';
import { compact } from 'es-toolkit';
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
  const hasTax = taxCents > 0;
  return (
    <Column gap="md">
      <Column>
        {lines.map(({ description, quantity, unitCents, amountCents, isTaxed }, index) => (
          <ListRow
            key={index}
            title={description}
            detail={compact([
              `${format.decimal(quantity)} × ${format.money(unitCents)}`,
              !isTaxed && terms.taxPercent > 0 && t`No tax`,
            ]).join(' · ')}
            trailing={<Amount cents={amountCents} />}
            onPress={onEdit && (() => onEdit(index))}
          />
        ))}
      </Column>
      <Column gap="xs">
        {hasTax && <AmountLine label={t`Subtotal`} cents={subtotalCents} />}
        {hasTax && <AmountLine label={t`Sales tax (${rate})`} cents={taxCents} />}
        <AmountLine isTotal label={t`Total`} cents={totalCents} />
      </Column>
    </Column>
  );
}
