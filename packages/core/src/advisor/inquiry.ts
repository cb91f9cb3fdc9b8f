import { uniq } from 'es-toolkit';
import { monthPeriod } from '../day';
import type { Id } from '../id';
import type { Language, Translated } from '../language';
import { type Answer, MAX_PROPOSALS, type Part, type Proposal } from '../records/advisor-message';
import { MAX_NOTE_LENGTH } from '../records/fields';
import { createFacts } from './facts';
import { createStatements } from './statements';
import { type AdvisorBooks, refused, type ToolResult, totalsIn } from './tools/tool';
import { isToolName, TOOLS } from './tools/tools';
import { profitFinding } from './tools/totals';
import { en, type Wording } from './wording/en';
import { es } from './wording/es';
import { fr } from './wording/fr';

const WORDING: Translated<Wording> = { en, fr, es };
const MAX_FINDINGS_SHOWN = 40;

/** The work on one question: it runs the tools, and is the only source of an answer. */
export async function openInquiry(books: AdvisorBooks, language: Language) {
  const cite = createFacts(language);
  const desk = { books, language, cite, say: WORDING[language] };
  const statements = createStatements(language);
  const state = (finding: string) => statements.add(cite.partsOf(finding));
  const overview: string[] = [];
  for (const month of [monthPeriod(books.today), monthPeriod(books.today, -1)]) {
    overview.push(state(profitFinding(month, await totalsIn(month, books), desk)));
  }
  const found = new Set<string>();
  const proposals = new Map<Id, Proposal>();
  const allFound = () => [...found].slice(0, MAX_FINDINGS_SHOWN).join('');
  const answer = (parts: Part[], isFiguresOnly: boolean): Answer => ({
    parts,
    sources: [],
    proposals: [...proposals.values()],
    isFiguresOnly,
  });

  return {
    /** The statements that the model starts with. */
    overview,

    async run(name: string, input: unknown): Promise<ToolResult> {
      if (!isToolName(name)) return refused('There is no such tool.');
      const { proposal, ...result } = await TOOLS[name].run(input, desk);
      if (proposal && proposals.size >= MAX_PROPOSALS) return refused('That is enough proposals.');
      if (proposal) proposals.set(proposal.before.id, proposal);
      const findings = result.findings.map(state);
      for (const finding of findings) found.add(finding);
      const records = result.records?.map((it) => ({ ...it, summary: state(it.summary) }));
      return { ...result, findings, records };
    },

    /** What the model wrote as an answer, or else what keeps it from being one. */
    check(written: string): Answer | { strays: string[] } {
      if (written.length > MAX_NOTE_LENGTH) return { strays: [] };
      const { parts, strays } = statements.read(written);
      if (strays.length > 0 || parts.length === 0) return { strays: uniq(strays) };
      // A model may speak of what the tools found as if the owner had seen it too.
      const isWhole = proposals.size > 0 || parts.some(({ link }) => link);
      return answer(isWhole ? parts : statements.read(`${written}\n${allFound()}`).parts, false);
    },

    /** What the tools found, and nothing else. */
    findings: () => answer(statements.read(allFound() || overview.join('')).parts, true),
  };
}

export type Inquiry = Awaited<ReturnType<typeof openInquiry>>;
