import { COUNTRIES, type Country } from '../country';
import type { Day } from '../day';
import { cents } from '../money';
import { findCategory } from './category';
import { findDate } from './date';
import { toFigures } from './figures';
import { findMerchant } from './merchant';
import { originOf } from './origin';
import { ReadField, type Reading } from './reading';
import { isRefund } from './refund';
import { toRows } from './rows';
import { findTaxes } from './taxes';
import type { TextBox } from './text-box';
import { findTotal, withoutFalseFives } from './total';

export interface ReadingContext {
  /** The business's country. */
  country: Country;
  today: Day;
}

/** Finds the fields of an English or French receipt in the text of its page. */
export function extractReading(boxes: readonly TextBox[], context: ReadingContext): Reading {
  const rows = toRows(boxes);
  const figures = withoutFalseFives(toFigures(rows));
  const origin = originOf(rows, context.country);

  const merchant = findMerchant(rows);
  const total = findTotal(figures, rows);
  const date = findDate(rows, figures, origin, context.today);
  const category = findCategory(rows, merchant?.value ?? null);
  const taxes = findTaxes(figures, total?.value ?? 0, origin.country, context.today);

  // The books hold what the bank charged, which a foreign receipt doesn't tell.
  const isForeign = origin.currency !== COUNTRIES[context.country].currency;
  const amount = total && { isSure: total.isSure && !isForeign };
  const fields = { merchant, amount, date, category, taxes };
  return {
    merchant: merchant?.value ?? null,
    totalCents: total && cents(total.value),
    isRefund: total !== null && isRefund(rows, figures, total.value),
    currency: origin.currency,
    date: date?.value ?? null,
    category: category?.value ?? null,
    ...taxes.value,
    doubtful: ReadField.options.filter((field) => fields[field]?.isSure === false),
  };
}
