import {
  entryForm,
  fieldsOf,
  isMovable,
  saveEntry,
  valuesOf,
} from '@mileage/core/books/entry-form';
import { remove, update, upsert } from '@mileage/core/records/changes';
import { TODAY } from '../calendar';
import type { Step, WeightedSteps, World } from '../world';
import { act, undoLast } from './act';

const CATEGORIES = ['meals', 'travel', 'supplies', 'office'];

/** The model's fields of an entry that nobody has worked on. */
export const PLAIN_ENTRY = { isDeleted: false, date: TODAY, note: null, splits: null };

export const newCents = ({ random }: World) => 10_000 + 37 * random.serial();

const form = entryForm({});
const filledIn = (start, typed) => fieldsOf(form.parse({ ...valuesOf(start), ...typed }));

/** Each gives what the owner types into the editor, and what that means for the entry. */
const TYPING = {
  note: ({ random }: World) => ({ typed: { note: `note ${random.serial()}` } }),

  amount(world: World, opened) {
    const cents = newCents(world);
    const means = { amountCents: Math.sign(opened.amountCents) * cents };
    return !opened.splits && { typed: { amountCents: cents }, means };
  },

  category({ random }: World, opened) {
    const categoryKey = random.pick(CATEGORIES.filter((key) => key !== opened.categoryKey));
    if (!opened.splits) return { typed: { categoryKey } };
    const means = { categoryKey, isBusiness: true, splits: null };
    return { typed: { categoryKey, use: 'business', parts: [] }, means };
  },

  split({ random }: World, opened) {
    const cents = random.serial();
    const main = { categoryKey: random.pick(CATEGORIES), isBusiness: true };
    const part = { categoryKey: random.pick(CATEGORIES), isBusiness: random.chance(0.7) };
    const splits = [
      { ...main, weight: Math.abs(opened.amountCents) - cents },
      { ...part, weight: cents },
    ];
    return {
      typed: { ...main, use: 'business', parts: [{ ...part, amountCents: cents }] },
      means: { ...main, splits },
    };
  },

  business({ random }: World, opened, phone) {
    const to = random.pick(phone.live('businesses').filter(({ name }) => name !== opened.business));
    return (
      to && isMovable(opened) && { typed: { businessId: to.id }, means: { business: to.name } }
    );
  },
};

export const addEntry: Step = async (world, phone) => {
  const { random } = world;
  const business = random.pick(phone.live('businesses'));
  if (!business) return;
  const [merchant, cents] = [`entry ${random.serial()}`, newCents(world)];
  const categoryKey = random.pick([...CATEGORIES, null]);
  const fields = filledIn(
    { businessId: business.id, date: TODAY },
    { merchant, categoryKey, amountCents: cents },
  );
  const status = 'confirmed';
  const meant = { business: business.name, amountCents: -cents, categoryKey, isBusiness: true };
  await act(
    phone,
    'entry added',
    { makes: { [merchant]: { ...PLAIN_ENTRY, ...meant, status } } },
    () =>
      phone.store.write([
        upsert('transactions', { ...fields, id: phone.store.newId(), source: 'manual', status }),
      ]),
  );
};

/** Phones keep coming back to the entry that was last worked on, so that their edits collide. */
const openEntry: Step = async (world, phone) => {
  const entries = phone.live('transactions');
  const contested =
    world.random.chance(0.6) && entries.find(({ name }) => name === world.lastOpened);
  phone.memory.opened = contested || world.random.pick(entries);
  world.lastOpened = phone.memory.opened?.name;
};

/** In a form that may have been open through several syncs. */
export const editEntry: Step = async (world, phone) => {
  if (!phone.copy.has(phone.memory.opened?.name)) await openEntry(world, phone);
  const { opened } = phone.memory;
  if (!opened) return;
  phone.memory.opened = null;

  const { random } = world;
  const way = opened.paymentId ? 'note' : random.pick(['note', ...Object.keys(TYPING)]);
  const { typed, means = typed } = TYPING[way](world, opened, phone) || TYPING.note(world);
  const status = random.chance(0.6) ? 'confirmed' : opened.status;
  const change = opened.paymentId
    ? update('transactions', opened.id, typed)
    : saveEntry(opened.row, filledIn(opened.row, typed), status);
  const sets = { [opened.name]: { ...means, ...(status !== opened.status && { status }) } };
  const kind = means.splits ? 'entry split' : 'entry edited';
  await act(phone, kind, { sets }, () => phone.store.write([change]));
};

const deleteEntry: Step = async ({ random }, phone) => {
  const entry = random.pick(phone.live('transactions').filter(({ paymentId }) => !paymentId));
  if (!entry) return;
  await act(phone, 'entry deleted', { sets: { [entry.name]: { isDeleted: true } } }, () =>
    phone.store.write([remove('transactions', entry.id)]),
  );
};

export const ENTRY_STEPS: WeightedSteps = [
  [8, addEntry],
  [4, openEntry],
  [26, editEntry],
  [5, deleteEntry],
  [5, undoLast],
];
