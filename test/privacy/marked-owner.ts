import { randomUUID } from 'node:crypto';
import {
  confirmVerification,
  requestEmailChange,
  requestPasswordReset,
  requestSignInMail,
} from '@mileage/core/accounts/api';
import { askAdvisor } from '@mileage/core/advisor/api';
import { setPushToken } from '@mileage/core/alerts/api';
import { chooseBankAccounts, finishBankLink, startBankLink } from '@mileage/core/bank/api';
import { cardPath, changeCardLink, logoPath } from '@mileage/core/card/api';
import { addDays, dayAt } from '@mileage/core/day';
import { getInvoiceLink } from '@mileage/core/invoices/api';
import { receiptFilePath, UPLOAD_TYPE } from '@mileage/core/receipts/api';
import { cardIdOf } from '@mileage/core/records/card';
import { create, update } from '@mileage/core/records/changes';
import { cleanPdf } from '@mileage/server/features/media/clean-pdf';
import { Q } from '@nozbe/watermelondb';
import sharp from 'sharp';
import { readAccountMail } from '../support/mail';
import { SHOP, testSeller } from '../support/payments';
import { testPhone } from '../support/phone';
import { receiptPdf } from '../support/receipts';
import { newEmail, startTestServer, TEST_PASSWORD, type TestServer } from '../support/server';
import { BUSINESS, CENTS, MARK, marked, markedRecords, MARKS } from './marked-records';

const noise = { type: 'gaussian', mean: 128, sigma: 60 };
export const PHOTO = await sharp({ create: { width: 32, height: 32, channels: 3, noise } })
  .jpeg()
  .toBuffer();

const upload = (body) => ({ method: 'PUT', contentType: UPLOAD_TYPE, body });

const READING = {
  merchant: marked('Hardware'),
  totalCents: CENTS,
  isRefund: false,
  currency: 'USD',
  date: null,
  category: null,
  gstCents: 0,
  qstCents: 0,
  otherTaxCents: 0,
  doubtful: [],
};

/** A server that reads the mark from every receipt. */
export const startMarkingServer = (options = {}) =>
  startTestServer({
    receiptReader: { read: async () => ({ reading: READING }), cleanPdf, close: async () => {} },
    ...options,
  });

async function sendReceipts({ phone, businessId, transfer }) {
  const files = { pdf: await receiptPdf([marked('Hardware')]), jpg: PHOTO };
  const ids = {};
  for (const [format, bytes] of Object.entries(files)) {
    ids[format] = phone.store.newId();
    await phone.store.write([create('receipts', { id: ids[format], businessId, format })]);
    await phone.syncUp();
    await transfer(receiptFilePath(ids[format]), upload(bytes));
  }
  return { receiptId: ids.jpg, receiptPaths: Object.values(ids).map(receiptFilePath) };
}

export async function signInAtBank(server: TestServer, { call, businessId }) {
  return server.bank.signIn((await call(startBankLink, { businessId, platform: 'ios' })).linkToken);
}

/** Links a bank, which then changes a line that the owner has confirmed. */
async function linkBank(server: TestServer, owner) {
  const { call, businessId, userId, today, phone, settle } = owner;
  const publicToken = await signInAtBank(server, owner);
  const { id: linkId, accounts } = await call(finishBankLink, { businessId, publicToken });
  const choices = [{ key: accounts[0].key, destination: 'new' }];
  await call(chooseBankAccounts, { linkId, since: addDays(today, -2), choices });

  const line = { id: 'dinner', descriptor: marked('BISTRO'), amountCents: -5000 };
  await server.bank.post(userId, line);
  await settle();
  const [entry] = await phone.store.list('transactions', Q.where('descriptor', line.descriptor));
  await phone.store.write([update('transactions', entry.id, { status: 'confirmed' })]);
  await settle();
  await server.bank.post(userId, { ...line, amountCents: -6000 });
  return { linkId, choices, accessToken: publicToken.replace('public', 'access') };
}

/** One invoice that is paid, one that is open, and a tap that waits for its card. */
async function sell({ draft, send, call, openTap }) {
  const terms = {
    customerName: marked('Ada'),
    customerEmail: `${MARK}@example.test`,
    lines: [{ description: marked('Shelves'), quantity: 1, unitCents: 8000 }],
    message: marked('Thanks'),
  };
  const { url } = await call(getInvoiceLink, { invoiceId: (await send(await draft(terms))).id });
  await (await fetch(`${url}?choice=card`, { method: 'POST' })).text();
  return { invoice: await send(await draft(terms)), paymentId: (await openTap()).id };
}

async function chat({ call, phone, businessId, today }) {
  const question = marked('How much did I spend this month at the Diner');
  const answer = await call(askAdvisor, {
    businessId,
    question,
    history: [],
    language: 'en',
    today,
  });
  await phone.store.write([
    create('advisorMessages', { businessId, role: 'user', parts: [{ text: question }] }),
    create('advisorMessages', { businessId, role: 'assistant', ...answer }),
  ]);
}

async function publishCard({ call, transfer, find, phone, businessId }) {
  const [id, logoId] = [cardIdOf(businessId), randomUUID()];
  await transfer(logoPath(businessId, logoId), upload(PHOTO));
  await phone.store.write([create('cards', { id, businessId, logoId, name: marked('Sam') })]);
  await phone.syncUp();
  await call(changeCardLink, { businessId, action: 'publish' });
  const { publicSlug: slug } = await find('cards', id);
  await transfer(cardPath(slug));
  return { logoId, slug };
}

async function changeAddress(server: TestServer, { call, user }) {
  const email = newEmail();
  await call(requestEmailChange, { email });
  await server.runJobs();
  await call(
    confirmVerification,
    readAccountMail(server.inbox.mails.find(({ to }) => to === email).text),
  );
  return { ...user, email };
}

/** An owner who has used every feature, with a mark in all that they gave it. */
export async function markedOwner(server: TestServer) {
  const seller = await testSeller(server, BUSINESS);
  const phone = await testPhone(server, seller);
  const today = dayAt(server.clock.now(), SHOP.timeZone);
  async function settle() {
    await phone.syncUp();
    await server.runJobs();
    await phone.syncUp();
  }
  const owner = { ...seller, user: await changeAddress(server, seller), phone, today, settle };

  await owner.call(setPushToken, { token: `ExpoPushToken[${MARK}-${randomUUID()}]` });
  await phone.store.write(await markedRecords(owner.businessId, today));
  const { receiptId, receiptPaths } = await sendReceipts(owner);
  const { accessToken, ...bank } = await linkBank(server, owner);
  const sales = await sell(owner);
  await server.payments.payOut(seller.account);
  const card = await publishCard(owner);
  await chat(owner);
  for (const route of [requestSignInMail, requestPasswordReset])
    await owner.call(route, owner.user);
  await settle();

  const filePaths = [...receiptPaths, logoPath(owner.businessId, card.logoId)];
  return {
    ...owner,
    ...bank,
    ...sales,
    ...card,
    receiptId,
    filePaths,
    /** As the server gives them back. */
    files: await Promise.all(filePaths.map((path) => owner.transfer(path))),
    secrets: [
      ...MARKS,
      TEST_PASSWORD,
      seller.user.email,
      owner.user.email,
      owner.token,
      accessToken,
      card.slug,
    ],
  };
}
