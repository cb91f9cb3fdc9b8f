import type { ToolName } from '@mileage/core/advisor/tools/tools';
import { type Day, formatDay, monthPeriod } from '@mileage/core/day';
import { LANGUAGES } from '@mileage/core/language';
import { CATEGORY_KEYS, type CategoryKey, categoryName } from '@mileage/core/tax/categories';
import { anyOf, fold, wordsOf } from '@mileage/core/words';
import { maxBy, range } from 'es-toolkit';

const NICKNAMES: Partial<Record<CategoryKey, string[]>> = {
  'vehicle-fuel': ['fuel', 'gas', 'essence', 'carburant', 'gasolina', 'combustible'],
  meals: ['food', 'restaurants', 'lunch', 'comida'],
  materials: ['materials', 'matériaux', 'materiales'],
  advertising: ['ads', 'marketing'],
  'parking-tolls': ['parking', 'tolls', 'stationnement', 'estacionamiento', 'peajes'],
  'phone-internet': ['phone', 'internet', 'téléphone', 'teléfono'],
  insurance: ['insurance', 'assurance', 'seguro'],
};

/** The first whose words are in the question wins. */
const TOPICS: [ToolName, RegExp][] = [
  ['sales_tax', anyOf('SALES TAX, [GHQ]ST, TPS, TV[HQ], TAXES DE VENTE, SOBRE LAS VENTAS')],
  ['recurring_charges', anyOf('RECURR\\w+, SUBSCRIPTIONS?, ABONNEMENTS?, SUSCRIPCION\\w*')],
  ['unusual_spending', anyOf('UNUSUAL, ODD, STANDS? OUT, INHABITUEL\\w*, INUSUAL\\w*, RAROS?')],
  ['runway', anyOf('RUNWAY, BURN, CASH(?! FLOW), AUTONOMI[EA], ENCAISSE, EFECTIVO')],
  [
    'items_to_review',
    anyOf('REVI[ES]\\w+, PENDING, (?:RE)?CATEGORI[SZ]\\w+, (?:UN)?CLASS?IF\\w+, CLASSER'),
  ],
  [
    'mileage',
    anyOf('MILE(?:S|AGE)?, KILOMET\\w+, KM, DR[IO]V\\w+, TRIPS, TRAJETS, MILLAS?, DISTANC\\w+'),
  ],
  ['compare_periods', anyOf('COMPAR\\w+, VERSUS, VS, THAN, PAR RAPPORT')],
];

const CUSTOMERS = anyOf('CUSTOMERS?, CLIENTE?S?, PAYERS?, SOURCES?, FUENTES');
const MERCHANTS = anyOf(
  'MERCHANTS?, VENDORS?, SUPPLIERS?, FOURNISSEURS?, PROVEEDOR\\w*, COMERCIOS?',
);
const ASKS_FOR_CHANGE =
  anyOf(`MOVE, MARK, RECATEGORI[SZ]\\w+, ^CHANGE[RZ]?, DEPLACE[RZ]?, MARQUE[RZ]?,
  MUEVE, MARCA, CAMBIA`);
const PERSONAL = anyOf('PERSONAL\\w*, PERSONNEL\\w*');

const NAMED_PERIODS: [string, RegExp][] = [
  ['this_month', anyOf('THIS MONTH, CE MOIS, ESTE MES')],
  ['last_month', anyOf('LAST MONTH, MOIS DERNIER, MES PASADO')],
  ['this_year', anyOf('THIS YEAR, CETTE ANNEE, ESTE ANO')],
  ['last_year', anyOf('LAST YEAR, LAN DERNIER, LANNEE DERNIERE, ANO PASADO')],
];

function periodsIn(words: string, today: Day) {
  const years = words.match(/\b20\d\d\b/g) ?? [];
  const months = range(12).flatMap((ago) => {
    const { from } = monthPeriod(today, -ago);
    const names = LANGUAGES.map((language) => wordsOf(formatDay(from, language, 'month'))[0]);
    const named = new RegExp(`\\b(?:${names.join('|')})\\b(?! I\\b)(?: DE)?(?: (20\\d\\d))?`).exec(
      words,
    );
    return named ? (named[1] ?? from.slice(0, 4)) + from.slice(4, 7) : [];
  });
  const count = /\b([1-9]\d?) (?:DERNIERS )?(?:MONTHS|MOIS|MESES)\b/.exec(words)?.[1];
  return [
    ...NAMED_PERIODS.filter(([, pattern]) => pattern.test(words)).map(([name]) => name),
    ...(months.length > 0 ? months : years),
    ...(count ? [`last_${count}_months`] : []),
  ];
}

/** The one named last, as in "move fuel to travel". */
function categoryIn(words: string) {
  const named = CATEGORY_KEYS.flatMap((key) =>
    [...LANGUAGES.map((language) => categoryName(key, language)), ...(NICKNAMES[key] ?? [])]
      .map(fold)
      .map((name) => ({ key, name, at: ` ${words} `.lastIndexOf(` ${name} `) }))
      .filter(({ at }) => at >= 0),
  );
  return maxBy(named, ({ name, at }) => 100 * (at + name.length) + name.length)?.key;
}

/** Capitalized words within the sentence, unless they name a category or a month. */
const merchantIn = (question: string, today: Day) =>
  question
    .match(
      /(?<=[\p{L},] )\p{Lu}[\p{L}’'&-]+(?: \p{Lu}[\p{L}’'&-]+)*|(?<=\b(?:at|chez) )[\p{L}’'&-]+/gu,
    )
    ?.find((name) => !categoryIn(fold(name)) && periodsIn(fold(name), today).length === 0);

export interface Reading {
  tool: ToolName;
  input: object;
  /** What the owner asked to have changed in the latest matching entry. */
  change?: object;
}

/** Picks a tool, and its arguments, from the words of a question. */
export function readQuestion(question: string, today: Day): Reading {
  const words = fold(question);
  const [named, other] = periodsIn(words, today);
  const period = named ?? 'last_12_months';
  const category = categoryIn(words);
  const merchant = merchantIn(question, today);

  if (ASKS_FOR_CHANGE.test(words) && (category || PERSONAL.test(words))) {
    const change = PERSONAL.test(words) ? { is_business: false } : { category, is_business: true };
    return { tool: 'find_transactions', input: { period, merchant }, change };
  }
  const [topic] = TOPICS.find(([, pattern]) => pattern.test(words)) ?? [];
  if (topic === 'compare_periods') {
    const unit = named?.endsWith('year') || named?.length === 4 ? 'year' : 'month';
    const second = other ?? (named && !named.startsWith('this') ? `this_${unit}` : `last_${unit}`);
    return {
      tool: topic,
      input: { period: named ?? 'this_month', earlier_period: second, category },
    };
  }
  if (topic) return { tool: topic, input: { period, month: period, year: period } };
  if (merchant || CUSTOMERS.test(words) || MERCHANTS.test(words)) {
    const side = CUSTOMERS.test(words) ? 'income' : 'expense';
    return { tool: 'merchants', input: { period, side, name: merchant } };
  }
  return { tool: 'totals', input: { period, category } };
}
