import { derivedId } from '@mileage/core/id';
import { remove, update } from '@mileage/core/records/changes';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { everyRecord, losingAnswers, offline, testPhone } from '../support/phone';
import { startTestServer } from '../support/server';
import { addBusiness, expense } from '../support/store';

const server = await startTestServer();
afterAll(() => server.close());

const doubling = async (url, request) =>
  (await Promise.all([fetch(url, request), losingAnswers(url, request).catch(() => null)]))[0];
const NETWORKS = { working: fetch, offline, losingAnswers, doubling };

// Each phone has a field to itself, whose last value must survive. All of them fight over the note.
const OWN_FIELDS = ['gstCents', 'qstCents', 'otherTaxCents'];

const steps = fc.array(
  fc.record({
    who: fc.nat(2),
    entry: fc.nat(3),
    action: fc.constantFrom('edit', 'edit', 'edit', 'edit', 'create', 'delete'),
    network: fc.constantFrom(...Object.keys(NETWORKS)),
    waits: fc.boolean(),
  }),
  { minLength: 10, maxLength: 30 },
);

test('three phones on bad networks end with the same books, and lose no edit', () =>
  fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const owner = await server.signUp();
      const phones = await Promise.all(OWN_FIELDS.map(() => testPhone(server, owner)));
      const { businessId } = await addBusiness(phones[0].store);
      for (const phone of phones) await phone.syncUp();

      const expected = {};
      for (const [turn, { who, entry, action, network, waits }] of script.entries()) {
        const { store, link, sync } = phones[who];
        const id = derivedId(businessId, entry);
        await store.write([expense(businessId, { id })]);
        expected[id] ??= { deletedAt: null };
        if (action === 'edit') {
          const own = { [OWN_FIELDS[who]]: turn + 1 };
          await store.write([update('transactions', id, { ...own, note: `turn ${turn}` })]);
          Object.assign(expected[id], own);
        } else if (action === 'delete') {
          await store.write([remove('transactions', id)]);
          expected[id].deletedAt = expect.any(Number);
        }
        link.fetch = NETWORKS[network];
        const round = sync.now();
        if (waits) await round;
      }

      for (const { link } of phones) link.fetch = fetch;
      for (const phone of phones) await phone.syncUp();
      const books = server.services.books.read(owner.user.id);
      const onServer = await everyRecord((table) => books.list(table, { withDeleted: true }));
      expect(onServer.transactions).toMatchObject(
        Object.keys(expected)
          .sort()
          .map((id) => ({ id, ...expected[id] })),
      );
      for (const phone of phones) {
        expect((await phone.syncUp()).unsynced).toBe(0);
        expect(await everyRecord(phone.store.listWithDeleted)).toEqual(onServer);
      }
    }),
    { numRuns: 6 },
  ));
