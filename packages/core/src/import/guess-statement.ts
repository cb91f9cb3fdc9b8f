import { compact, sortBy, uniq } from 'es-toolkit';
import { anyOf, fold } from '../words';
import { CARD_BILL_RECEIVED, directionOfType, isPaymentType } from './direction';
import { readFlag } from './flag-cell';
import { type AmountColumns, balanceFit, GOOD_FIT, guessAmounts } from './guess-amounts';
import { guessCategoryDirections } from './guess-categories';
import { foreignAmong, guessBilling } from './guess-currency';
import { grossAndFee, guessFee } from './guess-fee';
import { guessColumnDirections, withSpendingApart } from './guess-kinds';
import { guessSign } from './guess-sign';
import {
  currencyInHeader,
  PAID_MARK_HEADER,
  SALES_HEADER,
  SELLER_HEADER,
  TILL_HEADER,
} from './headings';
import type { Question } from './mapping';
import { centsIn, type Column, holding, named, shareOf, wordiestOf } from './profile';
import type { Sheet } from './sheet';

const CARD_HEADER = anyOf(
  '^CARD(?: NO| NUMBER| MEMBER)?$, CARDHOLDER, CARDMEMBER, NAME ON CARD, CARTE',
);
const DEBIT_OR_CREDIT = /^(?:d[eé]bit|cr[eé]dit|[dc]r?)$/i;
const METHOD_HEADER = anyOf('METHOD, PAID (?:WITH|BY), MODE DE PAIEMENT, METODO, PAGO, PAGADO CON');
const MEANS = anyOf(`CASH, EFECTIVO, CREDITO?, DEBITO?, CARD, TARJETA, CHECK, CHEQUE, VISA,
  MASTERCARD, AMEX, TRANSFER(?:ENCIA)?`);
const CASH = /^(?:CASH|EFECTIVO)$/;
const LONGEST_TYPE = 24;
const MAX_ACCOUNTS = 12;

function wordingColumns(text: Column[]) {
  const headed = named('description', text);
  const [description, second] = headed ? [headed] : wordiestOf(text);
  const others = text.filter((column) => column !== description);
  const hasGaps = description && description.filled.length < description.cells.length;
  const detail =
    second ?? named('detail', others) ?? (hasGaps ? named('direction', others) : undefined);
  return { description, detail, payer: named('payer', others) };
}

const marksPaid = ({ header, filled }: Column) =>
  PAID_MARK_HEADER.test(header) && filled.every((cell) => readFlag(cell) !== null);

const isUnsigned = (amount: Column | undefined) =>
  amount !== undefined && shareOf(centsIn(amount), (value) => value !== null && value < 0) === 0;

const directionCount = ({ filled }: Column) =>
  new Set(filled.map(directionOfType).filter(Boolean)).size;

/** Cash, a check or a credit card says how money moved, and not which way. */
const listsMeans = ({ header, filled }: Column) =>
  [TILL_HEADER, METHOD_HEADER].some((words) => words.test(header)) ||
  (filled.some((cell) => CASH.test(fold(cell))) && filled.every((cell) => MEANS.test(fold(cell))));

/** A column of words such as Purchase and Refund. One of just Debit and Credit is the best. */
function typeColumnOf(text: Column[]): Column | undefined {
  const tells = (cell: string) =>
    cell.length <= LONGEST_TYPE && (directionOfType(cell) ?? isPaymentType(cell));
  return sortBy(
    text.filter((column) => !listsMeans(column) && shareOf(column.filled, tells) >= 0.7),
    [
      (column) => -directionCount(column),
      ({ filled }) => -shareOf(filled, (cell) => DEBIT_OR_CREDIT.test(cell)),
    ],
  )[0];
}

/** Unsigned amounts beside a balance that rises and falls by them. */
function isSignedByBalance({ amount, balance }: AmountColumns) {
  const sizes = centsIn(amount).map((value) => value ?? 0);
  const balances = centsIn(balance);
  const oneWay = [sizes, sizes.map((size) => -size)].map((amounts) =>
    balanceFit(amounts, balances),
  );
  const eitherWay = balanceFit(sizes, balances, false);
  return isUnsigned(amount) && eitherWay >= GOOD_FIT && Math.max(...oneWay) < eitherWay;
}

