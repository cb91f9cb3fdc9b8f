import { compact, intersection, uniq, without } from 'es-toolkit';
import { anyOf, fold } from '../words';
import { CARD_BILL_RECEIVED } from './direction';
import { doubtAmount } from './doubt-amount';
import { readFlag } from './flag-cell';
import { unheadedAccountAmong } from './guess-account';
import { guessAmounts } from './guess-amounts';
import { foreignAmong, guessBilling } from './guess-currency';
import { guessDirection } from './guess-direction';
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
import { type Column, holding, named, wordiestOf } from './profile';
import type { Sheet } from './sheet';

const CARD_HEADER = anyOf(
  '^CARD(?: NO| NUMBER| MEMBER)?$, CARDHOLDER, CARDMEMBER, NAME ON CARD, CARTE',
);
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

/** The columns and signs of a bank's, a card's or a processor's statement. */
export function guessStatement(sheet: Sheet, columns: Column[], home: string) {
  const text = holding(columns, 'text');
  const status = named('status', text) ?? text.find(marksPaid);
  const { amount: billed, currency } = guessBilling(columns, home);
  const account = named('account', holding(columns, 'text', 'numbers'));
  const rest = columns.filter((column) => ![status, currency, account].includes(column));

  const numbers = holding(rest, 'numbers');
  const plain = guessAmounts(rest, home);
  const byName = { ...plain, ...(plain.amount && grossAndFee(numbers)) };
  const choices = byName.amount ? doubtAmount(byName.amount, numbers) : [];
  const guessed = { ...byName, amount: choices[0] ?? byName.amount };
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
  const { categories, signsFollowBalance, ...signers } = guessDirection(
    sheet,
    holding(rest, 'text'),
    { ...amounts, ...wording },
    listsSales,
  );
  const { direction } = signers;
  const categoryDirections = categories?.directions ?? {};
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

  const isSignedByBalance = signsFollowBalance && !direction;
  const { isSignReversed, isSure } =
    sheet.declared || isSignedByBalance || isSignedByName
      ? { isSignReversed: isSignedByBalance && isCard, isSure: true }
      : guessSign({
          ...amounts,
          fee: inDoubt || feeRule === 'on-top' ? undefined : fee,
          ...signers,
          payer: wording.payer,
          descriptions,
          isCard,
          listsSales,
        });

  const headed = currencyInHeader(amounts.amount?.header);
  const used = { ...amounts, ...wording, fee, direction, status, currency, account };
  used.account ??= unheadedAccountAmong(rest.filter((one) => !Object.values(used).includes(one)));
  const accounts = uniq(used.account?.filled ?? []);
  const foreign = foreignAmong(headed ? [headed] : (currency?.filled ?? []), home);
  const questions = foreign.map((code): Question => ({ topic: 'currency', currency: code }));
  const open = intersection(choices, without(unnamed, ...compact([fee, inDoubt])));
  if (open.length > 1 && amounts.amount === open[0])
    questions.push({ topic: 'amount-column', columns: open.map(({ index }) => index) });
  if (!isSure) questions.push({ topic: 'sign' });
  if (inDoubt) questions.push({ topic: 'fee', column: inDoubt.index });
  if (accounts.length > 1 && accounts.length <= MAX_ACCOUNTS) {
    questions.push({ topic: 'account', choices: accounts });
  }
  return {
    columns: used,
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
