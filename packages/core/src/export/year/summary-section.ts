import { sumBy, uniq } from 'es-toolkit';
import { COUNTRIES } from '../../country';
import { formatDecimal } from '../../decimal';
import type { Language } from '../../language';
import { formatMoney, negate } from '../../money';
import { categoryName } from '../../tax/categories';
import type { FormPart } from '../../tax/form';
import { MILEAGE_WORDS } from '../mileage/words';
import {
  figureColumn,
  type Figures,
  joined,
  note,
  type Row,
  type RowGroup,
  type Section,
  table,
} from '../pdf/document';
import { YEAR_WORDS } from './words';
import {
  asOnForm,
  type CategoryGroup,
  type LineGroup,
  type PartGroup,
  type Sums,
  sumsOf,
  type YearRecords,
} from './year-records';

/** The cells of the two amount columns, written as the form writes them. */
export const sumsCells = (sums: Sums, part: FormPart, language: Language) =>
  [sums.amountCents, sums.formCents].map((amount) => formatMoney(asOnForm(amount, part), language));

function headlineFigures({ parts, amountCents, language }: YearRecords): Figures {
  const words = YEAR_WORDS[language];
  const income = sumsOf(parts.filter(({ part }) => part === 'income'));
  const costs = sumsOf(parts.filter(({ part }) => part !== 'income'));
  const figures = [
    { label: words.parts.income, value: formatMoney(income.amountCents, language) },
    { label: words.parts.expenses, value: formatMoney(negate(costs.amountCents), language) },
    { label: words.profit, value: formatMoney(amountCents, language) },
  ];
  return { kind: 'figures', figures };
}

const limitsOf = ({ rows }: CategoryGroup) =>
  uniq(rows.flatMap((row) => row.treatment.limit ?? []));

/** A line, and under it what it is made of, wherever its own name wouldn't tell. */
function lineRows(group: LineGroup, language: Language): Row[] {
  const { line, categories, claims } = group;
  const words = { ...MILEAGE_WORDS[language], ...YEAR_WORDS[language] };
  const cellsOf = (name: string, groups: CategoryGroup[], sums: Sums) => [
    name,
    groups.length > 0
      ? formatDecimal(
          sumBy(groups, ({ rows }) => rows.length),
          language,
        )
      : '',
    ...sumsCells(sums, line.part, language),
  ];

  const items = categories.map((category) => {
    const limits = limitsOf(category).map((limit) => words.limits[limit]);
    return cellsOf(joined(categoryName(category.key, language), ...limits), [category], category);
  });
  if (claims.length > 0) {
    const name = joined(
      words.methods.mileage,
      claims.some(({ period }) => !period.rate) && words.rateUnavailable,
      claims.some(({ period }) => period.rate?.isOwn) && words.ownRate,
    );
    items.unshift(cellsOf(name, [], sumsOf(claims)));
  }

  const isItemized = line.categories.length > 1 || group.amountCents !== group.formCents;
  return [
    { cells: [line.code, ...cellsOf(line.name[language], categories, group)] },
    ...(isItemized ? items.map((cells): Row => ({ cells: ['', ...cells], style: 'part' })) : []),
  ];
}

function partGroup(group: PartGroup, language: Language): RowGroup {
  const words = YEAR_WORDS[language];
  const total = ['', words.total, '', ...sumsCells(group, group.part, language)];
  return {
    title: words.parts[group.part],
    rows: group.lines.flatMap((line) => lineRows(line, language)),
    total: group.lines.length > 1 ? total : undefined,
  };
}

export function summarySection(records: YearRecords): Section {
  const { language, parts } = records;
  const words = YEAR_WORDS[language];
  const columns = [
    { title: words.line, width: 28 },
    { title: COUNTRIES[records.business.country].taxForm },
    { ...figureColumn(words.entries), width: 48 },
    figureColumn(words.inBooks),
    figureColumn(words.forForm),
  ];
  const net = { rows: [], total: ['', words.net, '', ...sumsCells(records, 'income', language)] };
  const byLine =
    parts.length > 0
      ? [
          table(columns, [...parts.map((part) => partGroup(part, language)), net]),
          note(words.columnsNote),
        ]
      : [note(words.noEntries)];
  return { title: words.summary, blocks: [headlineFigures(records), ...byLine] };
}
