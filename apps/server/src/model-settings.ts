import { z } from 'zod';
import { createChatModel } from './adapters/chat-model';
import { ModelUrl } from './setting-types';

/** The dev server reads these too. There is no default host, so no books go anywhere unasked. */
export const ModelSettings = z.object({
  ADVISOR_MODEL_URL: ModelUrl.optional(),
  ADVISOR_MODEL_NAME: z.string().default('Qwen3.5-9B'),
  ADVISOR_MODEL_KEY: z.string().optional(),
});

export function modelFrom(settings: z.infer<typeof ModelSettings>) {
  const { ADVISOR_MODEL_URL: url, ADVISOR_MODEL_NAME: name, ADVISOR_MODEL_KEY: apiKey } = settings;
  return url ? createChatModel({ url, name, apiKey }) : undefined;
}
