import { anyOf, fold } from '../words';
import type { Row } from './rows';

/** What an amount is, by the words beside it. The first role that fits wins. */
const ROLES = {
  aside:
    anyOf(`SUGGEST\\w*, SUGGERE\\w*, SAVINGS?, SAVED, YOU SAVE, ECONOMI\\w+, POINTS?, PTS, REWARDS?,
    (?:CARD|OPENING|CLOSING|PREVIOUS|REMAINING|ENDING|AVAILABLE|NEW|BEGINNING|ACCOUNT) BAL\\w*,
    PRICE ?(?:PER )?(?:G|GAL\\w*|L|LITRE), PRIX L, TOTAL (?:GALLONS|LITRES), TAXABLE,
    (?:CASH|NON CASH) PRICE, WIN, GAGNE\\w*`),
  change: anyOf('CHANGE, CASH ?BACK, CHNG, CG, MONNAIE, REMIS, RENDU'),
  discount: anyOf('DISCOUNTS?, COUPONS?, PROMO\\w*, RABAIS, REMISE, ESCOMPTE'),
  subtotal:
    anyOf(`SUB ?TOTAL, SUB ?TO?TL?, SOUS ?TOTAL, S TOTAL, NET (?:TOTAL|SALES?), TOTAL PARTIEL,
    (?:ITEMS?|FUEL|FOOD|MERCHANDISE|MDSE|BEVERAGE|LIQUOR|BAR) TOTAL, (?:BEFORE|EXCLUDING|EXCL|PRE|AVANT) TAX\\w*`),
  grandTotal: anyOf(`GRAND TOTAL, TOTAL (?:PAID|PAYE|CHARGED|GENERAL), AMOUNT (?:PAID|CHARGED),
    MONTANT PAYE, TOTAL (?:INCL(?!UDES)\\w*|WITH|W|AFTER|AVEC|APRES) \\w+`),
  gst: anyOf('[GH] ?S ?[TI]\\d*, T ?P ?S\\d*, T ?[VU] ?H'),
  qst: anyOf('Q ?S ?T, T ?[VU] ?[QO]\\d*'),
  allTaxes: anyOf('TOTAL (?:DES |SALES )?TAX(?:ES)?, TAX(?:ES)? TOTAL'),
  tax: anyOf('\\w*TAX(?:ES?|\\d)?, TX\\d?, [PR] ?S ?T, TVP, VAT, TVA'),
  tip: anyOf('TIPS?, GRATUITY, GRAT, POURBOIRE'),
  total: anyOf(`\\w*TOTAL\\w*, TOTA?L?, OTAL, TTL, (?:AMOUNT|AMT|BAL) ?DUE, BALANCE(?:DUE)?, TO PAY,
    PLEASE PAY, A PAYER, SOLDE, MONTANT DU`),
  cash: anyOf('CASH, COMPTANT, ARGENT, ESPECES'),
  paid: anyOf(`VISA, MASTER ?(?:CARD)?, M ?C, AMEX, AMERICAN EXPRESS, DISCOVER, DEBIT, CREDIT, INTERAC,
    CARD, CARTE, PAYMENTS?, PAIEMENTS?, PAID, PAYE, TEND(?:ER|ERED)?, AMOUNT, AMT, MONTANT, PURCHASE,
    ACHAT, SALE, VENTE, USD, CAD, ^CHARGE`),
};

export type Role = keyof typeof ROLES | 'item';

/** The amount that ends a row. */
export interface Figure {
  row: Row;
  role: Role;
  /** Unsigned. */
  cents: number;
  isNegative: boolean;
}

const FEE = anyOf('FEES?, SURCHARGE, SERVICE CHARGE, FRAIS, ADJ\\w*');
const TIP_RATE = /(?<![\d.,])(?:1[05-9]|2\d|30)(?:\.0+)? ?%|% ?\d\d ?=/;
const TIP_GUIDE =
  anyOf(`SUGGESTED, SUGGESTIONS?, SUGGERES?, (?:TIP|GRATUITY) (?:GUIDE|CALC\\w*|OPTIONS),
  (?:ADD A|QUICK|ADDITIONAL) (?:TIP|GUIDE), FOR YOUR CONVENIENCE`);

