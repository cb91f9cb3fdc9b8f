import { compact, sortBy } from 'es-toolkit';
import { anyOf, fold } from '../words';
import { directionOfType, isPaymentType, isVagueType } from './direction';
import { type AmountColumns, balanceFit, GOOD_FIT, hasPlus } from './guess-amounts';
import { guessCategoryDirections } from './guess-categories';
import { TILL_HEADER } from './headings';
import { centsIn, type Column, named, shareOf } from './profile';
import type { Sheet } from './sheet';

const DEBIT_OR_CREDIT = /^(?:d[eé]bit|cr[eé]dit|[dc]r?)$/i;
const METHOD_HEADER = anyOf('METHOD, PAID (?:WITH|BY), MODE DE PAIEMENT, METODO, PAGO, PAGADO CON');
const MEANS = anyOf(`CASH, EFECTIVO, CREDITO?, DEBITO?, CARD, TARJETA, CHECK, CHEQUE, VISA,
  MASTERCARD, AMEX, TRANSFER(?:ENCIA)?`);
const CASH = /^(?:CASH|EFECTIVO)$/;
const LONGEST_TYPE = 24;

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

/** Whether a balance rises and falls by unsigned amounts, and tells more than their types do. */
function isSignedByBalance({ amount, balance }: AmountColumns, type?: Column) {
  const sizes = centsIn(amount).map((cents) => cents ?? 0);
  const balances = centsIn(balance);
  const fitOf = (wayOf: (row: number) => number) =>
    balanceFit(
      sizes.map((size, row) => size * wayOf(row)),
      balances,
    );
  const eitherWay = balanceFit(sizes, balances, false);
  if (!type) return eitherWay >= GOOD_FIT && [1, -1].every((way) => fitOf(() => way) < eitherWay);
  // A card's balance goes against its plain types.
  const plain = type.cells.map((cell) => (isVagueType(cell) ? null : directionOfType(cell)));
  return (
    eitherWay === 1 &&
    plain.includes(null) &&
    fitOf((row) => plain[row] ?? 0) > fitOf((row) => -(plain[row] ?? 0))
  );
}

/** What signs unsigned amounts: a type, the owner's categories or the balance. */
export function guessDirection(
  sheet: Sheet,
  text: Column[],
  { description, ...amounts }: AmountColumns & { description?: Column },
  listsSales: boolean,
) {
  const { amount, fee } = amounts;
  const lacksSigns = !!amount && !fee && !centsIn(amount).some((cents) => Number(cents) < 0);
  const needsWording = lacksSigns && !isSignedByBalance(amounts);
  const type = typeColumnOf(
    text.filter(
      (column) => column !== description || (needsWording && directionCount(column) === 2),
    ),
  );
  const category = text.find(({ header }) => /^CATEGOR/.test(header));
  const headedType = named('direction', text) ?? text.find(({ header }) => header === 'TIPO');
  const categories = compact(type ? [type] : [category, headedType])
    .map((column) => (needsWording ? guessCategoryDirections(sheet, column, listsSales) : null))
    .find(Boolean);
  // A written plus is a sign, unless it only pads a figure beside Debit or Credit.
  const isPlusASign = hasPlus(amount) && !type?.filled.some((cell) => DEBIT_OR_CREDIT.test(cell));
  const direction = lacksSigns
    ? (categories?.column ?? (isPlusASign ? undefined : type))
    : undefined;
  const signsFollowBalance = lacksSigns && !needsWording && isSignedByBalance(amounts, direction);
  return { type, category, direction, categories, signsFollowBalance };
}
