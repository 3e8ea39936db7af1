// Working the app's controls by their names. The last match is the one in the topmost screen or sheet.
import { openPage, signIn } from './browser.js';
import { PASSWORD } from './server.js';

// A signed-in page whose clock is the server's.
export async function pageOf(server, browser, email, width) {
  const page = await openPage(browser, { url: server.url, width });
  await page.clock.setSystemTime(server.clock.now());
  await signIn(page, { email, password: PASSWORD });
  return page;
}

export const see = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true }).first().waitFor();
export const seeExactly = (page, text) => see(page, text, { exact: true });

export const press = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).last().click();

export const type = (page, label, text) =>
  page
    .getByLabel(label, { exact: true })
    .and(page.locator('input, textarea'))
    .filter({ visible: true })
    .last()
    .fill(text);

export const openMenuEntry = (page, name) =>
  page
    .getByRole('navigation', { name: 'Menu' })
    .getByText(name, { exact: true })
    .last()
    .click();

// Leaves a rep on the Sync screen, once a sync has gone both ways.
export async function syncNow(page) {
  await page.goto('/app/sync');
  await Promise.all([
    page.waitForResponse(/sync\/pull/),
    press(page, 'Sync now'),
  ]);
  await page
    .getByRole('button', { name: 'Sync now', disabled: false })
    .waitFor();
}
