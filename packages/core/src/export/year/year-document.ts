import { COUNTRIES } from '../../country';
import type { Match } from '../../matching/match';
import { coverOf } from '../cover';
import { vehiclesSections } from '../mileage/vehicles-section';
import type { Document } from '../pdf/document';
import { detailSections, outsideSections } from './entry-sections';
import { receiptSections } from './receipts-section';
import { reconciliationSections } from './reconciliations';
import { reviewSection } from './review-section';
import { summarySection } from './summary-section';
import { YEAR_WORDS } from './words';
import type { YearRecords } from './year-records';

export function yearDocument(records: YearRecords, duplicates: readonly Match[]): Document {
  const words = YEAR_WORDS[records.language];
  const { taxForm, currency } = COUNTRIES[records.business.country];
  return {
    ...coverOf(records, words.title, words.terms(taxForm, currency)),
    rowCount: records.entries.length,
    sections: [
      summarySection(records),
      ...vehiclesSections(records.mileage, records.language),
      ...reconciliationSections(records),
      ...detailSections(records),
      ...outsideSections(records),
      ...receiptSections(records),
      reviewSection(records, duplicates),
    ],
  };
}
