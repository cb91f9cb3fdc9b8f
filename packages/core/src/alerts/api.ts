import { z } from 'zod';
import { defineRoute } from '../api/route';

const PushToken = z.string().regex(/^Expo(nent)?PushToken\[[^\s\]]{1,200}\]$/);

/** Says where this session's phone receives alerts. Null, or signing out, stops them. */
export const setPushToken = defineRoute({
  method: 'POST',
  path: '/v1/alerts/push-token',
  input: z.object({ token: PushToken.nullable() }),
  output: z.object({}),
});
