import { anyOf, fold } from '../words';
import type { Role } from './mapping';
import { weekdaysOf } from './weekday';

interface Heading {
  /** Best first. */
  names: RegExp[];
  not?: RegExp;
}

const heading = (names: string[], not?: string): Heading => ({
  names: names.map(anyOf),
  not: not ? anyOf(not) : undefined,
});

const START =
  'START|STARTED|STARTING|BEGIN|BEGINNING|DEPARTURE|DEPART|DEBUT|INITIAL|INICIAL|INICIO|SALIDA|OUT';
const END = 'END|ENDED|ENDING|STOP|FINISH|ARRIVAL|[DL]?ARRIVEE|FIN|FINAL|LLEGADA|IN';
const ODOMETER = 'ODO\\w*|COMPTEUR|MILEAGE|MILES|KMS?|KILOMETRAGE|READING';
const DISTANCE = 'DISTANCE|DISTANCIA|MILES?|MILEAGE|MILLAS|MI|KMS?|KILOMET\\w+';
const BUSINESS = 'BUSINESS|WORK|D?AFFAIRES|NEGOCIOS?|TRABAJO|TRAVAIL|PROFESSIONNELS?';
const ROUTE = 'ROUTE|TRAJET|RUTA';
const TIME = 'TIME|HEURE|HORA|DATE|AT';
const both = (a: string, b: string) => `(?:${a})\\b.*\\b(?:${b}), (?:${b})\\b.*\\b(?:${a})`;

const NOT_DISTANCE = `${START.replace('|OUT', '')}, ${END.replace(/\|IN$/, '')}, ODO\\w*, RATE, TAUX,
  VALUE, VALEUR, PER, AMOUNT, DEDUCTION, UNIT, CUMUL\\w*, YTD, TO DATE, RUNNING,
  PREVIOUS, EARNED, REWARDS?, AIR MILES`;
const NOT_PLACE = `${TIME}, ${ODOMETER}, LAT\\w*, LONG\\w*, LNG`;
const MONEY_OUT = `DEBITS?, WITHDRAWALS?, WITHDRAWN, CHARGES?, SPENT, OUT, OUTFLOW, EXPENSES?,
  PURCHASES, RETRAITS?, DEPENSES?, SORTIES?, CARGOS?, RETIROS?, GASTOS?, EGRESOS?, ^SALIDAS$, DR,
  ^GAST(?:E|ADO)$`;
const MONEY_IN = `CREDITS?, DEPOSITS?, RECEIVED, IN$, INFLOW, INCOME, DEPOTS?, REVENUS?, ENTREES?,
  ABONOS?, INGRESOS?, DEPOSITOS?, ^ENTRADAS$, CR, ^(?:COBRE|GANE)$`;
const SALES = '^(?:SALES|REVENUES?|VENT[AE]S)$';
const LOOSE_AMOUNT = '^(?:COST|COUT|COSTO|PAID|PAYOUT|EARNINGS)$';
const NOT_AMOUNT = `BALANCE, BAL, SOLDE, DATE, NUMBER, NO, ID, CARD, LIMIT, FOREIGN, ORIGINAL, RATE,
  TAX, TIP, (?<!AFTER )FEES?, TYPE, (?:SUB|SOUS|RUNNING) TOTAL`;

