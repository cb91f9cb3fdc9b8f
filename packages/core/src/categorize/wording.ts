import { anyOf, fold, listed } from '../words';

// Every function here takes folded text.

const PAYMENT = anyOf(
  'E?PAYMENTS?, E?PAY, PMT, PYMT, PYT, AUTOPAY, CRCARDPMT, PAIEMENT, TFR, TRANSFER, VIREMENT',
);
const THANKS = anyOf('THANK YOU, THANK, MERCI');
/** A card that was paid off, or paid with. */
const CARD =
  anyOf(`CREDIT CARD, CARD ENDING, AMEX, VISA, AMERICAN EXPRESS, MASTERCARD, M C, DISCOVER,
  MC(?= (?:PAYMENT|PMT|BPY)), CARTE DE CREDIT`);
const ISSUER =
  anyOf(`CRD, CRCARDPMT, CARDMEMBER, CARD SERVICES, CAPITAL ONE, CHASE CARD, CITI, CITICARD,
  BARCLAYCARD, APPLECARD, SYNCHRONY, SYNCB, COMENITY, STORE ?CA?RD, CARD SRVC, MBNA`);
const NOT_A_CARD_BILL =
  anyOf(`VISA DEBIT, VISA DIRECT, DEBIT VISA, DEBIT CARD, DEBIT MASTERCARD, DBT,
  CHECKCARD, PURCHASE, POS, ACHAT, FEE, FRAIS, INTEREST, LOAN, AUTO FINANCE, CARPAY,
  (?:APPLE|GOOGLE|SAMSUNG) PAY, ZELLE, VENMO, E TRANSFER, AUTHORIZED ON, SETTLEMENT, MERCHANT, INV(?:OICE)?`);

export const isCardPayment = (text: string) =>
  PAYMENT.test(text) &&
  [THANKS, CARD, ISSUER].some((words) => words.test(text)) &&
  !NOT_A_CARD_BILL.test(text);

export const namesIssuer = (text: string) => ISSUER.test(text);

const CHANNEL =
  anyOf(`ONLINE, INTERNET, WEB, MOBILE, (?:TELE)?PHONE, ELECTRONIC, BILL, AUTO(?:MATIC)?$,
  RECURRING, PRE ?AUTH\\w*, ACH, DEBIT, WITHDRAWAL, EXTERNAL`);

/** Whoever is named ahead of a payment and its card, and which of those two comes first. */
export function payeeIn(text: string) {
  const [payment = '', card = ''] = [PAYMENT, CARD].map((words) => text.split(words)[0]);
  const isCardFirst = card.length < payment.length;
  const lead = (isCardFirst ? card : payment).trim();
  return { payee: fold(lead.split(CHANNEL).join(' ')), isCardFirst };
}

const ACCOUNT_PAYMENT = anyOf('(?:ONLINE|AUTO) (?:PMT|PYMT)');
export const isAccountPayment = (text: string) => ACCOUNT_PAYMENT.test(text);

export const mentionsPayment = (text: string) => PAYMENT.test(text);

const TRANSFER = anyOf('TRANSFER, TRANSFERT, XFER, TRNSFR, TFR, TF, VIREMENT');
const OWN_ACCOUNT =
  anyOf(`SAVINGS?, SAV, CHECKING, CHEQUING, CHK, CHQ, SHARE, MONEY MARKET, ACCOUNTS?(?! PAYABLE),
  ACCT, INTERNAL, (?:ONLINE|MOBILE) BANKING, INTERNET TRANSFER, TO BANK, TFR (?:TO|FR), EPARGNE, COMPTES?,
  FOLIOS?, EOP`);
const NOT_BETWEEN_OWN = anyOf(
  'E TRANSFER, E TFR, INTERAC, ZELLE, WIRE, FEE, FRAIS, TRANSFER STATION',
);
const BARE_TRANSFER =
  /^(?:(?:ONLINE|FUNDS|BANK) )?(?:TRANSFER|VIREMENT)(?: TO| FROM| IN| OUT)?[ X\d]*$/;
const PROCESSOR_MOVE = anyOf(
  '(?:GENERAL|USER INITIATED) WITHDRAWAL, WITHDRAW(?:AL)? TO BANK, BANK DEPOSIT TO',
);

/** "Transfer from Elm Studio" is a customer paying, so an account must be named, or nobody. */
export const isOwnTransfer = (text: string) =>
  BARE_TRANSFER.test(text) ||
  PROCESSOR_MOVE.test(text) ||
  (TRANSFER.test(text) && OWN_ACCOUNT.test(text) && !NOT_BETWEEN_OWN.test(text));

