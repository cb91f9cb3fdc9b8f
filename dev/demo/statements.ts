import { createSuggester, ruleFor } from '@mileage/core/categorize/suggest';
import type { Country } from '@mileage/core/country';
import { addDays } from '@mileage/core/day';
import { derivedId } from '@mileage/core/id';
import { lineDrafter, withSuggestion } from '@mileage/core/import/drafts';
import { guessMapping } from '@mileage/core/import/guess-mapping';
import { fingerprintOf, sheetOf } from '@mileage/core/import/sheet';
import { cents, plainAmount, ZERO } from '@mileage/core/money';
import type { Account } from '@mileage/core/records/account';
import { type Change, create } from '@mileage/core/records/changes';
import type { CategoryKey } from '@mileage/core/tax/categories';
import type { DemoSetting } from './setting';

interface Statement extends Pick<Account, 'name' | 'kind'> {
  lines: [daysAgo: number, description: string, amountCents: number][];
}

interface Banking {
  statements: Statement[];
  rule: { pattern: string; categoryKey: CategoryKey; isBusiness: boolean };
  /** Typed by the owner, and on the card's statement too. */
  typed: { merchant: string; amountCents: number; categoryKey: CategoryKey };
}

const BANKING: Record<Country, Banking> = {
  US: {
    rule: { pattern: 'Hill Country Hauling', categoryKey: 'contract-labor', isBusiness: true },
    typed: {
      merchant: 'Barton Tool Rental',
      amountCents: -12_990,
      categoryKey: 'equipment-rental',
    },
    statements: [
      {
        name: 'Business checking',
        kind: 'bank',
        lines: [
          [9, 'Zelle payment from MARTA OKAFOR for "fence"; Conf# k2m81x', 64_000],
          [7, 'SQUARE INC DES:DEPOSIT ID:T30417', 41_375],
          [6, 'MONTHLY SERVICE FEE', -1500],
          [4, 'CHASE CREDIT CRD AUTOPAY', -86_214],
          [2, 'ACH DEBIT HILL COUNTRY HAULING LLC', -18_000],
        ],
      },
      {
        name: 'Visa 4821',
        kind: 'card',
        lines: [
          [8, 'SHELL OIL 57444 AUSTIN TX', -5834],
          [5, 'SQ *BARTON TOOL RENTAL AUSTIN TX', -12_990],
          [5, 'AUTOMATIC PAYMENT - THANK YOU', 86_214],
          [3, 'TST* PECAN GROVE BBQ - AUSTIN TX', -3162],
        ],
      },
    ],
  },
  CA: {
    rule: { pattern: 'Labo Lumen', categoryKey: 'materials', isBusiness: true },
    typed: {
      merchant: 'Location Ciné-Nord',
      amountCents: -17_246,
      categoryKey: 'equipment-rental',
    },
    statements: [
      {
        name: 'Compte d’entreprise',
        kind: 'bank',
        lines: [
          [9, 'Dépôt direct /Éditions du Héron', 97_729],
          [6, 'Frais d’utilisation', -795],
          [4, 'Paiement facture /VISA Desjardins', -54_310],
        ],
      },
      {
        name: 'Visa 3307',
        kind: 'card',
        lines: [
          [8, 'PETRO-CANADA 10432 LAVAL QC', -6120],
          [7, 'LABO LUMEN MONTRÉAL QC', -8853],
          [5, 'LOCATION CINÉ-NORD MONTRÉAL QC', -17_246],
          [5, 'PAIEMENT REÇU - MERCI', 54_310],
        ],
      },
    ],
  },
};

function imported(
  { lines, ...named }: Statement,
  { trade, businessId, today }: DemoSetting,
): Change[] {
  const { country } = trade.business;
  const account = { ...named, id: derivedId('accounts', businessId, named.name), businessId };
  const importId = derivedId('imports', account.id);
  const rows = lines.map(([daysAgo, description, amount], index) => ({
    line: index + 1,
    date: addDays(today, -daysAgo),
    description,
    amountCents: cents(amount),
    feeCents: ZERO,
    original: null,
  }));
  const sheet = sheetOf(
    rows.map(({ line, date, description, amountCents }) => ({
      line,
      cells: [date, description, plainAmount(amountCents)],
    })),
  );
  const suggest = createSuggester({ rules: [BANKING[country].rule], confirmed: [] });
  return [
    create('accounts', account),
    create('imports', {
      id: importId,
      businessId,
      accountId: account.id,
      fileName: `${account.name}.csv`,
      fingerprint: fingerprintOf(sheet),
      mapping: guessMapping(sheet, { country, today }).mapping,
      rowCount: rows.length,
    }),
    ...rows
      .flatMap(lineDrafter(businessId, account))
      .map((line) => create('transactions', { ...withSuggestion(line, suggest), importId })),
  ];
}

/** Two imported statements that await review, with a transfer and a duplicate among their lines. */
export function demoStatements(setting: DemoSetting): Change[] {
  const { businessId, today, trade } = setting;
  const { statements, rule, typed } = BANKING[trade.business.country];
  return [
    ruleFor(businessId, rule.pattern, rule),
    create('transactions', {
      ...typed,
      businessId,
      date: addDays(today, -6),
      status: 'confirmed',
      source: 'manual',
    }),
    ...statements.flatMap((statement) => imported(statement, setting)),
  ];
}