/** What banks and mileage apps call each column, in English, French and Spanish. */
const HEADINGS: Record<Role, Heading> = {
  date: heading(
    [
      '(?:TRANS\\w*|PURCHASE|TRIP) (?:DATE|TIME), DATE D\\w* (?:LA )?(?:TRANSACTION|LOPERATION)',
      '^DATE$',
      'START\\w* (?:DATE|TIME)',
      'DATE, FECHA, DATETIME, TIMESTAMP, POSTED, CREATED, STARTED, DAY, JOUR, WHEN',
    ],
    'DUE, END, STATEMENT',
  ),
  description: heading(
    [
      'ORIGINAL (?:DESCRIPTION|STATEMENT), PAYEE, MERCHANT, VENDOR, COUNTERPARTY, MARCHAND, COMMERCANT',
      '^NAME$, ^NAME OF, ^NOM$, ^TO$, ^(?:TARGET|RECIPIENT)(?: NAME)?$, BENEFICIAIRE, FOURNISSEUR',
      '^DESCRIPTION, LIBELLE, DESCRIPCION, CONCEPTO, NARRATIVE, PARTICULARS',
      'DESCRIPTION, DESC, DETAILS?, ^TRANSACTION$',
    ],
    'CATEGORY, CITY, STATE, PROVINCE, COUNTRY, ZIP, POSTAL, ADDRESS, CODE, ID, TYPE',
  ),
  payer: heading(['^(?:FROM|PAYER|SENDER|SOURCE NAME)$']),
  detail: heading(
    ['DESCRIPTION', 'MEMO, NOTES?, COMMENTS?, REMARQUES?', 'DETAILS?, ^TEXT$, ADDITIONAL INFO\\w*'],
    'CATEGORY',
  ),
  amount: heading(
    [
      'GROSS, BRUT',
      'AMOUNT, AMT, MONTANT, IMPORTE, MONTO',
      '^(?:CAD|USD)$',
      'TOTAL, NET, VALUE, SUM',
      LOOSE_AMOUNT,
    ],
    NOT_AMOUNT,
  ),
  moneyOut: heading([MONEY_OUT], `${NOT_AMOUNT}, ${MONEY_IN}`),
  moneyIn: heading([MONEY_IN, SALES], `${NOT_AMOUNT}, ${MONEY_OUT}`),
  direction: heading(['TYPE, INDICATOR, DIRECTION, SENS']),
  balance: heading(['BALANCE, BAL, SOLDE, SALDO, RUNNING TOTAL']),
  fee: heading(
    ['^(?:FEES?|FRAIS)$', 'FEES?, FRAIS, COMM?ISS?ION'],
    'BEFORE, AFTER, AVANT, APRES, NET',
  ),
  status: heading(
    ['IMPACT', 'STATUS, STATUT, ETAT, ESTADO, ^STATE$, PENDING'],
    'ADDRESS, RECEIPT, APPROVAL, REVIEW, PAYOUT, REIMBURS\\w+',
  ),
  currency: heading(
    ['CURRENCY, DEVISE, MONEDA, CCY'],
    'FOREIGN, ORIGINAL, ORIG, ORIGINE, DORIGINE, LOCAL',
  ),
  account: heading(
    ['ACCOUNT (?:NUMBER|NAME|NO), NUMERO D[EU] COMPTE', '^(?:ACCOUNT|COMPTE)$'],
    'PAYEE',
  ),

  distance: heading(
    [both(BUSINESS, DISTANCE), 'DISTANCE', DISTANCE],
    `${NOT_DISTANCE}, PERSON\\w+`,
  ),
  personalDistance: heading([both('PERSON\\w+', DISTANCE)], NOT_DISTANCE),
  startOdometer: heading([both(START, ODOMETER), '^(?:START|BEGIN|DEPART|DEBUT)(?:N?ING)?$']),
  endOdometer: heading(
    [both(END, ODOMETER), '^(?:END|ENDING|STOP|FINISH|ARRIVEE|FIN)$'],
    'DISTANCE',
  ),
  from: heading([`FROM, ORIGIN\\w*, ORIGEN, ^DE$, DESDE, PICK ?UP, ${START}`], NOT_PLACE),
  to: heading(
    [
      `TO, DESTINATION, DESTINO, ^A$, VERS, HASTA, DROP ?OFF, ${END}`,
      `LOCATION, ADDRESS, ADRESSE, WHERE, PLACE, LIEU, LUGAR, ${ROUTE}`,
    ],
    NOT_PLACE,
  ),
  class: heading(['CATEGORY, CATEGORIE, CLASS\\w*, TYPE']),
  purpose: heading(['PURPOSE, REASON, MOTIF, BUT, OBJET, RAISON, MOTIVO, PROPOSITO, WHY']),
  startTime: heading([both(START, 'TIME|HEURE|HORA'), '^(?:TIME|HEURE|HORA|START|STARTED)$']),
  endTime: heading([both(END, TIME), '^(?:END|ENDED|STOP)']),
  vehicle: heading(['VEHICLE, VEHICULE, VEHICULO, CAR'], 'TYPE'),
  parking: heading(['PARKING, STATIONNEMENT']),
  tolls: heading(['TOLLS?, PEAGES?']),
};

