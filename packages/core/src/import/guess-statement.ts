import { maxBy, sumBy, uniq } from 'es-toolkit';
import { anyOf, fold } from '../words';
import { CARD_BILL_RECEIVED, directionOfType, isPaymentType } from './direction';
import { type AmountColumns, balanceFit, centsIn, GOOD_FIT, guessAmounts } from './guess-amounts';
import { guessSign } from './guess-sign';
import type { Question } from './mapping';
import type { DecimalMark } from './number-cell';
import { type Column, holding, named, shareOf } from './profile';
import type { Sheet } from './sheet';

const CARD_HEADER = anyOf('^CARD(?: NO| NUMBER| MEMBER)?$, CARDHOLDER, CARDMEMBER, NAME ON CARD, CARTE');
const MAX_ACCOUNTS = 12;

const letterCount = (cell: string) => cell.replace(/\P{L}/gu, '').length;

function wordingColumns(text: Column[]) {
  // Without a header to go by, the description is the column with the most to say.
  const wordiest = maxBy(text, ({ filled }) => sumBy(uniq(filled), letterCount));
  const description = named('description', text) ?? wordiest;
  const others = text.filter((column) => column !== description);
  const hasGaps = description && description.filled.length < description.cells.length;
  return { description, detail: named('detail', others) ?? (hasGaps ? named('direction', others) : undefined) };
}

const isUnsigned = (amount: Column | undefined, mark: DecimalMark) =>
  amount !== undefined && shareOf(centsIn(amount, mark), (value) => value !== null && value < 0) === 0;

/** A column of words such as Debit and Credit. */
function typeColumnOf(text: Column[]) {
  const clarity = ({ filled }: Column) =>
    shareOf(filled, (cell) => cell.length <= 24 && (directionOfType(cell) ?? isPaymentType(cell)));
  const clearest = maxBy(text, (column) => clarity(column) - uniq(column.filled).length / 1000);
  return clearest && clarity(clearest) >= 0.7 ? clearest : undefined;
}

/** Unsigned amounts beside a balance that rises and falls by them. */
function isSignedByBalance({ amount, balance }: AmountColumns, mark: DecimalMark) {
  const sizes = centsIn(amount, mark).map((value) => value ?? 0);
  const balances = centsIn(balance, mark);
  const oneWay = [sizes, sizes.map((size) => -size)].map((amounts) => balanceFit(amounts, balances));
  const eitherWay = balanceFit(sizes, balances, false);
  return isUnsigned(amount, mark) && eitherWay >= GOOD_FIT && Math.max(...oneWay) < eitherWay;
}

function currencyGuess(codes: string[], home: string) {
  const foreign = uniq(codes.map(fold)).filter((code) => /^[A-Z]{3}$/.test(code) && code !== home);
  return foreign.map((currency): Question => ({ topic: 'currency', currency }));
}

/** The columns and signs of a bank's, a card's or a processor's statement. */
export function guessStatement(sheet: Sheet, columns: Column[], mark: DecimalMark, home: string) {
  const text = holding(columns, 'text');
  const status = named('status', text);
  const currency = named('currency', text);
  const account = named('account', holding(columns, 'text', 'numbers'));
  const rest = columns.filter((column) => ![status, currency, account].includes(column));

  const amounts = guessAmounts(rest, mark, home);
  const wording = wordingColumns(holding(rest, 'text'));
  const type = typeColumnOf(holding(rest, 'text').filter((column) => column !== wording.description));
  const direction = isUnsigned(amounts.amount, mark) ? type : undefined;
  const descriptions = (wording.description?.cells ?? []).map(
    (cell, row) => `${cell} ${wording.detail?.cells[row] ?? ''}`,
  );
  const isCard = sheet.declared
    ? sheet.declared.accountKind === 'card'
    : columns.some(({ header }) => CARD_HEADER.test(header)) ||
      descriptions.some((description) => CARD_BILL_RECEIVED.test(fold(description)));

  const signsFollowBalance = !direction && isSignedByBalance(amounts, mark);
  const { isSignReversed, isSure } =
    sheet.declared || signsFollowBalance
      ? { isSignReversed: signsFollowBalance && isCard, isSure: true }
      : guessSign({ ...amounts, direction, type, descriptions, isCard, mark });

  const accounts = uniq(account?.filled ?? []);
  const questions = currencyGuess(currency?.filled ?? [], home);
  if (!isSure) questions.push({ topic: 'sign' });
  if (accounts.length > 1 && accounts.length <= MAX_ACCOUNTS) {
    questions.push({ topic: 'account', choices: accounts });
  }
  return {
    columns: { ...amounts, ...wording, direction, status, currency, account },
    settings: { isSignReversed, signsFollowBalance, isCard },
    questions,
  };
}
