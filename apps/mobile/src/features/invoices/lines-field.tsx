import { useLingui } from '@lingui/react/macro';
import { type InvoiceLine, InvoiceTerms, MAX_INVOICE_LINES } from '@mileage/core/records/invoice';
import { useState } from 'react';
import { Section, Text } from '../../ui';
import { InvoiceLines } from './invoice-lines';
import { LineSheet } from './line-sheet';

/** The totals follow the form as it is typed. A rate that isn't valid yet counts as none. */
const AsTyped = InvoiceTerms.pick({ lines: true }).extend({
  taxPercent: InvoiceTerms.shape.taxPercent.catch(0),
});

interface LinesFieldProps {
  values: object;
  onChange: (lines: InvoiceLine[]) => void;
  error: string | undefined;
}

export function LinesField({ values, onChange, error }: LinesFieldProps) {
  const { t } = useLingui();
  const [edited, setEdited] = useState<number | null>(null);
  const terms = AsTyped.parse(values);
  const { lines } = terms;
  const add = {
    label: t`Add an item`,
    disabled: lines.length >= MAX_INVOICE_LINES,
    onPress: () => setEdited(lines.length),
  };

  function replace(index: number, saved: InvoiceLine[]) {
    onChange([...lines.slice(0, index), ...saved, ...lines.slice(index + 1)]);
    setEdited(null);
  }

  return (
    <Section title={t`Items`} action={add} gap="sm">
      {lines.length > 0 ? (
        <InvoiceLines terms={terms} onEdit={setEdited} />
      ) : (
        <Text tone="muted">{t`List the work and goods that you are charging for.`}</Text>
      )}
      {error !== undefined && (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      )}
      {edited !== null && (
        <LineSheet
          line={lines[edited]}
          hasTax={terms.taxPercent > 0}
          onSave={(saved) => replace(edited, saved)}
          onClose={() => setEdited(null)}
        />
      )}
    </Section>
  );
}
