import { z } from 'zod';
import { mileage } from './mileage';
import { recurring, unusualSpending } from './patterns';
import { proposeEntryChange, proposeTripChange } from './propose';
import { findEntries, findTrips, itemsToReview } from './records';
import { runway } from './runway';
import { salesTax } from './sales-tax';
import { defineTool } from './tool';
import { comparePeriods, merchants, totals } from './totals';

/** None takes a business, and none can write. */
export const TOOLS = {
  totals,
  compare_periods: comparePeriods,
  merchants,
  recurring_charges: recurring,
  unusual_spending: unusualSpending,
  mileage,
  runway,
  sales_tax: salesTax,
  items_to_review: itemsToReview,
  find_transactions: findEntries,
  find_trips: findTrips,
  propose_transaction_change: proposeEntryChange,
  propose_trip_change: proposeTripChange,
  tax_owed: defineTool(
    'The only answer to a question about tax owed.',
    z.object({}),
    (_, { say }) => ({ findings: [say.noTax] }),
  ),
};

export type ToolName = keyof typeof TOOLS;

export const isToolName = (name: string): name is ToolName => Object.hasOwn(TOOLS, name);
