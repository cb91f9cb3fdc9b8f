import type { Row, TableName } from '@mileage/core/records/tables';

/** Every index on the phone. The store adds and drops indexes to match when it opens. */
export const INDEXES: { [Table in TableName]?: (keyof Row<Table> & string)[][] } = {
  trips: [
    ['businessId', 'deletedAt', 'day', 'startAt'],
    ['businessId', 'deletedAt', 'class', 'day', 'startAt'],
    ['startAt'],
  ],
  transactions: [
    ['businessId', 'deletedAt', 'date', 'createdAt'],
    ['businessId', 'deletedAt', 'status', 'date', 'createdAt'],
    ['tripId'],
    ['receiptId'],
  ],
};
