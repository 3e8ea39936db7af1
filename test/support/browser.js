import assert from 'node:assert/strict';
import axe from 'axe-core';
import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/lib/programs.js';

const DESKTOP_FROM = 1024;
const WAIT_MS = 30_000;

const openPages = new WeakMap();

// `close` also closes the pages left open, so their faults are not missed.
export async function launchBrowser({ args = [] } = {}) {
  const executablePath = findChromium();
  assert.ok(executablePath, 'Install Chromium, or set CHROMIUM to its path.');
  const browser = await chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      ...args,
    ],
  });
  const pages = new Set();
  openPages.set(browser, pages);
  const close = browser.close.bind(browser);
  browser.close = () =>
    Promise.all([...pages].map(page => page.close())).finally(close);
  return browser;
}

// A page with storage of its own, as on another device. `close` rejects if
// it, or another tab of its context, threw or broke the security policy.
export async function openPage(
  browser,
  { url, width = 390, dark = false, timezoneId },
) {
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width, height: width < DESKTOP_FROM ? 844 : 900 },
    colorScheme: dark ? 'dark' : 'light',
    locale: 'en-GB',
    timezoneId,
  });
  context.setDefaultTimeout(WAIT_MS);

  const faults = [];
  context.on('weberror', event => {
    const { stack, message } = event.error();
    faults.push(stack || message);
  });
  await context.exposeFunction('reportPolicyViolation', text => {
    faults.push(text);
  });
  await context.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', event =>
      window.reportPolicyViolation(
        `${event.violatedDirective} blocked ${event.blockedURI} in ${event.sourceFile}`,
      ),
    );
  });

  const page = await context.newPage();
  const pages = openPages.get(browser);
  pages.add(page);
  page.close = async () => {
    pages.delete(page);
    await context.close();
    assert.deepEqual(faults, [], `The page had faults:\n${faults.join('\n')}`);
  };
  await page.goto(url);
  return page;
}

export async function signIn(page, { email, password }) {
  const passwordField = page.getByLabel('Password', { exact: true });
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await passwordField.waitFor({ state: 'hidden' });
}

export async function goOffline(page) {
  await page.evaluate(
    deadline =>
      new Promise((resolve, reject) => {
        const workers = navigator.serviceWorker;
        workers.addEventListener('controllerchange', () => resolve());
        setTimeout(reject, deadline, 'No service worker controls the page');
        if (workers.controller) {
          resolve();
        }
      }),
    WAIT_MS,
  );
  await page.context().setOffline(true);
}

export const goOnline = page => page.context().setOffline(false);

// One line for each element with a serious or critical accessibility fault.
export async function seriousFaults(page) {
  // Evaluated through the debugger, since the policy refuses a script tag.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run(document, { resultTypes: ['violations'], preload: false }),
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${html.slice(0, 200)} ${failureSummary.replace(/\s+/g, ' ')}`,
      ),
    );
}
