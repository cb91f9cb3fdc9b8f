import { categoryOfMerchant, knownMerchantIn } from '../categorize/built-in';
import { tradeIn } from '../categorize/knowledge';
import { type CategoryKey, categoryKind } from '../tax/categories';
import { anyOf, listed } from '../words';
import { isAddress } from './address';
import { letterhead } from './letterhead';
import type { Found } from './reading';
import type { Row } from './rows';
import { Tally } from './tally';

const [HINT, TRADE, SIGN, CHAIN] = [1, 2.5, 3, 4.5];
/** A grocer's list is full of food, so hints alone never outweigh a chain's name. */
const MAX_HINTS = 3;
/** A grocer's fuel points are no fuel, and lunch at the airport is no flight. */
const MISLEADING = anyOf('POINTS, REWARDS?, PERKS, EARNED, AIRPORT, AEROPORT');

const telling = (rows: Row[]) =>
  rows.map(({ words }) => words).filter((line) => !MISLEADING.test(line));

const clues = (list: string) => listed(list).map(anyOf);

/** What a receipt's own content tells: signs that hardly any other trade prints, and mere hints. */
const CONTENT: { key: CategoryKey; signs: RegExp[]; hints: RegExp[] }[] = [
  {
    key: 'vehicle-fuel',
    signs:
      clues(`\\w*PUMP (?:NO )?\\d\\d?(?! \\d\\d\\b), POMPE (?:NO )?\\d\\d?(?! \\d\\d\\b), UNLEAD(?:ED)?|UNLD?, GALLONS,
      PRICE ?(?:PER )?(?:G|GAL|L|LITRE)|PRIX L|PPG, FUEL (?:TOTAL|SALES?), \\d+ \\d{3} ?(?:G|GAL|L),
      SANS PLOMB, E ?85, PRE ?PAY (?:CA|CR|FUEL|GAS)|(?:FUEL|GAS) PRE ?PAY`),
    hints: clues(
      'PUMP|POMPE, FUEL|CARBURANT, DIESEL, GASOLINE|ESSENCE, LITRES?, ORDINAIRE, OCTANE',
    ),
  },
  {
    key: 'parking-tolls',
    signs:
      clues(`PARKING (?:FEE|RECEIPT|TICKET|TIME|SESSION|RATE), (?:ON|SUR LE) (?:DASH\\w*|TABLEAU),
      (?:EXIT|ENTRY) (?:TIME|DATE)|TIME PARKED, TOLL (?:PAID|PLAZA|AMOUNT)`),
    hints:
      clues(`PARKING|STATIONNEMENT, EXIT(?:ED)?|SORTIE, SPACE|STALL, LICENSE PLATE|PLAQUE, METER,
      DURATION|DUREE, AXLES?`),
  },
  {
    key: 'travel',
    signs:
      clues(`ROOM (?:CHARGE|RATE|TAX), FOLIO, (?:OCCUPANCY|LODGING|ACCOMMODATION) TAX, HEBERGEMENT,
      \\d+ (?:NIGHTS?|NUITS?|NUITEES?), FARES?, (?:CAB|TAXI|DRIVER) (?:ID|NO|\\d+)|MEDALLION,
      BOARDING|EMBARQUEMENT, ONE WAY|ROUND TRIP|ALLER (?:SIMPLE|RETOUR), BAGGAGE, FOR TRAVEL`),
    hints:
      clues(`ARRIVAL|ARRIVEE, DEPARTURE|DEPART, PASSENGER|PASSAGER, TRIP, FLIGHT, DISTANCE, ZONES?,
      CHAMBRE, TAXI|CAB, TRANSIT, DROP ?OFF`),
  },
  {
    key: 'meals',
    signs:
      clues(`SERVER|SERVEU(?:R|SE)|WAITER|WAITRESS|BARTENDER|SVR, (?:TABLE|TB[L1]) (?:NO )?[A-Z]?\\d+,
      (?:GUESTS?|COVERS|COUVERTS|PARTY) (?:COUNT |OF )?\\d+, (?:DINE|EAT) ?IN|FOR HERE|SUR PLACE,
      TAKE ?OUT|CARRY ?OUT|TO ?GO|EMPORTER|DRIVE ?THRU|AU VOLANT, GRATUITY|(?:TIP|POURBOIRE) \\d+|SUGGESTED TIPS?|TIP GUIDE, DINING`),
    hints: clues(`CHECK \\d+|CHK|ADDITION, TABLE, LUNCH|DINNER|BREAKFAST|BRUNCH|DEJEUNER,
      COMBO|TRIO|MEAL|ENTREE, FRIES|FRITES?, SALADE?|SOUPE?, LATTE|CAPPUCCINO|MOCHA|AMERICANO,
      BEER|BIERE|DRAFT|WINE|MARGARITA, SODA|COKE|PEPSI|DRINKS?|LEMONADE, RICE|BOWL|WRAP|PASTA,
      BEEF|PORK|STEAK|SHRIMP|BACON|POULET, MUFFIN|CROISSANT|CAKE|DESSERTS?, FOOD, BEVERAGES?|BREUVAGES?, ICED|SMOOTHIE|SHAKE,
      GRILLED|FRIED|SPICY|CRISPY, OMELETT?E?|PANCAKES?|WAFFLES?|CREPES?, NACHOS|QUESADILLA|ENCHILADAS?|GUACAMOLE,
      CURRY|TERIYAKI|TEMPURA|DUMPLINGS?|GYROS?, CHEESEBURGER|HAMBURGER|HOT DOG|PANINI, SIDE|PLATE|PLATTER|ASSIETTE`),
  },
];

/** The merchant's usual category, unless what was bought says otherwise, as fuel at a grocer's does. */
export function findCategory(rows: Row[], merchant: string | null): Found<CategoryKey> | null {
  const tally = new Tally<CategoryKey>();
  const usual = merchant && categoryOfMerchant(merchant);
  if (usual) {
    tally.add(usual, knownMerchantIn(merchant) ? CHAIN : TRADE);
  } else {
    // A line under the name may tell the trade: "Mexican Cuisine".
    const end = rows.findIndex(isAddress);
    const head = telling(letterhead(rows).slice(0, Math.max(end, 0)));
    const trade = tradeIn(head.join(' ').split(' '));
    if (trade) tally.add(trade.categoryKey, 2 * HINT);
  }

  const lines = telling(rows);
  const text = lines.join('\n');
  const trades = new Set(lines.map((words) => tradeIn(words.split(' '))));
  for (const { key, signs, hints } of CONTENT) {
    const count = (patterns: RegExp[]) => patterns.filter((pattern) => pattern.test(text)).length;
    const tradeWords = [...trades].filter((trade) => trade?.categoryKey === key).length;
    tally.add(key, SIGN * count(signs) + HINT * Math.min(MAX_HINTS, count(hints) + tradeWords));
  }
  // A receipt is for a purchase, whatever "GST" or "ATM" would mean on a statement.
  const [best, second] = tally.ranked().filter(({ value }) => categoryKind(value) === 'expense');
  if (!best || best.weight < 2 * HINT) return null;
  return { value: best.value, isSure: best.weight - (second?.weight ?? 0) >= TRADE };
}
