import { addDays, Day, daysBetween } from '../day';
import { anyOf, listed } from '../words';

/** In English, French and Spanish. A header may cut a name short. */
const WEEKDAYS = listed(`MONDAY LUNDI LUNES, TUESDAY MARDI MARTES, WEDNESDAY MERCREDI MIERCOLES,
  THURSDAY JEUDI JUEVES, FRIDAY VENDREDI VIERNES, SATURDAY SAMEDI SABADO,
  SUNDAY DIMANCHE DOMINGO`).map((names) => names.split(' '));

const A_SUNDAY = Day.parse('1969-12-28');
const WEEK_ENDING = anyOf('END\\w*, FIN\\w*, TERMIN\\w+');

/** The day that a folded header such as `TUES MILES` names: 1 for Monday, and 0 for none. */
export function weekdayOf(header: string) {
  const [word = ''] = header.split(' ');
  if (word.length < 3) return 0;
  return WEEKDAYS.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
}

/** That weekday in the week that begins on `date`, or ends on it if its folded header says so. */
export function dayInWeek(date: Day, dateHeader: string, weekday: number) {
  const ahead = (weekday + 7 - (daysBetween(A_SUNDAY, date) % 7)) % 7;
  return addDays(date, ahead > 0 && WEEK_ENDING.test(dateHeader) ? ahead - 7 : ahead);
}
