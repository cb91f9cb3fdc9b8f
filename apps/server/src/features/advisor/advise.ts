import type { Question } from '@mileage/core/advisor/api';
import { type Inquiry, openInquiry } from '@mileage/core/advisor/inquiry';
import { asksForTaxOwed } from '@mileage/core/advisor/tax-question';
import type { AdvisorBooks } from '@mileage/core/advisor/tools/tool';
import { TOOLS } from '@mileage/core/advisor/tools/tools';
import type { Answer } from '@mileage/core/records/advisor-message';
import type { AdvisorModel, ChatMessage, ModelRequest, ToolCall } from './advisor-model';
import { correctionFor, instructionsFor } from './instructions';

const MAX_TOOL_ROUNDS = 4;
const MAX_CALLS_AT_ONCE = 10;

type Reply = (request: Omit<ModelRequest, 'signal'>) => ReturnType<AdvisorModel['reply']>;

async function runTools(calls: ToolCall[], inquiry: Inquiry): Promise<ChatMessage> {
  const answered = [];
  for (const call of calls.slice(0, MAX_CALLS_AT_ONCE)) {
    answered.push({ ...call, result: await inquiry.run(call.name, call.input) });
  }
  return { role: 'tools', calls: answered };
}

/** Lets the model ask for figures and put them into words. It gets one more try at the words. */
export async function advise(
  { question, history, language }: Question,
  books: AdvisorBooks,
  reply: Reply,
): Promise<Answer> {
  const inquiry = await openInquiry(books, language);
  if (asksForTaxOwed(question)) {
    await inquiry.run('tax_owed', {});
    return { ...inquiry.findings(), isFiguresOnly: false };
  }

  const instructions = instructionsFor(books, language, inquiry.overview);
  const messages: ChatMessage[] = [...history, { role: 'user', text: question }];
  let roundsLeft = MAX_TOOL_ROUNDS;
  let triesLeft = 2;
  while (triesLeft > 0) {
    const tools = roundsLeft > 0 ? TOOLS : {};
    const { text, calls } = await reply({ instructions, messages, tools });
    if (calls.length > 0) {
      if (roundsLeft-- === 0) break;
      messages.push(await runTools(calls, inquiry));
    } else {
      const checked = inquiry.check(text);
      if ('parts' in checked) return checked;
      triesLeft--;
      messages.push(
        { role: 'assistant', text },
        { role: 'user', text: correctionFor(checked.strays) },
      );
    }
  }
  return inquiry.findings();
}
