import { omit } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { importingPhone, STATEMENT } from '../../../../../test/support/importing';

describe('a statement', () => {
  it('is read again by a mapping that 1.0.0 stored', async () => {
    const { store, bring } = await importingPhone();
    await bring(STATEMENT);
    const list = store.list;
    const newer = [
      'sharesDates',
      'categoryDirections',
      'columnDirections',
      'splitsPairs',
      'feeRule',
      'moreDistances',
      'repeatsColumn',
    ];
    vi.spyOn(store, 'list').mockImplementation(async (...query) =>
      (await list(...query)).map((row) =>
        row.mapping ? { ...row, mapping: omit(row.mapping, newer) } : row,
      ),
    );
    expect((await bring(STATEMENT)).transactionCount).toBe(0);
  });

  it('is read like last month’s where it leaves the order of dates open', async () => {
    const { open, bring } = await importingPhone();
    await bring('Date,Description,Amount\n25/10/2026,TOLL,-2.75');
    const { preview } = await open(
      'Date,Description,Amount\n03/11/2026,TOLL,-2.75',
      'file (1).csv',
    );
    expect(preview.rows).toMatchObject([{ date: '2026-11-03' }]);
  });

  it('is recognised as an account’s by its rows', async () => {
    const { store, open, bring } = await importingPhone();
    await bring(STATEMENT);
    const [account] = await store.list('accounts');
    expect((await open(STATEMENT, 'renamed.csv')).accountId).toBe(account.id);
    expect((await open('Date,Payee,Amount\n2026-01-01,A,-1', 'other.csv')).accountId).toBeNull();
  });
});
