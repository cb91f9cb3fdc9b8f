import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { extractReasoningMiddleware, generateText, type ModelMessage, wrapLanguageModel } from 'ai';
import { isPlainObject, mapValues } from 'es-toolkit';
import type { AdvisorModel, ChatMessage } from '../features/advisor/advisor-model';

const MAX_OUTPUT_TOKENS = 1500;

interface ChatModelOptions {
  /** What comes before `/chat/completions`. */
  url: string;
  name: string;
  apiKey?: string;
}

function toModelMessages(message: ChatMessage): ModelMessage[] {
  if (message.role !== 'tools') return [{ role: message.role, content: message.text }];
  const calls = message.calls.map(({ id, name, ...call }) => ({
    named: { toolCallId: id, toolName: name },
    ...call,
  }));
  return [
    {
      role: 'assistant',
      // Model servers refuse a chat that holds malformed arguments, even their own.
      content: calls.map(({ named, input }) => ({
        ...named,
        type: 'tool-call',
        input: isPlainObject(input) ? input : {},
      })),
    },
    {
      role: 'tool',
      content: calls.map(({ named, result }) => ({
        ...named,
        type: 'tool-result',
        output: { type: 'text', value: JSON.stringify(result) },
      })),
    },
  ];
}

/** A model on the operator's own llama.cpp, vLLM or Ollama, through their OpenAI-compatible API. */
export function createChatModel({ url, name, apiKey }: ChatModelOptions): AdvisorModel {
  const server = createOpenAICompatible({
    name: 'operator',
    baseURL: url,
    apiKey,
    // Thinking aloud would use up the time allowed. A server that lacks the switch ignores it.
    transformRequestBody: (body) => ({ ...body, chat_template_kwargs: { enable_thinking: false } }),
  });
  const model = wrapLanguageModel({
    model: server.chatModel(name),
    middleware: extractReasoningMiddleware({ tagName: 'think' }),
  });

  return {
    kind: 'model',
    async reply({ instructions, messages, tools, signal }) {
      const { text, toolCalls } = await generateText({
        model,
        system: instructions,
        messages: messages.flatMap(toModelMessages),
        tools: mapValues(tools, ({ description, input }) => ({ description, inputSchema: input })),
        temperature: 0.2,
        maxOutputTokens: MAX_OUTPUT_TOKENS,
        // The owner is waiting, and can ask again.
        maxRetries: 0,
        abortSignal: signal,
      });
      const calls = toolCalls.map((call) => ({
        id: call.toolCallId,
        name: call.toolName,
        input: call.input,
      }));
      return { text, calls };
    },
  };
}
