import { confirmVerification } from '@mileage/core/accounts/api';
import { startOnboarding } from '@mileage/core/payments/api';
import { create } from '@mileage/core/records/changes';
import { readAccountMail } from '../support/mail';
import { goPremium } from './support/premium';
import { expect, test } from './support/test';

const SHOP = {
  region: 'TX',
  salesTaxPercent: 8.25,
  address: { street: '1 Main St', city: 'Austin', postalCode: '78701' },
};

async function startSubscriber(phone) {
  const owner = await phone.start(SHOP);
  const { token } = readAccountMail((await phone.backend.mailTo(owner.session.user.email)).text);
  await phone.backend.call(confirmVerification.path, { token }, owner.session);
  await goPremium(phone);
  return owner;
}

async function enterSale(phone, ...keys) {
  await phone.tap('Take a payment');
  for (const key of keys) await phone.tap(key);
  await phone.tap('Continue');
}

const atProcessor = (phone, control) => phone.inDevPanel(() => phone.tap(control));

/** Syncs until the server's job has done what the screen should show. */
const afterSync = (phone, shown) =>
  expect(async () => {
    await phone.sync();
    await expect(shown).toBeVisible({ timeout: 1000 });
  }).toPass();

test('acceptance 09: a $50 tap with a $5 tip books income, tip, fee and tax', async ({
  phone,
  backend,
}) => {
  await startSubscriber(phone);
  await phone.openTab('More');
  await phone.tap(/^Payments/);
  await phone.tap('Set up payments');
  await phone.tap('Submit and be approved');

  await enterSale(phone, '5', '0', '00');
  await phone.choose('10%');
  await phone.tap('Charge $59.13');
  await phone.tap('Decline');
  await expect(phone.text('Card declined')).toBeVisible();
  await phone.tap('Try again');
  await phone.tap('Approve');
  await phone.field('Customer’s email').fill('payer@example.com');
  await phone.tap('Send the receipt');
  await expect(phone.text('Receipt sent to payer@example.com')).toBeVisible();
  await backend.mailTo('payer@example.com', /\$59\.13/);
  await phone.tap('Done');

  await phone.tap('Back');
  await phone.openTab('Transactions');
  for (const line of [
    /Sales \+\$50\.00/,
    /Tips \+\$5\.00/,
    /fees −\$1\.75/,
    /Sales tax \+\$4\.13/,
  ]) {
    await expect(phone.button(line)).toHaveCount(1);
  }

  await phone.tap(/Tips \+\$5\.00/);
  await phone.tap('See the payment');
  await phone.tap('Refund this payment');
  await phone.field('Amount to refund').fill('60');
  await phone.tap('Send the refund');
  await expect(phone.page.getByRole('alert')).toHaveText('You can refund up to $59.13.');
  await phone.field('Amount to refund').fill('20');
  await phone.tap('Send the refund');
  await expect(phone.text('Partly refunded')).toBeVisible();
  await expect(phone.text('$37.38')).toBeVisible();
});

async function startSeller(phone) {
  const { session, businessId } = await startSubscriber(phone);
  await phone.sync();
  await phone.backend.call(startOnboarding.path, { businessId }, session);
  await phone.backend.call('/dev/payments', {
    businessId,
    userId: session.user.id,
    control: 'approve',
  });
  await phone.go('/payments');
}

test('a timed-out tap settles from events, and Tap to Pay says why it is off', async ({
  phone,
}) => {
  await startSeller(phone);
  await enterSale(phone, '7', '00');
  await phone.tap('Charge $7.58');
  await phone.tap('Decline');
  await phone.tap('Cancel the payment');
  await afterSync(phone, phone.text('Not paid'));

  await enterSale(phone, '9', '00');
  await phone.tap('Charge $9.74');
  await phone.tap('Time out');
  await expect(phone.text('Payment pending')).toBeVisible();
  await phone.tap('Try again');
  await expect(phone.button('Approve')).toBeVisible();
  await phone.page.keyboard.press('Escape');
  await expect(phone.text('Payment pending')).toBeVisible();
  await phone.inDevPanel(async () => {
    await phone.tap('Settle a pending payment');
    await phone.choose('No NFC');
  });
  await expect(phone.text('Payment received')).toBeVisible();
  await phone.tap('Done');
  await expect(phone.text(/This phone has no NFC/)).toBeVisible();
  await expect(phone.button('Take a payment')).toBeDisabled();
});

test('an invoice is drafted offline, sent, paid on its page and booked, and the next is paid in cash', async ({
  phone,
  newPhone,
  backend,
}) => {
  await startSeller(phone);
  await phone.setOnline(false);
  await phone.tap('New invoice');
  await phone.field('Customer').fill('Ada Byron');
  await phone.field('Customer’s email').fill('ada@example.com');
  await phone.tap('Add an item');
  await phone.field('Description').fill('Shelves');
  await phone.field('Quantity').fill('2.5');
  await phone.field('Price').fill('80');
  await phone.tap('Save the item');
  await expect(phone.text('$216.50')).toBeVisible();
  await phone.tap('Save draft');

  await phone.setOnline(true);
  await phone.tap('All invoices');
  await phone.tap(/Ada Byron.*\$216\.50.*Draft/);
  await phone.tap('Send');
  await phone.tap('Send the invoice');
  await expect(phone.role('heading', 'INV-0001')).toBeVisible();
  await expect(phone.button('Send a reminder')).toBeVisible();

  const customer = await newPhone();
  await customer.page.goto((await backend.mailTo('ada@example.com')).link);
  await expect(customer.role('heading', '$216.50')).toBeVisible();
  await customer.tap('Pay by bank transfer');
  await afterSync(phone, phone.text('Transfer pending'));
  expect(await phone.list('transactions')).toEqual([]);

  await atProcessor(phone, 'Settle a pending payment');
  await afterSync(phone, phone.text('Paid'));
  await phone.tap(/Ada Byron.*\$216\.50/);
  for (const line of [/Sales \+\$200\.00/, /Sales tax \+\$16\.50/, /fees −\$1\.73/]) {
    await expect(phone.button(line)).toBeVisible();
  }

  await phone.tap('Back');
  await phone.tap('Copy to a new draft');
  await phone.tap('Send');
  await phone.tap('Send the invoice');
  await phone.tap('Mark as paid');
  await phone.tap('Record $216.50');
  const isBooked = phone.text('$216.50 was paid outside Stripe, and is in your books.');
  await expect(isBooked).toBeVisible();

  const [{ businessId, date }] = await phone.list('transactions');
  const sale = { businessId, date, categoryKey: 'sales', status: 'confirmed' };
  await phone.write([
    create('transactions', { ...sale, amountCents: 8000, source: 'manual', merchant: 'Bob Lee' }),
    create('transactions', {
      ...sale,
      amountCents: 29_650,
      source: 'import',
      descriptor: 'Deposit',
    }),
  ]);
  await expect(phone.text('Deposited together?')).toBeVisible();
  await phone.tap('Join them');
  await expect(isBooked).toBeVisible();
});

test('a Canadian business has no payment screens', async ({ phone }) => {
  await phone.start({ country: 'CA' });
  await phone.go('/payments/tap');
  await expect(phone.text('There’s nothing here')).toBeVisible();
  await phone.tap('Go to Home');
  await expect(phone.page.getByRole('tablist')).toBeVisible();
});
