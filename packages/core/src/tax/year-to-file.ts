import { type Day, yearOf } from '../day';

/** The later of the two countries' usual deadlines: Canada's, for the self-employed. */
const END_OF_FILING_SEASON = '06-15';

/** Last year until its return is due, and this year from then on. */
export function yearToFile(today: Day) {
  const year = yearOf(today);
  return today <= `${year}-${END_OF_FILING_SEASON}` ? year - 1 : year;
}
