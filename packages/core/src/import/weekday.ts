import { range } from 'es-toolkit';
import { addDays, Day, daysBetween } from '../day';
import { anyOf, listed } from '../words';

/** In English, French and Spanish. A header may cut a name short. */
const WEEKDAYS = listed(`MONDAY LUNDI LUNES, TUESDAY MARDI MARTES, WEDNESDAY MERCREDI MIERCOLES X,
  THURSDAY JEUDI JUEVES R, FRIDAY VENDREDI VIERNES, SATURDAY SAMEDI SABADO,
  SUNDAY DIMANCHE DOMINGO`).map((names) => names.split(' '));

const A_SUNDAY = Day.parse('1969-12-28');
const WEEK_ENDING = anyOf('END\\w*, FIN\\w*, TERMIN\\w+');

export const WORKING_DAYS = 5;

/**
 * The day that each folded header names, as `TUES MILES` does: 1 for Monday, and 0 for none. An
 * initial names one only in a run of them.
 */
export function weekdaysOf(headers: string[]) {
  const words = headers.map((header) => header.replace(/ .*/, ''));
  const fits = (day: number, word = '') =>
    word && WEEKDAYS[day]?.some((name) => name.startsWith(word));
  const monday = words.findIndex((_, at) =>
    range(WORKING_DAYS).every((day) => fits(day, words[at + day])),
  );
  const isInRun = (day: number, at: number) => monday >= 0 && (at - monday - day) % 7 === 0;
  return words.map(
    (word, at) =>
      WEEKDAYS.findIndex((_, day) => fits(day, word) && (word.length > 2 || isInRun(day, at))) + 1,
  );
}

/** That weekday in the week that begins on `date`, or ends on it if its folded header says so. */
export function dayInWeek(date: Day, dateHeader: string, weekday: number) {
  const ahead = (weekday + 7 - (daysBetween(A_SUNDAY, date) % 7)) % 7;
  return addDays(date, ahead > 0 && WEEK_ENDING.test(dateHeader) ? ahead - 7 : ahead);
}
