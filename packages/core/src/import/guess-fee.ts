import { without, zip } from 'es-toolkit';
import { anyOf } from '../words';
import {
  type AmountColumns,
  balanceFit,
  GOOD_FIT,
  GROSS,
  SELLERS_FEE,
  writtenAmounts,
} from './guess-amounts';
import { totalsAmong } from './guess-total';
import type { Mapping } from './mapping';
import { centsIn, type Column, named, shareOf } from './profile';

const NET = anyOf('NETO?');
const TOTAL = anyOf('TOTAL, PAYOUT, DEPOSIT(?:ED)?, RECEIVED');

/** A processor's report, whose net column shows which of its figures is the gross amount. */
export function grossAndFee(numbers: Column[]): AmountColumns {
  const fee = named('fee', numbers);
  if (!fee) return {};
  const fees = centsIn(fee);
  const hasGross = numbers.some(({ header }) => GROSS.test(header));
  const isDeducted = fees.some((taken) => Number(taken) < 0);
  const nets = numbers.filter(
    ({ header }) =>
      NET.test(header) ||
      (hasGross ? /^(?:AMOUNT|PAYOUT)$/.test(header) : isDeducted && header === 'TOTAL'),
  );
  const differsByFee = (gross: Column, net: Column) =>
    shareOf(
      zip(centsIn(gross), centsIn(net), fees),
      ([before, after, taken]) => Math.abs((before ?? 0) - (after ?? 0)) === Math.abs(taken ?? 0),
    ) >= GOOD_FIT;
  const amount = without(numbers, fee, ...nets).find((gross) =>
    nets.some((net) => differsByFee(gross, net)),
  );
  return amount ? { amount, fee } : {};
}

interface FeeGuess {
  /** The column to book. */
  fee?: Column;
  feeRule?: Mapping['feeRule'];
  /** The column to ask about. */
  inDoubt?: Column;
}

/** How a fee stands to the chosen amount, going by the other figures of the rows that have one. */
export function guessFee(layout: AmountColumns, numbers: Column[], listsSales: boolean): FeeGuess {
  if (layout.fee) return { fee: layout.fee };
  const others = without(numbers, ...Object.values(layout));
  const fee = named(
    'fee',
    others.filter(({ header }) => !SELLERS_FEE.test(header)),
  );
  if (!fee) return {};
  const amounts = writtenAmounts(layout);
  const rows = zip(amounts, centsIn(fee));
  const charged = rows.flatMap(([cents, written], row) =>
    cents && written ? { row, cents, written, taken: Math.abs(written) } : [],
  );
  const mostly = (test: (row: (typeof charged)[number]) => boolean) =>
    shareOf(charged, test) >= GOOD_FIT;
  // A fee as large as the amount is the owner's own.
  if (charged.length > 0 && !mostly(({ cents, taken }) => taken < Math.abs(cents))) return {};
  // A bank may list each fee again, as a line of its own.
  if (mostly(({ taken }) => amounts.includes(-taken))) return {};

  const balances = centsIn(layout.balance);
  const afterFees = rows.map(([cents, written]) => cents - Math.abs(written ?? 0));
  const [fitAsWritten, fitAfterFees] = [
    balanceFit(amounts, balances),
    balanceFit(afterFees, balances),
  ];
  if (fitAfterFees > fitAsWritten && fitAfterFees >= GOOD_FIT) return { fee };
  if (charged.length === 0) return {};

  /** The share of those rows in which one of `columns` is the amount with the fee added or taken. */
  const fitOf = (columns: Column[], sign: 1 | -1) =>
    columns
      .map((column) => centsIn(column))
      .map((shown) =>
        shareOf(charged, ({ row, cents, taken }) => shown[row] === cents + sign * taken),
      )
      .reduce((best, share) => Math.max(best, share), 0);
  const grosses = others.filter(({ header }) => GROSS.test(header));
  if (fitOf(grosses, 1) >= GOOD_FIT) return { fee, feeRule: 'after' };
  const { amount } = layout;
  if (!amount) return {};

  const totals = others.filter(
    ({ header, index }) => header === 'TOTAL' || (TOTAL.test(header) && index > amount.index),
  );
  const [less, more] = [fitOf(totals, -1), fitOf(totals, 1)];
  if (less + more >= GOOD_FIT) return { fee, feeRule: less > 0 ? 'before' : 'on-top' };

  // A sum is net of a fee with a minus. Any other fee in it is part of what was paid.
  const isSumOf = (parts: Column[]) => totalsAmong(parts).includes(amount);
  if (isSumOf(numbers) && !isSumOf(without(numbers, fee)))
    return mostly(({ cents, written }) => cents > 0 && written < 0)
      ? { fee, feeRule: 'after' }
      : {};
  if (fitAsWritten > fitAfterFees) return {};

  const seemsGross = listsSales && ![NET, TOTAL].some((name) => name.test(amount.header));
  return { fee: seemsGross ? fee : undefined, inDoubt: fee };
}
