import { z } from 'zod';

export const PushMessage = z.object({
  /** A phone that gets the same id again replaces the first, so a retry never shows twice. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  /** The screen that a tap opens. */
  route: z.string(),
});
export type PushMessage = z.infer<typeof PushMessage>;

export interface PushService {
  /** `gone` means that the app is no longer on that phone. It throws what is worth a retry. */
  send: (token: string, message: PushMessage) => Promise<{ ticket: string } | 'gone'>;
  /** What Apple or Google made of a message. */
  receipt: (ticket: string) => Promise<'delivered' | 'gone' | 'failed' | 'waiting'>;
}
