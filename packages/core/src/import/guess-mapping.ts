import { compact, mapValues } from 'es-toolkit';
import { COUNTRIES } from '../country';
import { dateColumnOf, guessDateOrder, lacksYear, paidColumnBeside } from './guess-dates';
import { guessLog } from './guess-log';
import { guessStatement } from './guess-statement';
import { guessYearEnds } from './guess-year';
import { PAY_HEADER } from './headings';
import type { Mapping, Question, Role, Setting } from './mapping';
import { type DecimalMark, decimalMarkOf } from './number-cell';
import { type Column, holding, profileOf } from './profile';
import { seemsToShareDates, withSharedDates } from './shared-dates';
import { cellAt, type Sheet } from './sheet';

export interface Guess {
  mapping: Mapping;
  questions: Question[];
}

const AMBIGUOUS_NUMBER = /^\D*\d{1,3}[.,]\d{3}\D*$/;

/** Works out how to read a sheet from what it holds. No bank or app is known by name. */
export function guessMapping(sheet: Sheet, setting: Setting): Guess {
  const { currency, unit } = COUNTRIES[setting.country];
  const profile = profileOf(sheet);
  const date = dateColumnOf(profile);
  const dates = guessDateOrder(date, profile, setting);
  const yearEnds =
    date && lacksYear(date)
      ? guessYearEnds(sheet, date.filled, dates.dateOrder, setting.today)
      : null;
  const sharesDates = date ? seemsToShareDates(sheet, date.index) : null;
  const besideDate = (
    date && sharesDates ? profileOf(withSharedDates(sheet, date.index)) : profile
  ).filter(({ index }) => index !== date?.index);

  const shownMark = decimalMarkOf(holding(besideDate, 'numbers').flatMap(({ filled }) => filled));
  const others = besideDate.map((column) => ({ ...column, mark: shownMark ?? column.mark }));
  const log = guessLog(sheet, others);
  // A driver's list of rides serves both as a log and as a statement.
  const listsPay = holding(others, 'numbers').some(({ header }) => PAY_HEADER.test(header));
  const statement = !log?.isSure || listsPay ? guessStatement(sheet, others, currency) : null;
  const mayListBills = !log?.isSure && !statement?.settings.isCard;
  const paid = date && mayListBills ? paidColumnBeside(date, others, dates.dateOrder) : undefined;
  const columns: Partial<Record<Role, Column>> = {
    // By its own date, an unpaid invoice would count as money.
    date: paid && paid.filled.length < paid.cells.length ? paid : date,
    ...statement?.columns,
    ...log?.columns,
  };
  // An entry's id goes by its wording, and a trip's doesn't.
  if (!log?.isSure) columns.detail = statement?.columns.detail ?? columns.detail;

  const figures = [columns.amount, columns.moneyOut, columns.moneyIn, columns.distance];
  const example = shownMark
    ? undefined
    : figures.flatMap((column) => column?.filled ?? []).find((cell) => AMBIGUOUS_NUMBER.test(cell));
  // Three digits after the only mark are likelier thousands of dollars, or thousandths of a mile.
  const likelyMark: DecimalMark = example?.includes(log?.isSure ? ',' : '.') ? ',' : '.';

  return {
    mapping: {
      kind: log?.isLikely ? 'trips' : 'transactions',
      columns: mapValues(columns, (column) => column?.index),
      dateOrder: dates.dateOrder,
      yearEnd: yearEnds?.[0] ?? null,
      sharesDates: sharesDates ?? false,
      decimalMark: shownMark ?? likelyMark,
      isSignReversed: false,
      signsFollowBalance: false,
      categoryDirections: {},
      columnDirections: {},
      splitsPairs: sheet.rows.some((row) =>
        [columns.moneyIn, columns.moneyOut].every((side) => /[1-9]/.test(cellAt(row, side?.index))),
      ),
      feeRule: 'before',
      isCard: false,
      moreDistances: [],
      repeatsColumn: null,
      unit,
      onlyAccount: null,
      rates: {},
      ...statement?.settings,
      ...log?.settings,
    },
    questions: compact<Question | null | undefined | false>([
      log && statement && { topic: log.isSure ? 'kind' : 'figures' },
      date && paid && { topic: 'date-column', columns: [date.index, paid.index] },
      ...dates.questions,
      yearEnds && { topic: 'year', choices: yearEnds },
      sharesDates !== null && { topic: 'shared-dates' },
      example !== undefined && { topic: 'decimal-mark', example },
      ...(statement?.questions ?? []),
      ...(log?.questions ?? []),
    ]),
  };
}
