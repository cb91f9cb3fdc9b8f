import { COUNTRIES } from '../../country';
import { coverOf } from '../cover';
import { vehiclesSections } from '../mileage/vehicles-section';
import type { Document } from '../pdf/document';
import { detailSections, outsideSections, reviewSection } from './entry-sections';
import { summarySection } from './summary-section';
import { YEAR_WORDS } from './words';
import type { YearRecords } from './year-records';

export function yearDocument(records: YearRecords): Document {
  const words = YEAR_WORDS[records.language];
  const { taxForm, currency } = COUNTRIES[records.business.country];
  return {
    ...coverOf(records, words.title, words.terms(taxForm, currency)),
    rowCount: records.entries.length,
    sections: [
      summarySection(records),
      ...vehiclesSections(records.mileage, records.language),
      ...detailSections(records),
      ...outsideSections(records),
      reviewSection(records),
    ],
  };
}
