import { z } from 'zod';
import { defineRoute } from '../api/route';
import { PublishedRate } from './rates-table';

/** Every rate that the server knows, so that a new one needs no release of the app. */
export const listRates = defineRoute({
  method: 'GET',
  path: '/v1/rates',
  input: z.object({}),
  output: z.object({ rates: z.array(PublishedRate).max(1000) }),
});
