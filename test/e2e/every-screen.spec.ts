import { newEmail, PASSWORD } from './support/backend';
import { backToEnglish, inspect, inView, inspectAsItIs } from './support/inspect';
import type { Phone } from './support/phone';
import { goPremium } from './support/premium';
import { EMPTY_PATHS, everyPath, holdReads, openDemoBooks, settle, show } from './support/screens';
import { failServer, routesRead } from './support/server-faults';
import { SHEET_FILES, type Step, waysIn } from './support/sheets';
import { expect, test } from './support/test';

declare const dev;

const PHOTO = 'apps/mobile/assets/icon.png';
const SERVER_PROBLEM = /^The server had a problem/;

test.slow();

async function follow(phone: Phone, steps: Step[]) {
  await backToEnglish(phone);
  for (const step of steps) {
    if (typeof step === 'function') await step();
    else if (typeof step === 'string' && step.startsWith('/')) await show(phone, step);
    else await phone.button(step).first().click();
  }
}

test('every screen and sheet is whole and passes axe, at each size and in the dark', async ({
  newPhone,
}) => {
  const phone = await newPhone({ reducedMotion: 'reduce' });
  const sheet = phone.page.getByRole('dialog');
  await openDemoBooks(phone);

  const read = routesRead(phone);
  const paths = await everyPath(phone);
  for (const path of paths) {
    await show(phone, path);
    await inspect(phone, path);
  }

  const ways = await waysIn(phone);
  expect.soft(Object.keys(ways)).toEqual(expect.arrayContaining(SHEET_FILES));
  for (const [name, steps] of Object.entries(ways)) {
    await follow(phone, steps);
    if (SHEET_FILES.includes(name))
      await expect(sheet.locator(':is(button, input, textarea):focus'), name).toBeVisible();
    await inspect(phone, name);
    await phone.page.keyboard.press('Escape');
    await expect(sheet, name).toHaveCount(0);
  }

  await test.step('each screen that reads from the server stands when that fails', async () => {
    const failed = routesRead(phone);
    await failServer(phone);
    await backToEnglish(phone);
    // A reload forgets what was read.
    await phone.page.goto('/sync');
    await phone.button('Sync now').waitFor();
    for (const steps of [
      ['/banks'],
      ['/payments'],
      [paths.find((path) => path.startsWith('/receipt/'))],
      // These do without their read, so it is an action that fails.
      ['/advisor', () => phone.field('Your question').fill('Fuel?'), 'Ask'],
      ['/card', /^Unpublish/],
    ]) {
      await follow(phone, [...steps, () => phone.text(SERVER_PROBLEM).waitFor()]);
      await inspect(phone, `failing: ${steps[0]}`);
    }
    expect(failed).toEqual(read);
  });
});

