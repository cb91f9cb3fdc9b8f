import { customType, timestamp } from 'drizzle-orm/pg-core';

/** Holds what `Keyring.seal` returns. */
export const sealed = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const instant = () => timestamp({ withTimezone: true });
