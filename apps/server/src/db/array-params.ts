// The driver's own way of writing arrays takes longer for a large push than encrypting it does.
import { types } from 'pg';

const INT_BYTES = 4;
const NULL_LENGTH = -1;

/** For ids, days, names and numbers, whose JSON is also how PostgreSQL spells them. */
export const plainArray = (values: unknown[]) => `{${JSON.stringify(values).slice(1, -1)}}`;

/** In PostgreSQL's binary format, which spares both sides the hex. */
export function byteaArray(values: (Buffer | null)[]) {
  const [dimensions, mayHoldNulls, firstIndex] = [1, 1, 1];
  const header = [dimensions, mayHoldNulls, types.builtins.BYTEA, values.length, firstIndex];
  const size = values.reduce((sum, value) => sum + INT_BYTES + (value?.length ?? 0), 0);
  const bytes = Buffer.allocUnsafe(header.length * INT_BYTES + size);
  let at = 0;
  for (const field of header) at = bytes.writeInt32BE(field, at);
  for (const value of values) {
    at = bytes.writeInt32BE(value?.length ?? NULL_LENGTH, at);
    at += value?.copy(bytes, at) ?? 0;
  }
  return bytes;
}