test('each step from signing in to Home, and what only a new owner sees, is whole and passes axe', async ({
  phone,
}) => {
  const { page } = phone;
  const type = (label, text) => () => phone.field(label).fill(text);
  const waitFor = (button) => () => phone.button(button).waitFor();
  const inApp = (work) => () => page.evaluate(work);
  const uploads = [];
  const ways = {
    'signing in': [waitFor('Sign in')],
    'signing in while the server fails': [
      () => failServer(phone),
      type('Email', newEmail()),
      type('Password', PASSWORD),
      'Sign in',
      () => phone.text(SERVER_PROBLEM).waitFor(),
      () => page.unrouteAll(),
    ],
    'a forgotten password': ['Forgot password?'],
    'signing in by mail': ['Back', 'Email me a link'],
    'a mailed code': [type('Email', newEmail()), 'Send link and code', waitFor('Send again')],
    'signing up, with errors': ['Back', 'Create an account', 'Create account'],
    'the first business': [
      type('Email', newEmail()),
      type('Password', PASSWORD),
      'Create account',
      () => phone.role('radio', 'Canada').press('Space'),
      () => expect(phone.role('radio', 'Canada')).toBeChecked(),
    ],
    'asking for the location': [
      () => phone.choose('United States'),
      type('Business name', 'Swift Couriers'),
      'Continue',
      waitFor('Not now'),
    ],
    'the location refused': [
      inApp(() => dev.locationState.setState({ answer: 'never' })),
      'Turn on automatic trips',
      waitFor('Continue'),
    ],
    'a new Home': ['Continue'],
    'a link to reset the password': [
      `/link?purpose=reset&token=${'a'.repeat(32)}`,
      waitFor('Cancel'),
    ],
    'the plans': ['/premium'],
    'payments without Premium': ['/payments'],
    'cropping a photo': ['/scan', () => phone.pick('Take a photo', PHOTO), waitFor('Use photo')],
    'reading a receipt': [
      () => page.route('**/v1/receipts/**', (route) => void uploads.push(route)),
      'Use photo',
      waitFor('Enter it myself'),
    ],
    'a receipt that the server fails to take': [
      () => expect.poll(() => uploads).toHaveLength(1),
      () => uploads[0].fulfill({ status: 500, json: {} }),
      () => phone.text(/^The server isn’t taking receipts/).waitFor(),
    ],
    'a crash of a screen': [
      '/sync',
      inApp(() => dev.runtime.state.getState().books.sync.state.setState({ lastSyncAt: NaN })),
      waitFor('Go to Home'),
    ],
    'a cleared password': [
      'Go to Home',
      inApp(() =>
        dev.runtime.account.state.setState(({ session }) => ({
          session: { ...session, wasPasswordCleared: true },
        })),
      ),
      waitFor('Keep signing in by email'),
    ],
    'the first download': [
      'Keep signing in by email',
      inApp(() =>
        dev.runtime.state
          .getState()
          .books.sync.state.setState({ hasDownloaded: false, error: new Error() }),
      ),
    ],
    'books that didn’t open': [inApp(() => dev.runtime.state.setState({ status: 'failed' }))],
    'books in another tab': [inApp(() => dev.runtime.state.setState({ status: 'elsewhere' }))],
    'a crash of the app': [
      inApp(() => {
        dev.runtime.state.setState(
          {
            get status() {
              throw new Error('A fault in the app');
            },
          },
          true,
        );
      }),
      waitFor('Restart the app'),
    ],
  };
  await page.goto('/');
  for (const [name, steps] of Object.entries(ways)) {
    await follow(phone, steps);
    await inspect(phone, name);
  }
});

test('with no records and no connection, every screen waits, fails and recovers', async ({
  newPhone,
  backend,
}) => {
  const phone = await newPhone({ viewport: { width: 320, height: 568 } });
  const { page } = phone;
  const failure = page.getByRole('alert').filter({ hasText: 'couldn’t be read' });
  await phone.start();
  await goPremium(phone);
  await phone.sync();

  await test.step('a silent server is told from a lost connection', async () => {
    await page.route(`${backend.url}/**`, (route) => route.abort());
    await show(phone, '/payments');
    await expect(phone.text(/^The server isn’t answering/)).toBeVisible();
    await page.unrouteAll();
  });

  await test.step('a footer’s work goes on when the phone is turned', async () => {
    await page.route(`${backend.url}/v1/accounts/**`, () => {});
    await follow(phone, ['/settings/download', 'Download ZIP']);
    for (const [width, height] of [
      [568, 320],
      [320, 568],
    ]) {
      await page.setViewportSize({ width, height });
      await settle(phone);
    }
    await phone.tap('Cancel');
    await page.unrouteAll();
  });

  await phone.setOnline(false);
  for (const path of EMPTY_PATHS) {
    const reads = await holdReads(phone);
    await show(phone, path);
    await expect(inView(phone), `${path} while it loads`).toBeVisible();
    await reads.fail();
    await settle(phone);
    await reads.mend();
    if (await reads.wereMade()) {
      expect
        .soft(await inView(phone).innerText(), `${path} has read no amount`)
        .not.toMatch(/\$\d/);
      await failure.getByText('Try again').click();
      await expect(failure, path).toHaveCount(0);
    }
    await inspectAsItIs(phone, `empty: ${path}`);
    const lines = (await inView(phone).innerText()).split('\n');
    expect.soft(lines.length, `${path} says more than its title`).toBeGreaterThan(1);
  }

  await expect(phone.button('Sync: Offline')).toBeVisible();
  await expect(page.locator('[role=main]:visible'), 'tabs that the Tab key reaches').toHaveCount(1);

  await test.step('an error that stops a save comes into view', async () => {
    await show(phone, '/transaction/new');
    await phone.field('Note').focus();
    await expect(phone.field('Amount')).not.toBeInViewport();
    await phone.tap('Save');
    await expect(phone.field('Amount')).toBeInViewport();
  });

  await test.step('a sheet asks before it loses what was typed', async () => {
    await follow(phone, ['/alerts', 'Add a limit']);
    await phone.field('Limit for each month').fill('100');
    await page.mouse.click(160, 10);
    await phone.tap('Keep editing');
    await expect(phone.field('Limit for each month')).toHaveValue('100');
    await follow(phone, ['Close', 'Discard']);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});
