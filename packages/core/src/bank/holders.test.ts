import { mapValues, sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { derivedId } from '../id';
import { findMatches } from '../matching/find-matches';
import { acceptMatch } from '../matching/resolve';
import { sumAmounts } from '../money';
import { applyChange } from '../records/apply-change';
import { create } from '../records/changes';
import { acceptBankChange } from './changes';
import { reconcile } from './reconcile';

const [businessId, accountId, date] = [derivedId('business'), derivedId('account'), '2026-03-02'];
const CHECK = { businessId, date, status: 'confirmed', source: 'manual' };
const DEPOSIT = { accountId, date, merchant: 'Mobile Deposit', descriptor: 'MOBILE DEPOSIT' };

function bankAndBooks() {
  const tables = { transactions: new Map(), bankChanges: new Map() };
  const [listed, removed] = [new Map(), []];
  let [writes, checks] = [0, 0];

  const live = () =>
    mapValues(tables, (rows) => [...rows.values()].filter(({ deletedAt }) => deletedAt === null));

  function write(changes) {
    for (const { id = derivedId(++writes), ...change } of changes) {
      const rows = tables[change.table];
      rows.set(id, applyChange({ id, ...change }, rows.get(id), 1));
    }
  }

  async function report(lines, removedIds = []) {
    const held = [...lines.map(({ lineId }) => lineId), ...removedIds].flatMap(
      (id) => listed.get(id) ?? [],
    );
    const [entries, questions] = [[...tables.transactions.values()], live().bankChanges];
    const result = await reconcile(
      { businessId, since: date, lines, removedIds },
      { held, entries, questions, earlier: [], suggest: () => null },
    );
    write(result.changes);
    for (const id of removedIds) listed.delete(id);
    for (const line of result.held) listed.set(line.lineId, line);
  }

  async function deposit(line) {
    await report([{ ...line, lineId: `line-${++writes}` }]);
    write(findMatches(live().transactions, new Set()).flatMap(acceptMatch));
  }

  async function bankChecks(length) {
    // No two choices of these add up alike.
    const amounts = Array.from({ length }, () => 100 * 2 ** checks++);
    write(amounts.map((amountCents) => create('transactions', { ...CHECK, amountCents })));
    await deposit({ ...DEPOSIT, amountCents: sum(amounts) });
  }

  const steps = {
    bankOne: () => bankChecks(1),
    bankTwo: () => bankChecks(2),
    correct: (line) => line && report([{ ...line, amountCents: line.amountCents + 1 }]),
    remove: (line) => line && removed.push(line) && report([], [line.lineId]),
    bringBack: () => removed.length > 0 && deposit(removed.pop()),
    agree: () => write(live().bankChanges.flatMap(acceptBankChange)),
  };
  return { steps, live, lines: () => [...listed.values()] };
}

const step = fc.tuple(fc.constantFrom(...Object.keys(bankAndBooks().steps)), fc.nat());

test('joined checks follow their bank, though a day’s deposits are all worded alike', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 9 }), async (story) => {
      const { steps, live, lines } = bankAndBooks();
      for (const [name, pick] of story) await steps[name](lines()[pick % lines().length]);
      steps.agree();
      expect(sumAmounts(live().transactions)).toBe(sumAmounts(lines()));
    }),
  ));
