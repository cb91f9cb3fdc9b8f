import { customType, timestamp } from 'drizzle-orm/pg-core';

/** Holds what `Keyring.seal` returns. */
export const sealed = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The same, in base64 on its way in and out, for a library that passes only text. */
export const sealedAsText = customType<{ data: string; driverData: Buffer }>({
  dataType: () => 'bytea',
  toDriver: (text) => Buffer.from(text, 'base64'),
  fromDriver: (bytes) => bytes.toString('base64'),
});

export const instant = () => timestamp({ withTimezone: true });
