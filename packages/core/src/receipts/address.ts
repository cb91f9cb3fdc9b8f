import { REGIONS } from '../regions';
import { fold } from '../words';
import { endsInTrade } from './name-candidate';
import { POSTAL_CODE, STATE_AND_ZIP } from './origin';
import type { Row } from './rows';

const STREET_KINDS = `ST|STREET|AVE?|AVENUE|B[LI]VD|BOULEVARD|RD|ROAD|DR|DRIVE|HWY|HIGHWAY|WAY|LN|LANE|PKWY|PARKWAY|PL|PLACE|CT|PIKE|TPKE|ROUTE|RTE|BROADWAY|EXPRESSWAY|FWY|FREEWAY|TRAIL|CIRCLE|PLAZA|SQUARE`;
const ADDRESS = [
  new RegExp(
    String.raw`(?:^\d+|\b\d+(?!(?:ST|[NR]D|TH) ))[A-Z]* (?:\w+ ){0,5}(?:${STREET_KINDS})\b`,
  ),
  /^\d{3,6} ?[A-Z]+ \w+/,
  /\b\d+ (?:RUE|BOUL|CHEMIN|CH|RANG|MONTEE|SAINTE?|STE)\b|(?:\bSUITE|^UNIT|\bLEVEL|\bP ?O BOX) \d/,
  POSTAL_CODE,
  STATE_AND_ZIP,
];

const REGION_SPELLINGS = new Set(
  Object.entries({ ...REGIONS.US, ...REGIONS.CA }).flatMap(([code, { en }]) => [
    code,
    fold(en).replaceAll(' ', ''),
  ]),
);

/** "Austin, TX", "Laval (Québec)" or "Albany, N.Y. 12207". */
function isTown(text: string): boolean {
  const [, region = ''] = /\p{L} ?[,(]([\p{L}. ]+)[\d\s),-]*$/u.exec(text) ?? [];
  return REGION_SPELLINGS.has(fold(region).replaceAll(' ', ''));
}

export const PHONE = /\(?\d{3}[)\]]?[ .-]{0,2}\d{3}[ .-]\d{4}/;

/** The 5th Street Grill ends in its trade, which no address does. */
export const isAddress = ({ text, words }: Pick<Row, 'text' | 'words'>) =>
  (ADDRESS.some((pattern) => pattern.test(words)) && !endsInTrade(words)) ||
  isTown(text) ||
  PHONE.test(text);