/** `postedDate` and `POSTED_DATE*` both read `POSTED DATE`. */
export const foldHeader = (header: string) => fold(header.replace(/([a-z])([A-Z])/g, '$1 $2'));

/** How well a folded header names a role: 0 is best, and -1 is not at all. */
export function rankAs(role: Role, header: string) {
  const { names, not } = HEADINGS[role];
  return not?.test(header) ? -1 : names.findIndex((name) => name.test(header));
}

const LONGEST_HEADING = 60;

export function isHeading(cell: string) {
  if (cell.length > LONGEST_HEADING) return false;
  const header = foldHeader(cell);
  if (weekdaysOf([header])[0] && !header.includes(' ')) return true;
  return Object.values(HEADINGS).some(({ names }) => names.some((name) => name.test(header)));
}

const TITLE_IN = anyOf(`${MONEY_IN}, ${SALES}, ADDITIONS, EARNED`);
const TITLE_OUT = anyOf(`${MONEY_OUT}, SUBTRACTIONS, CHECKS PAID, FEES`);

/** Which way the money went in a section such as `Deposits and additions`. Empty if it doesn't say. */
export function signOfTitle(title: string) {
  const words = fold(title).replace(/CREDIT (?:CARD|UNION)/g, '');
  const [isIn, isOut] = [TITLE_IN.test(words), TITLE_OUT.test(words)];
  return isIn === isOut ? '' : isIn ? '+' : '-';
}

/** `Amount (CAD)` is in that currency, whatever another column says the purchase was made in. */
export const currencyInHeader = (header = '') => /\b(?:USD|CAD)\b/.exec(foldHeader(header))?.[0];

export const LOOSE_AMOUNT_HEADER = anyOf(LOOSE_AMOUNT);
export const QUANTITY_HEADER = anyOf(
  'GAL(?:LONS?)?, LIT(?:RE|ER)S?, HOURS?, HRS, HEURES, HORAS, QTY, QUANTIT[EY]',
);
export const ODOMETER_HEADER = anyOf(ODOMETER);
export const ROUTE_HEADER = anyOf(ROUTE);
export const ONE_WAY_HEADER = anyOf('ONE WAY, EACH WAY, ALLER(?! RETOUR)');
export const ROUND_TRIP_HEADER = anyOf('ROUND ?TRIP, RETURN, ALLER RETOUR, IDA Y VUELTA');
export const TRIP_COUNT_HEADER = anyOf('TRIPS, TIMES, VISITS, TRAJETS, FOIS, VIAJES, VECES');
export const BUSINESS_HEADER = new RegExp(BUSINESS);
export const CLAIMED_HEADER = anyOf('NET, REIMBURS\\w+, DEDUCTIBLE, BILLABLE, CLAIM\\w*');
export const PAID_MARK_HEADER = /^(?:PAID|PAYE|PAGAD[OA])(?: Y N)?$/;
export const PAID_DATE_HEADER = anyOf('PAID(?! OUT), PAYE, PAGAD[OA], PAYMENT, PAIEMENT, PAGO');
export const SELLER_HEADER = anyOf(
  'MERCHANT, PAYEE, VENDOR, SELLER, SUPPLIER, MARCHAND, FOURNISSEUR',
);
/** Only the side that takes cards speaks of these. */
export const TILL_HEADER = anyOf('BATCH, TENDER, CARD BRAND');
export const SALES_HEADER = anyOf(
  'CUSTOMER(?! REF), CLIENTE?, BUYER, GUEST, ^(?:STUDENT|ELEVE|ALUMN[OA])(?: NAME)?$, EARNINGS, FARE, TIPS?',
);
export const TAX_HEADER = anyOf('TAX, TAXES?, [GHQP]ST, TPS, TV[QH]');
export const TIPS_HEADER =
  /^(?:\w+ )?(?:TIPS?|GRATUIT(?:Y|IES)|POURBOIRES?|PROPINAS?)(?: AMOUNT)?$/;
export const PAY_HEADER = anyOf('EARNINGS, FARES?, INCOME, PAYOUT, PAY, REVENUS?, GAINS');
export const PAYMENTS_HEADER = /^(?:PAYMENT|PAIEMENT)S?\b/;
