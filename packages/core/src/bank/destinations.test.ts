import { expect, test } from 'vitest';
import { likelyDestination, likelyFirstDay, openDestinations } from './destinations';

const checking = { key: 'checking', kind: 'bank', mask: '4821', accountId: null };
const account = (id, fields = {}) => ({ id, name: 'Main', kind: 'bank', bankKey: null, ...fields });

test.each([
  ['a new account in empty books', [], 'new'],
  ['a new account beside a card', [account('a', { kind: 'card' })], 'new'],
  [
    'the account that it synced into before',
    [account('a'), account('b', { bankKey: 'checking' })],
    'b',
  ],
  ['the account named with its digits', [account('a'), account('b', { name: 'Elm 4821' })], 'b'],
  ['nothing when an imported account may be it', [account('a')], null],
])('suggests %s', (_, accounts, destination) => {
  expect(likelyDestination(checking, accounts)).toBe(destination);
});

test('an account that another bank account fills is not on offer', () => {
  const links = [
    {
      accounts: [
        { key: 'savings', accountId: 'a' },
        { key: 'checking', accountId: 'b' },
      ],
    },
  ];
  expect(openDestinations(checking, [account('a'), account('b')], links)).toEqual([account('b')]);
});

test.each([
  ['2027-01-07', '2026-01-01'],
  ['2027-06-15', '2026-01-01'],
  ['2027-06-16', '2027-01-01'],
])('a bank linked on %s brings in the whole year to file, from %s', (today, firstDay) => {
  expect(likelyFirstDay({ since: null, accounts: [] }, [], today)).toBe(firstDay);
});

test('a bank linked again in the next year catches up from where its first link began', () => {
  const closed = { since: '2026-01-01', accounts: [{ key: 'checking' }] };
  const firstDayOf = (key) =>
    likelyFirstDay({ since: null, accounts: [{ key }] }, [closed], '2027-09-01');
  expect(['checking', 'another'].map(firstDayOf)).toEqual(['2026-01-01', '2027-01-01']);
});
