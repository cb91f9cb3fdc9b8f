import type { Server } from '@mileage/server/create-server';
import type { z } from 'zod';

/** Gives the function that adds a route for steering a stand-in. It needs no session. */
export const controlRoutes =
  ({ app }: Server) =>
  <Body>(path: string, body: z.ZodType<Body>, handle: (body: Body) => unknown) =>
    app.post(
      path,
      { config: { isPublic: true, isUnlimited: true }, schema: { body } },
      async (request) => (await handle(body.parse(request.body))) ?? {},
    );
