import { type Posting, postingsOf } from '../../books/ledger';
import type { Id } from '../../id';
import { cents, type Cents, negate, percentOf, sumAmounts, sumCents, ZERO } from '../../money';
import type { BankChange } from '../../records/bank-change';
import { CATEGORY_KEYS, type CategoryKey, categoryKind } from '../../tax/categories';
import { FORM_PARTS, type FormLine, type FormPart } from '../../tax/form';
import { formLines } from '../../tax/form-lines';
import type { Treatment } from '../../tax/treatment';
import type { MileageSummary } from '../../trips/mileage-year';
import { inBatches, type Progress } from '../../progress';
import type { ReportHead } from '../report';
import type { Entry, ReceiptFormats } from './entry';
import { type MileageClaim, mileageClaims, treatmentsFor } from './treatments';

/** A confirmed entry that its bank has since changed, with no answer from the owner yet. */
interface ChangedEntry {
  entry: Entry;
  change: BankChange;
}

export interface YearBooks extends ReportHead {
  /** Every entry of the year, pending ones too, oldest first. */
  entries: readonly Entry[];
  changedByBank: readonly ChangedEntry[];
  mileage: MileageSummary;
  accountNames: ReadonlyMap<Id, string>;
  receiptFormats: ReceiptFormats;
}

/** Both are signed, money in positive. */
export interface Sums {
  /** The business's share, as the books and the Dashboard have it. */
  amountCents: Cents;
  /** What goes on the form, once limits and the vehicle's method are applied. */
  formCents: Cents;
}

export interface PostedRow extends Posting, Sums {
  entry: Entry;
  treatment: Treatment;
}

export interface CategoryGroup extends Sums {
  key: CategoryKey;
  rows: PostedRow[];
}

export interface LineGroup extends Sums {
  line: FormLine;
  categories: CategoryGroup[];
  claims: MileageClaim[];
}

export interface PartGroup extends Sums {
  part: FormPart;
  lines: LineGroup[];
}

/** The year as both its CSV and its PDF show it. Every total is the sum of the rows beneath it. */
export interface YearRecords extends YearBooks, Sums {
  parts: PartGroup[];
  outsideProfit: CategoryGroup[];
  pending: Entry[];
}

const ENTRIES_PER_BATCH = 1000;

export const sumsOf = (items: readonly Sums[]): Sums => ({
  amountCents: sumAmounts(items),
  formCents: sumCents(items.map((item) => item.formCents)),
});

/**
 * Takes a percentage of each amount so that the results add up to that percentage of their total.
 * Rounding each by itself would let a thousand halved meals drift by dollars.
 */
function runningPercentages() {
  const totals = new Map<string, Cents>();
  return ({ categoryKey, amountCents }: Posting, percent: number) => {
    if (percent === 100) return amountCents;
    const before = totals.get(categoryKey + percent) ?? ZERO;
    const after = cents(before + amountCents);
    totals.set(categoryKey + percent, after);
    return cents(percentOf(after, percent) - percentOf(before, percent));
  };
}

async function postByCategory({ business, mileage, entries }: YearBooks, progress: Progress) {
  const rows = new Map(CATEGORY_KEYS.map((key): [CategoryKey, PostedRow[]] => [key, []]));
  const treatmentOf = treatmentsFor(business.country, mileage);
  const takePercent = runningPercentages();
  await inBatches(entries, ENTRIES_PER_BATCH, progress, (batch) => {
    for (const entry of batch) {
      for (const posting of postingsOf(entry, business)) {
        const { categoryKey, amountCents, recoverableTaxCents } = posting;
        const treatment = treatmentOf(entry, categoryKey);
        const formCents = takePercent(posting, treatment.percent);
        rows
          .get(categoryKey)
          ?.push({ entry, categoryKey, amountCents, recoverableTaxCents, formCents, treatment });
      }
    }
  });
  return rows;
}

export async function yearRecords(books: YearBooks, progress: Progress): Promise<YearRecords> {
  const posted = await postByCategory(books, progress);
  const groupsOf = (keys: CategoryKey[]) =>
    keys.flatMap((key): CategoryGroup[] => {
      const rows = posted.get(key) ?? [];
      return rows.length > 0 ? [{ key, rows, ...sumsOf(rows) }] : [];
    });

  const usedLines = formLines(books.business.country, books.year).flatMap((line): LineGroup[] => {
    const categories = groupsOf(line.categories);
    // The mileage rate is claimed where the fuel that it replaces would have been.
    const claims = line.categories.includes('vehicle-fuel') ? mileageClaims(books.mileage) : [];
    const items = [...categories, ...claims];
    return items.length > 0 ? [{ line, categories, claims, ...sumsOf(items) }] : [];
  });
  const parts = FORM_PARTS.flatMap((part): PartGroup[] => {
    const lines = usedLines.filter(({ line }) => line.part === part);
    return lines.length > 0 ? [{ part, lines, ...sumsOf(lines) }] : [];
  });

  return {
    ...books,
    ...sumsOf(parts),
    parts,
    outsideProfit: groupsOf(CATEGORY_KEYS.filter((key) => categoryKind(key) === 'outside')),
    pending: books.entries.filter((entry) => entry.status === 'pending'),
  };
}

export const linesOf = (records: YearRecords) => records.parts.flatMap((part) => part.lines);

/** Every row that is in the books, within profit or outside it. */
export const postedRowsOf = (records: YearRecords) =>
  [...linesOf(records).flatMap((line) => line.categories), ...records.outsideProfit].flatMap(
    (category) => category.rows,
  );

/** A form writes costs without their minus. */
export const asOnForm = (amount: Cents, part: FormPart) =>
  part === 'income' ? amount : negate(amount);