const AMOUNT = new RegExp(
  String.raw`(?<![\d.,/]|\d:|@ ?\$?)(?<minus>-\s?\$|(?<![-\w])-|\$-|\(\$?)?` +
    String.raw`(?<whole>\d{1,3}(?:,\d{3})+(?=\.)|\d{1,3}(?:[\s.]\d{3})+(?=,)|\d{1,7}|(?<![a-z])(?=\.\d))` +
    String.raw` ?[.,] ?(?<fraction>\d\d)(?!\d|[.,/:-]\d| ?%|/| ?(?:kg|lbs?|gal|km|mi|[ap]m)\b)(?<after>-(?![-\w]))?`,
  'gi',
);

/** Puts right what the model often takes for a digit, and a point that has faded away. */
function mended({ text, words }: Row): string {
  const digits = text
    .replace(/(?<=[\d$][.,]?)[Oo](?=[\d.,]|[Oo]?\b)|\b[Oo](?=[.,]\d\d)/g, '0')
    .replace(/(\$ ?\d+)[ :](\d\d)$/, '$1.$2');
  if (!/TOTAL|AMOUNT/.test(words) || /TIME|DUR/.test(words)) return digits;
  return digits.replace(/(\s\s\d+)[ :-](\d\d)$/, '$1.$2').replace(/\$ ?\d{1,5}$/, '$&.00');
}

const amountsIn = (row: Row) =>
  Array.from(mended(row).matchAll(AMOUNT), ({ groups = {}, index }) => ({
    index,
    cents: Number(`${groups.whole}${groups.fraction}`.replace(/\D/g, '')),
    isNegative: Boolean(groups.minus ?? groups.after),
  }));

export const hasAmount = (row: Row) => amountsIn(row).length > 0;

function roleOf({ words }: Pick<Row, 'words'>): Role {
  const roles = Object.keys(ROLES) as (keyof typeof ROLES)[];
  const role = roles.find((name) => ROLES[name].test(words)) ?? 'item';
  return (role === 'paid' || role === 'cash') && FEE.test(words) ? 'item' : role;
}

const isBare = ({ words }: Row) => !/[A-Z]{2}/.test(words.replace(/CAD|USD/, ''));

/** "18%  2.33  16.51" offers a tip. Nobody has paid it. */
function offersTip(row: Row, above: Row[]): boolean {
  const role = roleOf(row);
  const isTable = amountsIn(row).length > 1;
  if (!TIP_RATE.test(row.text) || role === 'gst' || role === 'tax')
    return role === 'tip' && isTable;
  const sumsTip = ROLES.tip.test(row.words) && ROLES.total.test(row.words);
  return isBare(row) || isTable || sumsTip || above.some(({ words }) => TIP_GUIDE.test(words));
}

/** "Subtotal 21.98  Tax 1.32" is two figures, as each has a label of its own. */
function sideBySide(row: Row): Figure[] | undefined {
  const amounts = amountsIn(row);
  if (amounts.length < 2) return undefined;
  const figures = amounts.map((amount, at) => {
    const label = mended(row).slice(amounts[at - 1]?.index, amount.index);
    return { row, role: roleOf({ words: fold(label) }), ...amount };
  });
  return withRole(figures, 'item', 'aside').length === 0 ? figures : undefined;
}

/** Every row's last amount, from the top down. */
export function toFigures(rows: Row[]): Figure[] {
  return rows.flatMap((row, index): Figure[] => {
    const amount = amountsIn(row).at(-1);
    if (!amount) return [];
    const above = rows.slice(Math.max(0, index - 5), index);
    if (offersTip(row, above)) return [{ row, role: 'aside', ...amount }];
    // Large print and curled paper put an amount on another line than its label.
    const labels = isBare(row)
      ? [rows[index - 1], rows[index + 1]].filter((near): near is Row => !!near && !hasAmount(near))
      : [];
    const role = [...labels, row].map(roleOf).find((found) => found !== 'item') ?? 'item';
    return sideBySide(row) ?? [{ row, role, ...amount }];
  });
}

export const withRole = (figures: Figure[], ...roles: Role[]) =>
  figures.filter(({ role }) => roles.includes(role));
