import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { launchBrowser, seriousFaults } from '../support/browser.js';
import { pageOf, see } from '../support/controls.js';
import { startDemoServer } from '../support/demo.js';

const server = await startDemoServer({
  now: '2027-03-10T16:30:00+05:30',
  reps: 3,
  outletsPerRep: 20,
  products: 4,
  months: 1,
});
const browser = await launchBrowser();
after(() => browser.close().finally(server.stop));

const LOOKS = [
  ['rep1', 390, 'light'],
  ['manager1', 1440, 'dark'],
  ['admin', 1440, 'light'],
];

async function settle(page) {
  await page.getByRole('main').waitFor();
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[aria-label=Loading]')].every(
      spinner => !spinner.checkVisibility(),
    ),
  );
}

for (const [login, width, colorScheme] of LOOKS) {
  test(`no screen in the menu of ${login} has a serious accessibility fault`, async () => {
    const page = await pageOf(server, browser, `${login}@example.com`, 1440);
    const menu = page.getByRole('navigation', { name: 'Menu' });
    async function resize(to) {
      await page.setViewportSize({ width: to, height: 900 });
      await menu.waitFor({ state: to < 1024 ? 'hidden' : 'visible' });
    }
    await page.emulateMedia({ colorScheme });
    await menu.getByRole('link', { name: 'Password' }).waitFor();
    await settle(page);
    const faults = [];
    for (const link of await menu.getByRole('link').all()) {
      await link.click();
      await link.and(page.locator('[aria-current=page]')).waitFor();
      await resize(width);
      await settle(page);
      const { pathname } = new URL(page.url());
      for (const fault of await seriousFaults(page))
        faults.push(`${pathname}: ${fault}`);
      await resize(1440);
    }
    assert.deepEqual(faults, []);
    await page.close();
  });
}

test('an admin adds a user, sets a rate, and adds and removes a territory, by keyboard alone', async () => {
  const page = await pageOf(server, browser, 'admin@example.com', 1440);
  const { keyboard } = page;
  const named = (role, name) => page.getByRole(role, { name, exact: true });
  const focused = target => target.and(page.locator(':focus'));
  async function enter(role, name, key = 'Tab') {
    const target = named(role, name);
    await target.and(page.locator(':not([aria-disabled])')).waitFor();
    for (let presses = 0; !(await focused(target).count()); presses++) {
      assert.ok(presses < 60, `${key} never reached ${name}`);
      await keyboard.press(key);
    }
    await keyboard.press('Enter');
  }
  async function typeInto(field, text, key) {
    await focused(field).waitFor();
    await keyboard.type(text);
    await keyboard.press(key);
  }
  const field = label => page.getByLabel(label, { exact: true });

  await enter('link', 'Users');
  await enter('button', 'Add user');
  // Enter saves, and a field that is still missing takes the focus.
  await typeInto(field('Name'), 'Kiran Rao', 'Enter');
  await typeInto(field('E-mail'), 'kiran@example.com', 'Tab');
  await typeInto(field('Password'), 'a long password', 'Tab');
  await enter('button', 'Reports to: No manager');
  await typeInto(named('searchbox', 'Search'), 'manager1', 'Enter');
  await focused(page.getByRole('button', { name: /^Reports to: / })).waitFor();
  await enter('button', 'Save');
  await see(page, 'Kiran Rao saved');
  const users = await server.admin.get('/admin/users');
  const userOf = login =>
    users.find(({ email }) => email === `${login}@example.com`);
  assert.equal(userOf('kiran').managerId, userOf('manager1').id);

  await enter('link', 'Allowances', 'Shift+Tab');
  await enter('button', 'Set HQ rates');
  // What is typed replaces the rate in force, which is 250.
  await focused(field('Daily amount')).waitFor();
  await page.waitForFunction(() => String(window.getSelection()) === '250');
  await typeInto(field('Daily amount'), '300', 'Enter');
  await see(page, '₹300.00');

  await enter('link', 'Territories', 'Shift+Tab');
  await enter('button', 'Add territory');
  await typeInto(field('Name'), 'Puen', 'Enter');
  await see(page, 'Saved Puen');
  await enter('button', 'Puen');
  await enter('button', 'Remove territory');
  await enter('button', 'Remove');
  await see(page, 'Removed Puen');
  assert.equal((await server.admin.get('/admin/territories')).length, 3);
  await page.close();
});

test('a table’s next page is shown from its first row, and the last page keeps the focus', async () => {
  const page = await pageOf(server, browser, 'admin@example.com', 390);
  await page.goto('/app/reports/speciality-coverage?by=doctor');
  const next = page.getByRole('button', { name: 'Next page' });
  await next.press('Enter');
  await see(page, /^21–/);
  assert.ok((await next.boundingBox()).y > page.viewportSize().height);
  while (await next.isEnabled()) await page.keyboard.press('Enter');
  await settle(page);
  await page.keyboard.press('Shift+Tab');
  assert.equal(
    await page.locator(':focus').getAttribute('aria-label'),
    'Previous page',
  );
  await page.close();
});

test('on a narrow screen, Tab goes on into the menu that was opened', async () => {
  const page = await pageOf(server, browser, 'manager1@example.com', 390);
  const menu = page.getByRole('navigation', { name: 'Menu' });
  for (const time of ['first', 'second']) {
    await page.getByRole('button', { name: 'Open menu' }).press('Enter');
    await menu.waitFor();
    await page.keyboard.press('Tab');
    assert.equal(await menu.locator(':focus').count(), 1, `the ${time} time`);
    await page.keyboard.press('Escape');
    await menu.waitFor({ state: 'hidden' });
  }
  await page.close();
});
