import { without, zip } from 'es-toolkit';
import { anyOf } from '../words';
import { readFlag } from './flag-cell';
import { totalsAmong } from './guess-total';
import {
  CLAIMED_HEADER,
  ONE_WAY_HEADER,
  rankAs,
  ROUND_TRIP_HEADER,
  TRIP_COUNT_HEADER,
} from './headings';
import type { Question } from './mapping';
import { readFigure } from './number-cell';
import { type Column, holding } from './profile';

const WAY_BACK = anyOf('BACK, RETURN, (?<!ALLER )RETOUR, REGRESO, (?<!IDA Y )VUELTA');
const WHOLE = anyOf('TOTAL\\w*');
const NO_OTHER_DRIVE = anyOf('COMMUT\\w+, EXPENSES?, COST');

/** Other distances on a row, such as the way back or each app's miles, may or may not add to it. */
function guessMore(distance: Column, numbers: Column[]) {
  const isWayBack = WAY_BACK.test(distance.header);
  const others = numbers.filter(
    ({ header }) =>
      rankAs('distance', header) === rankAs('distance', distance.header) &&
      rankAs('distance', header) >= 0 &&
      ![WHOLE, CLAIMED_HEADER, NO_OTHER_DRIVE].some((words) => words.test(header)) &&
      (isWayBack || !ONE_WAY_HEADER.test(header)),
  );
  const choices = totalsAmong([...others, distance]).length > 0 ? [] : others;
  const figuresOf = ({ cells, mark }: Column) => cells.map((cell) => readFigure(cell, mark) ?? 0);
  function seemsToAdd(column: Column) {
    const rows = zip(figuresOf(distance), figuresOf(column));
    // "Return" may also mean there and back.
    if (rows.every(([own, other]) => own === 2 * other || other === 2 * own)) return false;
    return isWayBack || WAY_BACK.test(column.header) || rows.some(([own, other]) => other && !own);
  }
  return { choices, chosen: choices.filter(seemsToAdd) };
}

/** A count of trips or a mark for a round trip, which the distance may or may not allow for. */
function guessRepeats(distance: Column, columns: Column[]) {
  const isOneWay = ONE_WAY_HEADER.test(distance.header);
  const count = columns.find(
    ({ header, filled }) => TRIP_COUNT_HEADER.test(header) && filled.some((cell) => +cell > 1),
  );
  if (count)
    return { column: count, isLikely: isOneWay || ROUND_TRIP_HEADER.test(distance.header) };
  const mark = columns.find(
    ({ header, filled }) =>
      ROUND_TRIP_HEADER.test(header) &&
      filled.some(readFlag) &&
      filled.every((cell) => readFlag(cell) !== null),
  );
  // A distance that is called one way is doubled unasked.
  return mark && !isOneWay ? { column: mark, isLikely: false } : undefined;
}

/** What else on a row may add to its distance. */
export function guessAdditions(distance: Column | undefined, columns: Column[]) {
  const questions: Question[] = [];
  if (!distance || [WHOLE, CLAIMED_HEADER].some((words) => words.test(distance.header)))
    return { questions };
  const others = without(columns, distance);
  const { choices, chosen } = guessMore(distance, holding(others, 'numbers'));
  const repeats = guessRepeats(distance, others);
  if (choices.length > 0)
    questions.push({ topic: 'more-distances', columns: choices.map(({ index }) => index) });
  if (repeats) questions.push({ topic: 'repeats', column: repeats.column.index });
  return {
    questions,
    moreDistances: chosen.map(({ index }) => index),
    repeatsColumn: repeats?.isLikely ? repeats.column.index : null,
  };
}
