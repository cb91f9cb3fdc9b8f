import { update } from '@mileage/core/records/changes';
import { expect } from 'vitest';
import { everyRecord, testPhone } from '../support/phone';
import type { TestServer } from '../support/server';
import { addBusiness, expense } from '../support/store';

/** Two phones of one owner that share a business, a vehicle and the expense `id`. */
export async function twoPhones(server: TestServer) {
  const owner = await server.signUp();
  const [a, b] = [await testPhone(server, owner), await testPhone(server, owner)];
  const { businessId, vehicleId } = await addBusiness(a.store);
  const id = a.store.newId();
  await a.store.write([expense(businessId, { id })]);
  async function settle() {
    for (const phone of [a, b, a]) await phone.syncUp();
    expect(await everyRecord(b.store.listWithDeleted)).toEqual(
      await everyRecord(a.store.listWithDeleted),
    );
  }
  await settle();
  const edit = (phone, fields) => phone.store.write([update('transactions', id, fields)]);
  const entryOn = (phone) => phone.store.find('transactions', id);
  return { owner, a, b, businessId, vehicleId, id, settle, edit, entryOn };
}
