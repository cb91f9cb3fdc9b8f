import { acceptBankChange } from '@mileage/core/bank/changes';
import { asReported } from '@mileage/core/bank/holders';
import { reconcile } from '@mileage/core/bank/reconcile';
import { addDays } from '@mileage/core/day';
import { isMatch, isStatementLine } from '@mileage/core/matching/match';
import { acceptMatch, dismissMatch } from '@mileage/core/matching/resolve';
import { sumAmounts } from '@mileage/core/money';
import { update } from '@mileage/core/records/changes';
import { pull, sum } from 'es-toolkit';
import { listBankChanges } from '../../apps/mobile/src/features/banks/queries';
import { idForName } from '../../apps/mobile/src/features/import/queries';
import { matchesOf } from '../../apps/mobile/src/features/review/match-queries';
import { confirm } from './bank';
import { importingPhone } from './importing';
import { expense } from './store';

const date = '2026-03-16';

/** The bank's corrections are a few cents, so this stays as it is. */
const dollarsOf = (cents) => Math.round(cents / 100);

/**
 * One day of an account, and what its bank and its owner can do about it on a real phone's store.
 * A trusting owner agrees to whatever is proposed for a line, without a look at the bank.
 */
export async function ownerAndBank({ isTrusting = false } = {}) {
  const { store, business, bring, undo } = await importingPhone();
  const businessId = business.id;
  const accountId = idForName('accounts', businessId, 'Checking', []);
  const [listed, withdrawn, imports, held] = [[], [], [], new Map()];
  const depositOf = new Map();
  let [lineCount, amountCount] = [0, 0];
  const entries = () => store.list('transactions');
  /** No two choices of these add up alike. */
  const newAmount = () => 500 * 2 ** amountCount++;

  /** The owner looks at the bank's list: do the books hold more of this money than it does? */
  async function countsTwice({ entries: proposed }) {
    const line = proposed.findLast(isStatementLine) ?? proposed[0];
    if (isTrusting) return isStatementLine(line);
    const counted = isStatementLine(line) ? await entries() : await ownEntries();
    const staying = asReported(counted, await store.list('bankChanges'));
    const kindOf = ({ amountCents }) => depositOf.get(dollarsOf(amountCents)) ?? amountCents;
    const total = (some) => sumAmounts(some.filter((one) => kindOf(one) === kindOf(line)));
    return (total(staying) - total(listed)) / line.amountCents > 0.5;
  }

  async function review() {
    const match = (await matchesOf(store, businessId, await entries())).find(isMatch);
    if (!match) return;
    await store.write((await countsTwice(match)) ? acceptMatch(match) : dismissMatch(match));
    await review();
  }

  async function report(lines = listed, removedIds = []) {
    const books = {
      held: [...held.values()],
      earlier: [],
      entries: await store.listWithDeleted('transactions'),
      questions: await store.list('bankChanges'),
      suggest: () => null,
    };
    const result = await reconcile({ businessId, since: date, lines, removedIds }, books);
    await store.write(result.changes);
    for (const line of result.held) held.set(line.lineId, line);
    await review();
  }

  async function agree() {
    const asked = await listBankChanges(store, businessId);
    await store.write(asked.flatMap(({ change }) => acceptBankChange(change)));
  }

  function post(descriptor, amountCents) {
    const lineId = `line-${++lineCount}`;
    listed.push({ lineId, accountId, date, descriptor, merchant: descriptor, amountCents });
  }

  async function bankChecks(amounts) {
    const check = { date, categoryKey: 'sales', merchant: 'Ada Orr' };
    await store.write(amounts.map((amountCents) => expense(businessId, { ...check, amountCents })));
    const total = sum(amounts);
    for (const cents of [total, ...amounts]) depositOf.set(dollarsOf(cents), total);
    post('MOBILE DEPOSIT', total);
  }

  async function importAs(wordingOf) {
    const rows = listed.map((line) => `${date},${wordingOf(line)},${line.amountCents / 100}`);
    if (rows.length === 0) return;
    const text = ['Date,Description,Amount', ...rows].join('\n');
    imports.push(await bring(text, { corrections: { isSignReversed: false } }));
    await review();
  }

  const withOneOf = (list, act) => async (pick) => {
    await report();
    const items = await list();
    if (items.length > 0) await act(items[pick % items.length]);
  };
  const withLine = (act) => withOneOf(() => listed, act);
  const ownEntries = async () => (await entries()).filter((entry) => !isStatementLine(entry));

  const steps = {
    toll: () => post('ELM BRIDGE TOLL', -275),
    charge: () => post('ORR HARDWARE', -newAmount() - 50),
    usualCheck: () => bankChecks([300]),
    untypedCheck: () => post('MOBILE DEPOSIT', 300),
    oneCheck: () => bankChecks([newAmount()]),
    twoChecks: () => bankChecks([newAmount(), newAmount()]),
    manyChecks: () => bankChecks(Array.from({ length: 14 }, (_, index) => 70_000 + index)),
    sync: () => report(),
    import: () => importAs(({ descriptor }) => descriptor),
    importReworded: () => importAs((line) => (line.amountCents > 0 ? 'ATM DEPOSIT' : 'JDL INC')),
    undoImport: () => imports.length > 0 && undo(imports.pop()),
    confirm: async () => store.write((await entries()).map((entry) => confirm(entry))),
    redate: withOneOf(ownEntries, ({ id }) =>
      store.write([update('transactions', id, { date: addDays(date, -9) })]),
    ),
    correct: withLine((line) =>
      report([Object.assign(line, { amountCents: line.amountCents + 1 })]),
    ),
    withdraw: withLine((line) => {
      pull(listed, [line]);
      withdrawn.push(line);
      return report([], [line.lineId]);
    }),
    listAgain: () => withdrawn.splice(-1).map((line) => post(line.descriptor, line.amountCents)),
    agree,
  };

  /** Takes steps such as `toll sync withdraw:0`, answers all, and gives what the books are off by. */
  return async (story: string) => {
    for (const step of `${story} sync agree sync`.split(' ')) {
      const [name, pick = 0] = step.split(':');
      await steps[name](Number(pick));
    }
    return sumAmounts(await entries()) - sumAmounts(listed);
  };
}
