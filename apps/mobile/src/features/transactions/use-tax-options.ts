import { useLingui } from '@lingui/react/macro';
import { REGIONS } from '@mileage/core/regions';
import {
  CANADIAN_SALES_TAXES,
  type CanadianSalesTax,
  salesTaxIn,
} from '@mileage/core/tax/canadian-sales-tax';
import { useToday } from '../../runtime';
import { useFormat } from '../../ui';

export function useTaxOptions() {
  const { t } = useLingui();
  const format = useFormat();
  const names = { gst: t`GST`, 'gst-and-qst': t`GST and QST`, hst: t`HST`, none: t`No tax` };
  const today = useToday();
  const provincesWith = (tax: CanadianSalesTax) =>
    Object.entries(REGIONS.CA)
      .flatMap(([code, name]) => (salesTaxIn(code, today) === tax ? name[format.language] : []))
      .join(', ') || undefined;
  const name = (tax: CanadianSalesTax) =>
    tax.name === 'hst' ? `${names.hst} ${format.rate(tax.gst)}` : names[tax.name];
  return {
    name,
    options: CANADIAN_SALES_TAXES.map((value) => ({
      value,
      label: name(value),
      detail: provincesWith(value),
    })),
  };
}
