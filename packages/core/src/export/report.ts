import { deburr } from 'es-toolkit';
import type { Instant } from '../day';
import type { Language } from '../language';
import type { Business } from '../records/business';

/** Whose year a report covers, and how it was asked for. */
export interface ReportHead {
  business: Business;
  year: number;
  language: Language;
  createdAt: Instant;
}

const MAX_SLUG_LENGTH = 40;

/** A name as part of a file's name: letters and digits only, so that it can never be a path. */
export const slug = (name: string) =>
  [...deburr(name.replace(/['’]/g, '')).replace(/[^\p{L}\p{N}]+/gu, '-')]
    .slice(0, MAX_SLUG_LENGTH)
    .join('')
    .replace(/^-|-$/g, '');

/** `Rivera-Plumbing_2026_Mileage-log.pdf` */
export const reportFileName = ({ business, year }: ReportHead, title: string, extension: string) =>
  `${[slug(business.name), year, slug(title)].filter(Boolean).join('_')}.${extension}`;
