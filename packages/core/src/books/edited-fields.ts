import { isEqual, pickBy } from 'es-toolkit';

/** Only what the owner changed in a form, so that a save keeps what another phone changed meanwhile. */
export const editedFields = <Fields extends object>(opened: NoInfer<Fields>, saved: Fields) =>
  pickBy(saved, (value, name) => !isEqual(value, opened[name as keyof Fields]));
