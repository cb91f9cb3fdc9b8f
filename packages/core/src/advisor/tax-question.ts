import { anyOf, fold } from '../words';

const TAX = anyOf('TAX(?:ES)?, IRS, CRA, [DL]?IMPOTS?, FISC, IMPUESTOS?, HACIENDA');
/** These name a tax, but ask for figures that the books hold. */
const NOT_OWED = /\bTAX (?:DEDUCT|YEAR|WRITE OFF)|\bDEDUC\w+ DE? ?IMP\w+/g;
const OWING =
  anyOf(`OWE[DS]?, OWING, LIABILITY, BRACKET, TAX (?:BILL|DUE|REFUND), (?:SET|PUT) ASIDE,
  (?:WILL|SHOULD|MUST|DO) I PAY, (?:HAVE|NEED|GOING) TO PAY, ESTIMATE, CALCUL\\w*, WORK OUT,
  DOIS, DEVRAIS?, DEVOIR, (?:A|VAIS JE|VAIS) PAYER, PA[IY]ERAI, DE COTE,
  DEBO, DEBERE, DEBERIA, ADEUDO, (?:QUE|A|POR) PAGAR, PAGARE, APARTAR`);

/** Catches the usual ways of asking, so that the refusal doesn't depend on the model. */
export function asksForTaxOwed(question: string) {
  const words = fold(question).replace(NOT_OWED, ' ');
  return TAX.test(words) && OWING.test(words);
}
