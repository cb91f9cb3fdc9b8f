import { expect, test } from './support/test';

test('acceptance 12: screenshots are blocked while a financial screen has focus', async ({
  phone,
}) => {
  const expectBlocked = (isBlocked) =>
    expect
      .poll(() => phone.page.evaluate('dev.screenGuardState.getState().isBlocked'))
      .toBe(isBlocked);
  await phone.start();
  await expectBlocked(false);
  await phone.openTab('Transactions');
  await expectBlocked(true);

  // Transactions stays mounted behind the next tab.
  await phone.openTab('More');
  for (const path of ['/transaction/new', '/review', '/exports']) {
    await expectBlocked(false);
    await phone.go(path);
    await expectBlocked(true);
    await phone.tap('Back');
  }
});
