import type { AdvisorKind, Turn } from '@mileage/core/advisor/api';
import type { Tool, ToolResult } from '@mileage/core/advisor/tools/tool';

export interface ToolCall {
  id: string;
  name: string;
  /** As the model gave it. The tool checks it. */
  input: unknown;
}

export type ChatMessage = Turn | { role: 'tools'; calls: (ToolCall & { result: ToolResult })[] };

export interface ModelRequest {
  instructions: string;
  messages: ChatMessage[];
  /** Only described: the model asks for a call, and never makes it. */
  tools: Record<string, Omit<Tool, 'run'>>;
  signal: AbortSignal;
}

export interface AdvisorModel {
  kind: AdvisorKind;
  /** One turn: calls to make or, if there are none, the answer. */
  reply: (request: ModelRequest) => Promise<{ text: string; calls: ToolCall[] }>;
}