/** Enough to pair it with an opposite amount in another of the owner's accounts. */
export const mayBeTransfer = (text: string) =>
  TRANSFER.test(text) || PROCESSOR_MOVE.test(text) || isCardPayment(text) || /\bPAYOUT/.test(text);

const REFUND = anyOf(
  'REFUND, RETURN, REVERSAL, CREDIT VOUCHER, CHECKCARD, REMBOURSEMENT, RETOUR, ANNULATION',
);
export const isRefund = (text: string) => REFUND.test(text);

const DIRECT_DEPOSIT = anyOf(
  'DIRECT DEP, DIRECT DEPOSIT, ACH, PPD, CCD, EDI, MSP, DES .* ID, ORIG CO',
);
export const isDirectDeposit = (text: string) => DIRECT_DEPOSIT.test(text);

const DEPOSIT = anyOf(
  'DEPOSIT, DEP, ^DEPOT, ZELLE, TRANSFER, VIREMENT, WIRE, PAYMENT, INV, INVOICE',
);
export const isDeposit = (text: string) =>
  (DEPOSIT.test(text) || isDirectDeposit(text)) && !isRefund(text);

const HANDED_IN = anyOf('E?DEPOSIT, COUNTER CREDIT, ^DEPOT(?! DIRECT)');
/** Cash or a check that the owner paid in, so that the line can't say whose it was. */
export const isHandedIn = (text: string) => HANDED_IN.test(text) && !isDirectDeposit(text);

const BETWEEN_PEOPLE = anyOf('ZELLE, E TRANSFER, E TFR, VIREMENT INTERAC');
const TO_SUPPLIER = anyOf('VENDOR, SUPPLIER, PAYABLES?, INV(?:OICE)?');
export const isFromCustomer = (text: string) =>
  BETWEEN_PEOPLE.test(text) || (isDirectDeposit(text) && TO_SUPPLIER.test(text));

const PLATFORM =
  anyOf(`UBER, LYFT, DOORDASH, GRUBHUB, INSTACART, MAPLEBEAR, SKIPTHEDISHES, SHIPT, AMAZON FLEX,
  SPARK DRIVER, ROADIE, GOPUFF, AIRBNB, VRBO, TURO, ETSY, EBAY, UPWORK, FIVERR, TASKRABBIT, THUMBTACK, ROVER, ADSENSE`);

/** Platforms that owners both buy from and earn through. */
export const isPlatform = (text: string) => PLATFORM.test(text);

const ADVANCE = anyOf(`(?:STRIPE|SQUARE|SHOPIFY|CLOVER|WORKING) CAPITAL, CASH ADVANCE, SBAD TREAS`);
/** Processors lend too, and that is neither a payout nor a sale. */
export const advanceWordIn = (text: string) => ADVANCE.exec(text)?.[0].toLowerCase();

const EARNINGS = anyOf('INTEREST, INTERETS?, DIVIDEND, RISTOURNE');
export const earningsWordIn = (text: string) => EARNINGS.exec(text)?.[0].toLowerCase();

const OWN_MONEY = anyOf(`TAX REF, TAX REFUND, IRS TREAS, SSA TREAS, SOCIAL SECURITY, UNEMPLOYMENT,
  CHILD SUPPORT, CANADA (?:RIT|CCB|CPP|OAS|EI|FED|PRO), REMB\\w* D?IMPOTS?, ALLOCATION FAMILLE`);

/** Tax refunds and benefits are the owner's own money, wherever they land. */
export const ownMoneyWordIn = (text: string) => OWN_MONEY.exec(text)?.[0].toLowerCase();

const DOUBTFUL_SALE = anyOf(
  'PAYROLL, PAIE, SALARY, SALAIRE, PENSION, CASH ?BACK, REWARDS?, ^(?:GST|TPS) CANADA, RETURNED, OVERDRAFT',
);

/** Money in that a guess of "sales" could put on a tax return by mistake. */
export const isDoubtfulSale = (text: string) => DOUBTFUL_SALE.test(text);

const PROCESSORS = listed(
  'Stripe, Square, PayPal, Venmo, Cash App, Shopify, Clover, Moneris, Helcim, SumUp, Zettle',
).map((name) => ({ name, pattern: anyOf(fold(name)) }));

export const processorIn = (text: string) =>
  PROCESSORS.find(({ pattern }) => pattern.test(text))?.name;
