import { isEqual, mapValues, pick, pickBy } from 'es-toolkit';
import type { Fields } from '../model/model';
import type { Phone } from '../phone';
import type { Step } from '../world';

/** What the owner means to happen, by record name. Steps state it without the product's help. */
interface Intent {
  makes?: Record<string, Fields>;
  sets?: Record<string, Fields>;
}

/** Does something as the owner, and tells the model. A save that a kill cuts short must leave nothing. */
export async function act(
  phone: Phone,
  kind: string,
  { makes = {}, sets = {} }: Intent,
  perform: () => Promise<unknown>,
) {
  const { world, copy } = phone;
  world.tell(kind, phone.name, ...Object.keys(makes), ...Object.entries(sets).flat());
  const edits = mapValues(sets, (fields, name) =>
    pickBy(fields, (value, field) => !isEqual(value, copy.get(name)[field])),
  );
  try {
    const undo = await perform();
    for (const [name, fields] of Object.entries(makes))
      world.model.create(phone.name, name, fields);
    for (const [name, fields] of Object.entries(edits)) world.model.edit(phone.name, name, fields);
    if (typeof undo === 'function') phone.memory.last = { undo, makes, edits, before: copy };
  } catch (error) {
    if (!phone.isDead) throw error;
  }
  await phone.look();
}

/** However much has synced since. */
export const undoLast: Step = async (_, phone) => {
  const { copy, memory } = phone;
  if (!memory.last) return;
  const { undo, makes, edits, before } = memory.last;
  memory.last = null;
  const uneditedSince = (fields, name) =>
    Object.keys(fields).filter((field) => isEqual(fields[field], copy.get(name)?.[field]));
  const reversed = {
    ...mapValues(makes, () => ({ isDeleted: true })),
    ...mapValues(edits, (fields, name) => pick(before.get(name), uneditedSince(fields, name))),
  };
  const hasAHome = ({ business }, name) =>
    copy.has(name) && (!business || copy.get(business)?.isDeleted === false);
  await act(phone, 'undo', { sets: pickBy(reversed, hasAHome) }, undo);
};
