import { canadianRate, PublishedRate, usRate } from '@mileage/core/tax/rates-table';
import { z } from 'zod';

const US_ENTRY = /^US (\S+) (\S+)$/;
const CANADIAN_ENTRY = /^CA (\S+) (\S+) (\S+)$/;

function readEntry(entry: string) {
  const [, from, cents, centsAfterTier] = US_ENTRY.exec(entry) ?? CANADIAN_ENTRY.exec(entry) ?? [];
  if (!from) return null;
  const rate = centsAfterTier
    ? canadianRate(from, Number(cents), Number(centsAfterTier))
    : usRate(from, Number(cents));
  return PublishedRate.safeParse(rate).data ?? null;
}

/** The rates that the operator adds or corrects, as the setting spells them. */
export const RateUpdates = z.string().transform((text, context) => {
  const entries = text.split(';').map((entry) => entry.trim().replace(/\s+/g, ' '));
  return entries.filter(Boolean).flatMap((entry) => {
    const rate = readEntry(entry);
    if (!rate)
      context.addIssue('must give rates in cents, like US 2026-07-01 76; CA 2026-01-01 73 67');
    return rate ?? [];
  });
});
