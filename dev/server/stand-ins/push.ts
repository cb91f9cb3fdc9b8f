import type { Server } from '@mileage/server/create-server';
import type { PushMessage, PushService } from '@mileage/server/features/alerts/push-service';
import { z } from 'zod';
import { controlRoutes } from '../control-routes';

/** Holds each phone's messages until it collects them. */
export function createPushStandIn() {
  const waiting = new Map<string, PushMessage[]>();
  const service: PushService = {
    send(token, message) {
      waiting.set(token, [...(waiting.get(token) ?? []), message]);
      return Promise.resolve({ ticket: message.id });
    },
    receipt: () => Promise.resolve('delivered'),
  };
  return {
    ...service,
    collect(token: string) {
      const messages = waiting.get(token) ?? [];
      waiting.delete(token);
      return messages;
    },
  };
}

const Phone = z.object({ token: z.string() });

/** No push service reaches the app in a browser, so it asks here. */
export const addPushRoute = (server: Server, push: ReturnType<typeof createPushStandIn>) =>
  void controlRoutes(server)('/dev/pushes', Phone, ({ token }) => push.collect(token));
