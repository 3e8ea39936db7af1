import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { attach, demoFile } from '../support/assets.js';
import { goOffline, goOnline, launchBrowser } from '../support/browser.js';
import {
  button,
  repAtHome,
  syncedCalls,
  worklistRow,
} from '../support/calling.js';
import { setUpCompany } from '../support/company.js';
import { pageOf, see } from '../support/controls.js';
import { ADMIN, startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
const browser = await launchBrowser();
after(() => browser.close().finally(server.stop));
const { admin, today, products } = await setUpCompany(server);
const [cardiol, tussin] = products;

test('Acceptance check 9: Detailing time', async () => {
  const film = await attach(admin, cardiol, 'Film', demoFile('launch.mp4'));
  const { rep, page, doctor } = await repAtHome(server, browser);
  await worklistRow(page, doctor).click();
  await button(page, 'Show Cardiol 10').click();
  const video = page.locator('video');
  const playedTo = seconds =>
    page.waitForFunction(
      mark => document.querySelector('video')?.currentTime >= mark,
      seconds,
      { timeout: 90_000, polling: 100 },
    );

  // Neither the pause nor the 8 seconds skipped may count.
  await playedTo(1);
  await video.evaluate(player => player.pause());
  await page.waitForTimeout(4000);
  await video.evaluate(player => {
    player.currentTime += 8;
    return player.play();
  });
  await playedTo(38);
  await button(page, 'Close the player').click();
  await see(page, /^(2[7-9]|3[0-2]) s$/);
  await button(page, 'Save call').click();

  const [call] = await syncedCalls(page, rep, today);
  assert.deepEqual(call.productsDetailed, [cardiol.id]);
  const [{ assetId, seconds }] = call.detailViews;
  assert.equal(assetId, film.id);
  await page.goto(`/app/calls/${call.id}`);
  await see(page, `${seconds} s`);
  await page.close();
});

test('an admin attaches a PDF, which a rep shows offline once it is downloaded', async () => {
  const office = await pageOf(server, browser, ADMIN.email, 1440);
  await office.goto(`/app/products/${tussin.id}/assets`);
  const upload = async (name, buffer) => {
    const chooser = office.waitForEvent('filechooser');
    await button(office, 'Add a file').click();
    await (
      await chooser
    ).setFiles({ name, buffer, mimeType: 'application/pdf' });
  };
  await upload('Notes.pdf', Buffer.from('Only words'));
  await see(office, 'This file was not recognised');
  await upload('Syrup leaflet.pdf', demoFile('leaflet.pdf'));
  await button(office, 'Remove Syrup leaflet').waitFor();
  await office.close();

  const { page } = await repAtHome(server, browser);
  await goOffline(page);
  await page.goto('/app/detailing');
  await button(page, 'Syrup leaflet').click();
  await page.getByRole('dialog').getByText('Not downloaded').waitFor();
  await button(page, 'Close the player').click();
  await goOnline(page);
  await button(page, 'Download all').click();
  await button(page, /Syrup leaflet.*Downloaded/).waitFor();

  await goOffline(page);
  await page.reload();
  await button(page, 'Syrup leaflet').click();
  await page.getByRole('img', { name: 'Syrup leaflet, page 1' }).waitFor();
  await page.close();
});

test('the browser’s Back closes the player, and only then leaves the call', async () => {
  await attach(admin, cardiol, 'Leaflet', demoFile('leaflet.pdf'));
  const { page, doctor } = await repAtHome(server, browser);
  await worklistRow(page, doctor).click();
  await button(page, 'Show Cardiol 10').click();
  await page.getByRole('dialog').waitFor();
  await page.goBack();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await button(page, 'Save call').waitFor();
  await page.waitForURL(/\/call\//);
  await page.goBack();
  await worklistRow(page, doctor).waitFor();
  await page.close();
});
