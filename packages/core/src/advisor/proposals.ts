import { isEqual } from 'es-toolkit';
import { confirmAs } from '../books/review';
import { EntrySnapshot, type Proposal, TripSnapshot } from '../records/advisor-message';
import type { Change } from '../records/changes';
import type { Transaction } from '../records/transaction';
import type { Trip } from '../records/trip';
import { changeTrip } from '../trips/edits';
import { USES } from '../trips/standing';

/** What the books now hold under the proposal's id. */
interface Current {
  entry: Transaction | null;
  trip: Trip | null;
  costs: Transaction[];
}

/** The ordinary edit that a proposal stands for. Null if its record has changed or gone since. */
export function changesFor(
  { kind, before, after }: Proposal,
  { entry, trip, costs }: Current,
): Change[] | null {
  if (kind === 'entry') {
    const isSame = entry && isEqual(EntrySnapshot.parse(entry), EntrySnapshot.parse(before));
    return isSame ? [confirmAs(entry.id, after)] : null;
  }
  const isSame = trip && isEqual(TripSnapshot.parse(trip), TripSnapshot.parse(before));
  return isSame ? changeTrip(trip, USES[after], costs) : null;
}
