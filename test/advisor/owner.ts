import { askAdvisor } from '@mileage/core/advisor/api';
import { plainText } from '@mileage/core/records/advisor-message';
import { testPhone } from '../support/phone';
import type { TestServer } from '../support/server';
import { addBusiness, expense } from '../support/store';

export const TODAY = '2026-06-15';

/** A business on a real phone store, of a new owner unless given their phone. */
export async function ownerOn(server: TestServer, fields = {}, existingPhone?) {
  const phone = existingPhone ?? (await testPhone(server, await server.signUp()));
  const { businessId, vehicleId } = await addBusiness(phone.store, fields);
  return {
    phone,
    store: phone.store,
    businessId,
    vehicleId,
    entry: (date, dollars, categoryKey, merchant, more = {}) =>
      expense(businessId, {
        id: phone.store.newId(),
        date,
        amountCents: dollars * 100,
        categoryKey,
        merchant,
        ...more,
      }),

    async ask(question: string, language = 'en', options = {}) {
      await phone.syncUp();
      const input = { businessId, question, history: [], language, today: TODAY };
      const answer = await phone.api.call(askAdvisor, input, options);
      return { ...answer, text: plainText(answer.parts) };
    },
  };
}
