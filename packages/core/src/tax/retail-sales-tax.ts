import type { Business } from '../records/business';

const PROVINCES_WITH_PST = ['BC', 'MB', 'SK'];

/** Whether its sales may bear a US sales tax or a provincial one. */
export const chargesRetailTax = ({ country, region }: Business) =>
  country === 'US' || region === null || PROVINCES_WITH_PST.includes(region);
