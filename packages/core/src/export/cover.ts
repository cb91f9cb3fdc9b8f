import { dayAt, formatDay, formatMinute, minuteAt, type Period, yearPeriod } from '../day';
import type { Language } from '../language';
import { type Document, joined } from './pdf/document';
import type { ReportHead } from './report';
import { REPORT_WORDS } from './words';

export const formatPeriod = ({ from, to }: Period, language: Language) =>
  REPORT_WORDS[language].period(formatDay(from, language, 'short'), formatDay(to, language));

/** What opens a report's PDF and runs along its pages. `terms` says how to read its figures. */
export function coverOf(
  { business, year, language, createdAt }: ReportHead,
  title: string,
  terms: string,
): Omit<Document, 'sections' | 'rowCount'> {
  const words = REPORT_WORDS[language];
  const { address, region, timeZone } = business;
  const exported = words.exported(
    formatDay(dayAt(createdAt, timeZone), language),
    formatMinute(minuteAt(createdAt, timeZone), language),
  );
  const place = address
    ? [address.street, address.city, `${region ?? ''} ${address.postalCode}`.trim()]
    : [];
  return {
    title: `${title} ${year}`,
    author: business.name,
    facts: [place.join(', '), joined(formatPeriod(yearPeriod(year), language), terms), exported],
    footer: words.noTax,
    pageLabel: words.page,
    language,
    createdAt,
  };
}
