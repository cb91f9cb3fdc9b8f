import type { Translated } from '../language';
import type { CategoryKey } from './categories';

/** Both forms total the use of a home apart from the other expenses. */
export const FORM_PARTS = ['income', 'costOfGoods', 'expenses', 'home'] as const;
export type FormPart = (typeof FORM_PARTS)[number];

/** A line of Schedule C or T2125, with the categories that are reported on it. */
export interface FormLine {
  part: FormPart;
  code: string;
  categories: CategoryKey[];
  name: Translated;
}

const lineIn =
  (part: FormPart) =>
  (code: string, categories: CategoryKey[], name: Translated): FormLine => ({
    part,
    code,
    categories,
    name,
  });

export const incomeLine = lineIn('income');
export const costOfGoodsLine = lineIn('costOfGoods');
export const expenseLine = lineIn('expenses');
export const homeLine = lineIn('home');
