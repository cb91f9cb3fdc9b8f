import { remove } from '@mileage/core/records/changes';
import { changeTrip, moveTrip } from '@mileage/core/trips/edits';
import { splitTrip } from '@mileage/core/trips/split';
import { pick, range } from 'es-toolkit';
import { drive } from '../../support/trips';
import { TODAY } from '../calendar';
import type { Phone } from '../phone';
import type { Step, WeightedSteps, World } from '../world';
import { act } from './act';

const NEW_TRIP = { isDeleted: false, class: 'unclassified', purpose: null };

const newMeters = ({ random }: World) => 5000 + random.serial();

const logTrips =
  (kind: string, count: number, route: string | null): Step =>
  async (world, phone) => {
    const business = world.random.pick(phone.live('businesses'));
    if (!business) return;
    const makes = {};
    const changes = range(count).map(() => {
      const [startLabel, meters] = [`trip ${world.random.serial()}`, newMeters(world)];
      makes[startLabel] = { ...NEW_TRIP, business: business.name, meters };
      const identity = { id: phone.store.newId(), businessId: business.id };
      return drive({ ...identity, day: TODAY, source: 'manual', startLabel, meters, route });
    });
    await act(phone, kind, { makes }, () => phone.store.write(changes));
  };

export const addTrip = logTrips('trip added', 1, null);

/** Several pages, both up and down. */
export const addBacklog = logTrips('backlog added', 90, '?'.repeat(20_000));

const onTrip =
  (step: (world: World, phone: Phone, trip) => Promise<unknown>): Step =>
  async (world, phone) => {
    const trip = world.random.pick(phone.live('trips'));
    if (trip) await step(world, phone, trip);
  };

const editTrip = onTrip((world, phone, { name, row }) => {
  const { random } = world;
  const fields = random.pick([
    { class: 'business' },
    { class: random.pick(['business', 'personal']), purpose: `purpose ${random.serial()}` },
    { meters: newMeters(world) },
  ]);
  return act(phone, 'trip edited', { sets: { [name]: fields } }, () =>
    phone.store.write(changeTrip(row, fields, [])),
  );
});

const cutTrip = onTrip(async ({ random }, phone, trip) => {
  if (trip.route) return;
  const cut = { label: `trip ${random.serial()}`, meters: Math.floor(trip.meters / 2) };
  const rest = {
    ...pick(trip, ['business', ...Object.keys(NEW_TRIP)]),
    meters: trip.meters - cut.meters,
  };
  const intent = { sets: { [trip.name]: { meters: cut.meters } }, makes: { [cut.label]: rest } };
  await act(phone, 'trip split', intent, () => phone.store.write(splitTrip(trip.row, cut)));
});

const transferTrip = onTrip(({ random }, phone, { name, row }) => {
  const to = random.pick(phone.live('businesses'));
  const destination = { businessId: to.id, vehicleId: null, hasSameCurrency: true };
  return act(phone, 'trip moved', { sets: { [name]: { business: to.name } } }, () =>
    phone.store.write(moveTrip(row, destination, [])),
  );
});

const deleteTrip = onTrip((_, phone, { name, id }) =>
  act(phone, 'trip deleted', { sets: { [name]: { isDeleted: true } } }, () =>
    phone.store.write([remove('trips', id)]),
  ),
);

export const TRIP_STEPS: WeightedSteps = [
  [4, addTrip],
  [8, editTrip],
  [2, cutTrip],
  [3, transferTrip],
  [2, deleteTrip],
];
