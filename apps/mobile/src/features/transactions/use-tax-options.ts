import { useLingui } from '@lingui/react/macro';
import { CANADIAN_SALES_TAXES, type CanadianSalesTax } from '@mileage/core/tax/canadian-sales-tax';
import { useFormat } from '../../ui';

export function useTaxOptions() {
  const { t } = useLingui();
  const format = useFormat();
  const names = { gst: t`GST`, 'gst-and-qst': t`GST and QST`, hst: t`HST`, none: t`No tax` };
  const name = (tax: CanadianSalesTax) => names[tax.name];
  const label = (tax: CanadianSalesTax) =>
    tax.gst > 0 ? `${name(tax)} · ${format.rate(tax.gst + tax.qst)}` : name(tax);
  const options = CANADIAN_SALES_TAXES.map((value) => ({ value, label: label(value) }));
  return { name, label, options };
}
