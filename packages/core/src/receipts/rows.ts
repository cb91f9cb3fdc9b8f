import { median } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { listed, wordsOf } from '../words';

import type { TextBox } from './text-box';

/** One printed line, from margin to margin. */
export interface Row {
  boxes: TextBox[];
  /** Its boxes from left to right, two spaces apart. */
  text: string;
  /** Folded, with slips in a receipt's usual words put right. */
  words: string;
  y: number;
  height: number;
  confidence: number;
}

const MAX_ROW_LENGTH = 400;

const USUAL_WORDS = listed(`TOTAL, SUBTOTAL, AMOUNT, BALANCE, PAYMENT, MASTERCARD, CREDIT, DEBIT,
  TENDERED, GRATUITY, SUGGESTED, SAVINGS, DISCOUNT, RECEIPT, WELCOME, CUSTOMER, CASHIER, PURCHASE,
  TRANSACTION, DUPLICATE, APPROVED, GALLONS, UNLEADED, MONTANT, POURBOIRE, COMPTANT, BIENVENUE`);

function respell(word: string): string {
  if (!/[A-Z].*[A-Z]/.test(word) || /\d\d/.test(word)) return word;
  const lettered = word.replace(/0/g, 'O').replace(/(?<=[A-Z])1(?=[A-Z])/g, 'I');
  if (word.length < 5) return lettered;
  return USUAL_WORDS.find((usual) => distance(usual, lettered) <= 1) ?? lettered;
}

/** Paper curls, so the slant is taken from the long lines near each box. */
function slantNear(box: TextBox, boxes: readonly TextBox[]): number {
  let [sum, weights] = [0, Number.EPSILON];
  for (const { y, width, height, angle } of boxes) {
    if (width < 2.5 * height || Math.abs(angle) > 0.4) continue;
    const weight = (width / height) ** 2 / (1 + ((y - box.y) / (3 * height)) ** 4);
    sum += weight * angle;
    weights += weight;
  }
  return sum / weights;
}

const overlapsAcross = (a: TextBox, b: TextBox) =>
  (a.width + b.width) / 2 - Math.abs(a.x - b.x) > Math.min(a.width, b.width) / 2;

function toRow(members: TextBox[]): Row {
  const boxes = members.sort((a, b) => a.x - b.x);
  const text = boxes
    .map((box) => box.text)
    .join('  ')
    .slice(0, MAX_ROW_LENGTH);
  return {
    boxes,
    text,
    words: wordsOf(text.replace(/([a-z]{3})(\d+[.,]\d)/gi, '$1 $2'))
      .map(respell)
      .join(' '),
    y: median(boxes.map((box) => box.y)),
    height: Math.max(...boxes.map((box) => box.height)),
    confidence: Math.min(...boxes.map((box) => box.confidence)),
  };
}

/** Gathers boxes into rows, from the top of the page down. */
export function toRows(boxes: readonly TextBox[]): Row[] {
  const middle = median(boxes.map((box) => box.x));
  const levelled = boxes
    .filter((box) => /[\p{L}\d$&]/u.test(box.text))
    .map((box) => ({ ...box, y: box.y - (box.x - middle) * Math.tan(slantNear(box, boxes)) }))
    .sort((a, b) => a.y - b.y);

  const rows: TextBox[][] = [];
  levelled.forEach((box, index) => {
    const row = rows.at(-1) ?? [];
    const offset = (other?: TextBox) =>
      !other || overlapsAcross(box, other)
        ? Infinity
        : Math.abs(box.y - other.y) / Math.min(box.height, other.height);
    const offsets = row.map(offset);
    const above = Math.min(...offsets);
    const belongsBelow = above > 0.3 && offset(levelled[index + 1]) < above;
    if (above < 0.6 && !belongsBelow && !offsets.includes(Infinity)) row.push(box);
    else rows.push([box]);
  });
  return rows.map(toRow);
}