/** The columns and signs of a bank's, a card's or a processor's statement. */
export function guessStatement(sheet: Sheet, columns: Column[], home: string) {
  const text = holding(columns, 'text');
  const status = named('status', text) ?? text.find(marksPaid);
  const { amount: billed, currency } = guessBilling(columns, home);
  const account = named('account', holding(columns, 'text', 'numbers'));
  const rest = columns.filter((column) => ![status, currency, account].includes(column));

  const numbers = holding(rest, 'numbers');
  const plain = guessAmounts(rest, home);
  const guessed = { ...plain, ...(plain.amount && grossAndFee(numbers)) };
  const hasHeader = (words: RegExp) => columns.some(({ header }) => words.test(header));
  const takesCards = hasHeader(TILL_HEADER) && !hasHeader(SELLER_HEADER) && !guessed.balance;
  const listsSales = takesCards || (hasHeader(SALES_HEADER) && !hasHeader(SELLER_HEADER));
  const kinds = guessColumnDirections(sheet, rest, guessed, listsSales);
  const { layout, directions: columnDirections } = withSpendingApart(sheet, rest, kinds);
  const amounts = billed && layout.amount ? { ...layout, amount: billed } : layout;
  const unnamed = numbers.filter(
    ({ index }) => !Object.hasOwn(columnDirections, sheet.headers[index] ?? ''),
  );
  const { fee, feeRule = 'before', inDoubt } = guessFee(amounts, unnamed, listsSales);
  const wording = wordingColumns(holding(rest, 'text'));
  const lacksSigns = isUnsigned(amounts.amount) && !amounts.fee;
  const needsWording = lacksSigns && !isSignedByBalance(amounts);
  const type = typeColumnOf(
    holding(rest, 'text').filter(
      (column) => column !== wording.description || (needsWording && directionCount(column) === 2),
    ),
  );
  const category = text.find(({ header }) => /^CATEGOR/.test(header));
  const categories = compact(
    needsWording
      ? type
        ? [type]
        : [category, named('direction', text) ?? text.find(({ header }) => header === 'TIPO')]
      : [],
  )
    .map((column) => guessCategoryDirections(sheet, column, listsSales))
    .find(Boolean);
  const categoryDirections = categories?.directions ?? {};
  const direction = lacksSigns ? (type ?? categories?.column) : undefined;
  const directionQuestions = [
    { topic: 'categories' as const, names: Object.keys(categoryDirections) },
    { topic: 'columns' as const, names: Object.keys(columnDirections) },
  ].filter(({ names }) => names.length > 0);
  const isSignedByName = categories ?? (!amounts.amount && directionQuestions.length > 0);
  const descriptions = (wording.description?.cells ?? []).map(
    (cell, row) => `${cell} ${wording.detail?.cells[row] ?? ''}`,
  );
  const isCard = sheet.declared
    ? sheet.declared.accountKind === 'card'
    : (hasHeader(CARD_HEADER) && !takesCards) ||
      descriptions.some((description) => CARD_BILL_RECEIVED.test(fold(description)));

  const signsFollowBalance = !direction && isSignedByBalance(amounts);
  const { isSignReversed, isSure } =
    sheet.declared || signsFollowBalance || isSignedByName
      ? { isSignReversed: signsFollowBalance && isCard, isSure: true }
      : guessSign({
          ...amounts,
          fee: inDoubt || feeRule === 'on-top' ? undefined : fee,
          direction,
          type,
          category,
          descriptions,
          isCard,
          listsSales,
        });

  const headed = currencyInHeader(amounts.amount?.header);
  const accounts = uniq(account?.filled ?? []);
  const foreign = foreignAmong(headed ? [headed] : (currency?.filled ?? []), home);
  const questions = foreign.map((code): Question => ({ topic: 'currency', currency: code }));
  if (!isSure) questions.push({ topic: 'sign' });
  if (inDoubt) questions.push({ topic: 'fee', column: inDoubt.index });
  if (accounts.length > 1 && accounts.length <= MAX_ACCOUNTS) {
    questions.push({ topic: 'account', choices: accounts });
  }
  return {
    columns: { ...amounts, ...wording, fee, direction, status, currency, account },
    settings: {
      isSignReversed,
      signsFollowBalance,
      categoryDirections,
      columnDirections,
      feeRule,
      isCard,
    },
    questions: [...questions, ...directionQuestions],
  };
}
