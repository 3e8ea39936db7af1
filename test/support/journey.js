// A company with a browser on it, for journeys that each bring their own users.
import { after } from 'node:test';
import { goOnline, launchBrowser } from './browser.js';
import { setUpCompany } from './company.js';
import { pageOf, see } from './controls.js';
import { startServer } from './server.js';

export async function startWithBrowser(now) {
  const server = await startServer({ now });
  const browser = await launchBrowser();
  after(() => browser.close().finally(server.stop));
  async function open(t, { user }, width) {
    const page = await pageOf(server, browser, user.email, width);
    t.after(() => page.close());
    if (user.role === 'rep') await see(page, /^Last sync/);
    return page;
  }

  return { ...(await setUpCompany(server)), server, browser, open };
}

export async function reconnect(page, words) {
  await page.goto('/app/sync');
  await goOnline(page);
  await see(page, words);
}

export const held = async (rep, list) => (await rep.pull()).changes[list] ?? [];
export const amountsOf = async rep =>
  (await held(rep, 'expenses')).map(line => [line.month, line.amount]).sort();
