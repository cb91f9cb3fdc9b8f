import { uniq } from 'es-toolkit';
import { monthPeriod } from '../day';
import type { Id } from '../id';
import type { Language, Translated } from '../language';
import {
  type Answer,
  MAX_PROPOSALS,
  MAX_SOURCES,
  plainText,
  type Proposal,
} from '../records/advisor-message';
import { MAX_NOTE_LENGTH } from '../records/fields';
import { citationReader } from './citations';
import { createFacts } from './facts';
import { type AdvisorBooks, refused, type ToolResult, totalsIn } from './tools/tool';
import { isToolName, TOOLS } from './tools/tools';
import { profitFinding } from './tools/totals';
import { en, type Wording } from './wording/en';
import { es } from './wording/es';
import { fr } from './wording/fr';

const WORDING: Translated<Wording> = { en, fr, es };

/** The work on one question: it runs the tools, and is the only source of an answer. */
export async function openInquiry(books: AdvisorBooks, language: Language) {
  const cite = createFacts(language);
  const desk = { books, language, cite, say: WORDING[language] };
  const overview: string[] = [];
  for (const month of [monthPeriod(books.today), monthPeriod(books.today, -1)]) {
    overview.push(profitFinding(month, await totalsIn(month, books), desk));
  }
  const found = new Set<string>();
  const proposals = new Map<Id, Proposal>();
  const reader = () => citationReader(cite.all, language);

  return {
    /** The figures that the model starts with. */
    overview,

    async run(name: string, input: unknown): Promise<ToolResult> {
      if (!isToolName(name)) return refused('There is no such tool.');
      const { proposal, ...result } = await TOOLS[name].run(input, desk);
      if (proposal && proposals.size >= MAX_PROPOSALS) return refused('That is enough proposals.');
      if (proposal) proposals.set(proposal.before.id, proposal);
      for (const finding of result.findings) found.add(finding);
      return result;
    },

    /** What the model wrote as an answer, or else what keeps it from being one. */
    check(written: string): Answer | { strays: string[] } {
      if (written.length > MAX_NOTE_LENGTH) return { strays: [] };
      const read = reader();
      const { parts, strays } = read(written);
      if (strays.length > 0 || parts.length === 0) return { strays: uniq(strays) };
      const sources = uniq([...found, ...overview])
        .map((finding) => read(finding).parts)
        .filter((source) => source.some((part) => parts.includes(part)))
        .filter((source) => !plainText(parts).includes(plainText(source)));
      return {
        parts,
        sources: sources.slice(0, MAX_SOURCES),
        proposals: [...proposals.values()],
        isFiguresOnly: false,
      };
    },

    /** What the tools found, in code's own sentences. */
    findings(): Answer {
      const findings = found.size > 0 ? [...found].slice(0, MAX_SOURCES) : overview;
      const { parts } = reader()(findings.join('\n\n'));
      return { parts, sources: [], proposals: [...proposals.values()], isFiguresOnly: true };
    },
  };
}

export type Inquiry = Awaited<ReturnType<typeof openInquiry>>;
