import { DECIMAL_MARKS, formatPercent } from '../../decimal';
import { formatDistance } from '../../distance';
import type { Language } from '../../language';
import { formatMoney, plainAmount } from '../../money';
import type { BankChange } from '../../records/bank-change';
import { formatRate } from '../../tax/rates';
import type { Treatment } from '../../tax/treatment';
import { formatPeriod } from '../cover';
import { MILEAGE_WORDS } from '../mileage/words';
import { joined } from '../pdf/document';
import type { Entry } from './entry';
import type { MileageClaim } from './treatments';
import { YEAR_WORDS } from './words';
import type { YearRecords } from './year-records';

/** Why the form's figure differs from the books'. */
export function treatmentRemark({ limit, percent }: Treatment, language: Language) {
  if (!limit) return '';
  const reason = YEAR_WORDS[language].limits[limit];
  return limit === 'businessShare'
    ? `${reason} (${formatPercent(percent / 100, language)})`
    : reason;
}

/** A foreign total or, for a payment's entry, whether it is a sale, a refund or a dispute. */
export function entryRemark({ original, paymentId, descriptor }: Entry, language: Language) {
  if (!original) return paymentId && descriptor;
  return YEAR_WORDS[language].original(
    `${plainAmount(original.amountCents, DECIMAL_MARKS[language])} ${original.currency}`,
  );
}

export const bankRemark = ({ isRemoval, amountCents, date }: BankChange, language: Language) =>
  isRemoval
    ? YEAR_WORDS[language].bankRemoved
    : YEAR_WORDS[language].bankChanged(formatMoney(amountCents, language), date);

export function claimRemark({ period }: MileageClaim, { mileage, language }: YearRecords) {
  const words = MILEAGE_WORDS[language];
  const { rate, businessMeters } = period;
  return joined(
    formatPeriod(period, language),
    formatDistance(businessMeters, mileage.unit, language),
    rate ? formatRate(rate.centsPerUnit, mileage.unit, language) : words.rateUnavailable,
    rate?.isOwn && words.ownRate,
  );
}
