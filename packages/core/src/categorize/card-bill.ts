import type { CategoryKey } from '../tax/categories';
import { anyOf } from '../words';
import { chainOf, tradeIn } from './knowledge';
import { isAccountPayment, isCardPayment, namesIssuer, payeeIn } from './wording';

const STORES: (CategoryKey | undefined)[] = ['materials', 'supplies', 'office'];
/** The chains that put their names on cards. */
const CARD_BRANDS = [...STORES, 'vehicle-fuel', 'travel', 'phone-internet'];
const BANKING: (CategoryKey | undefined)[] = ['bank-fees', 'loan'];

const BANK = anyOf(`BANK\\w*, BANQUE, CAISSE, F?CU, CREDIT UNION, FEDERAL, FINANCIAL, TRUST, CHASE,
  WELLS FARGO, BOFA, PNC, USAA, TRUIST, TD, RBC, BMO, CIBC, SCOTIA\\w*, DESJARDINS, TANGERINE`);
const AUTOPAY = anyOf('AUTO ?PAY');

/** "GEICO AUTOPAY VISA" pays an insurer with a card, while "COSTCO VISA PAYMENT" pays the card. */
function paysSeller(name: string, wording: string) {
  const { payee, isCardFirst } = payeeIn(wording);
  if (namesIssuer(wording) || BANK.test(payee)) return false;
  const isCardTheMeans = /\p{L}/u.test(payee) && !isCardFirst;
  const chain = chainOf(name.split(' '));
  if (chain) return isCardTheMeans || !CARD_BRANDS.includes(chain.categoryKey);
  const trade = tradeIn(payee.split(' '));
  if (trade) return !BANKING.includes(trade.categoryKey);
  return isCardTheMeans && AUTOPAY.test(wording);
}

/** "HOME DEPOT ONLINE PMT" pays the store's card, whose purchases are expenses already. */
const paysStoreCard = (name: string, wording: string) =>
  isAccountPayment(wording) && STORES.includes(chainOf(name.split(' '))?.categoryKey);

/** Takes the merchant's name and the line's wording, both folded. */
export const paysCardBill = (name: string, wording: string) =>
  (isCardPayment(wording) && !paysSeller(name, wording)) || paysStoreCard(name, wording);
