import { memoize } from 'es-toolkit';
import { z } from 'zod';
import { SCHEMAS, type TableName } from './tables';

/** A table's schema, compiled when first needed. An import or a sync checks thousands of rows. */
export const parserOf = memoize((table: TableName) => z.compile(SCHEMAS[table]));
