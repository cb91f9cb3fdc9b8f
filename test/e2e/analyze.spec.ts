import { randomUUID } from 'node:crypto';
import { addDays, dayAt, formatDay } from '@mileage/core/day';
import { create, update } from '@mileage/core/records/changes';
import { businessTrip, expense, MILE } from '../support/records';
import { expect, test } from './support/test';

const today = dayAt(Date.now(), 'America/Chicago');

const entryFor = (businessId: string) => (daysAgo, dollars, categoryKey, merchant) =>
  expense(businessId, {
    id: randomUUID(),
    date: addDays(today, -daysAgo),
    amountCents: dollars * 100,
    categoryKey,
    merchant,
  });

test('Analyze works offline, from its empty state to a runway', async ({ phone }) => {
  const books = await phone.start();
  const entry = entryFor(books.businessId);
  await phone.setOnline(false);
  await phone.write([entry(28, 600, 'sales', 'Harper')]);
  await phone.openTab('Analyze');
  await expect(phone.text('29 of 30 days so far')).toBeVisible();

  await phone.write([
    entry(70, -3000, 'rent', 'Landlord'),
    entry(0, -600, 'materials', 'Depot'),
    entry(0, -5000, 'transfer', 'Visa'),
    businessTrip(books, today, 100 * MILE),
  ]);
  await expect(phone.role('group', 'Profit per mile')).toContainText('−$30.00 per business mile');
  await expect(phone.role('group', 'Income sources')).toContainText('Harper100%$600.00');
  await expect(phone.role('group', 'Burn rate')).toContainText('$1,000.00 a month');

  const month = formatDay(addDays(today, -70), 'en', 'month');
  const cashFlow = phone.role('group', 'Cash flow');
  const plot = cashFlow.locator('svg[height="250"]');
  const { x, width, height } = await plot.boundingBox();
  const monthsAgo = (Number(today.slice(5, 7)) + 12 - Number(addDays(today, -70).slice(5, 7))) % 12;
  const bar = { x: (width * (5.5 - monthsAgo)) / 6, y: height - 20 };
  const showsRent = async () => {
    await expect(phone.text('Landlord')).toBeVisible();
    await expect(phone.text('Depot')).toBeHidden();
    await phone.tap('Back');
  };
  await cashFlow.getByRole('button', { name: 'Previous month' }).click({ clickCount: monthsAgo });
  await phone.tap(`Expenses, ${month}: $3,000.00`);
  await showsRent();

  await plot.hover({ position: { x: width - 5, y: 5 } });
  await expect(cashFlow.getByRole('status')).toHaveText(formatDay(today, 'en', 'month'));
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + bar.x, (await plot.boundingBox()).y + 5, { steps: 12 });
  await phone.page.mouse.up();
  await expect(cashFlow.getByRole('status')).toHaveText(month);
  await plot.click({ position: bar });
  await showsRent();
  await cashFlow.getByRole('button', { name: 'Table' }).click();
  await expect(phone.button(`Profit, ${month}: −$3,000.00`)).toBeVisible();

  await phone.tap('Enter cash balance');
  await phone.field('Balance').fill('4500');
  await phone.tap('Save');
  await expect(phone.role('group', 'Runway')).toContainText('4.5 months');
  await phone.write([entry(1, 3000, 'sales', 'Harper')]);
  await expect(phone.role('group', 'Runway')).toContainText('∞');
});

test('passing a limit sends an alert, whose tap opens that business’s spending', async ({
  phone,
}) => {
  const { businessId } = await phone.start();
  const entry = entryFor(businessId);
  await phone.write([entry(0, -90, 'meals', 'Corner Diner'), entry(0, -500, 'rent', 'Landlord')]);
  await phone.go('/settings');
  const alerts = phone.page.getByRole('switch', { name: 'Spending alerts' });
  for (const checked of [true, false]) {
    await expect(alerts).toBeChecked({ checked });
    await alerts.click();
  }
  await phone.tap('Spending limits');
  await phone.tap('Add a limit');
  await phone.select('Category', 'Meals');
  await phone.field('Limit for each month').fill('100');
  await phone.tap('Save');
  await expect(phone.text('$10.00 left')).toBeVisible();

  await phone.write([
    entry(0, -25, 'meals', 'Noodle Bar'),
    create('businesses', { name: 'Side Gig', country: 'US', timeZone: 'America/Chicago' }),
  ]);
  await expect(phone.text('$15.00 over')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap(/Test Business/);
  await phone.choose(/Side Gig/);

  await phone.inDevPanel((panel) =>
    panel.getByRole('button', { name: 'Meals: over your limit' }).click(),
  );
  await expect(phone.text('Noodle Bar')).toBeVisible();
  await expect(phone.text('Landlord')).toBeHidden();
});

test('acceptance 10: dismissing the advisor’s recategorization leaves the transaction unchanged', async ({
  phone,
  backend,
}) => {
  const { businessId } = await phone.start();
  const hotel = entryFor(businessId)(0, -240, 'meals', 'Marriott');
  await phone.write([hotel]);
  const [original] = await phone.list('transactions');
  async function ask(question: string) {
    await phone.field('Your question').fill(question);
    await phone.tap('Ask');
  }

  await phone.tap('Ask AI');
  await expect(phone.text(/^No AI model is connected/)).toBeVisible();
  await ask('Move the Marriott charge to Travel');
  await expect(phone.role('group', 'Marriott')).toContainText('BeforeMealsAfterTravel');
  await phone.role('group', 'Marriott').getByRole('button', { name: 'Dismiss' }).click();
  await expect(phone.text('Dismissed')).toBeVisible();
  await phone.sync();
  expect(await phone.list('transactions')).toEqual([original]);

  await test.step('Apply is an edit with undo, and is refused after a change', async () => {
    await ask('Move the Marriott charge to Travel');
    await phone.tap('Apply');
    await expect(phone.text('Applied')).toBeVisible();
    expect(await phone.list('transactions')).toEqual([{ ...original, categoryKey: 'travel' }]);
    await phone.tap('Undo');
    await expect(phone.button('Apply')).toBeVisible();
    await phone.write([update('transactions', hotel.id, { amountCents: -25_000 })]);
    await phone.tap('Apply');
    await expect(phone.text(/^This record has changed since/)).toBeVisible();
  });

  await test.step('a question outlasts a cancel, a broken model and a lost connection', async () => {
    const question = 'What did meals cost this month?';
    await backend.call('/dev/model', { fault: 'slow' });
    await ask(question);
    await expect(phone.text('Working through your figures…')).toBeVisible();
    await phone.tap('Cancel');
    await backend.call('/dev/model', { fault: 'broken' });
    await phone.tap('Ask');
    await expect(phone.text(/^The advisor isn’t working/)).toBeVisible();
    await backend.call('/dev/model', { fault: 'none' });
    await phone.setOnline(false);
    await expect(phone.text('Needs connection')).toBeVisible();
    await expect(phone.field('Your question')).toHaveValue(question);
    await phone.setOnline(true);
  });

  await test.step('a figure opens the records behind it', async () => {
    await phone.tap('Ask');
    await phone.role('link', '$250.00').click();
    await expect(phone.role('heading', 'Transactions')).toBeVisible();
    await expect(phone.text('Marriott')).toBeVisible();
  });
});
