import { test } from 'node:test';
import { attach, demoFile } from '../support/assets.js';
import { signIn } from '../support/browser.js';
import { addRep, setUpCompany } from '../support/company.js';
import { press, see } from '../support/controls.js';
import { MAIN_JOB, playMainJob, START } from '../support/mainJob.js';
import { PASSWORD, startServer } from '../support/server.js';
import { firefox, webkit } from './support/engines.js';
import { openWindow } from './support/openWindow.js';

const ENGINES = { Firefox: firefox, WebKit: webkit };

async function start(t, engine) {
  const server = await startServer({ now: START });
  const pages = [];
  t.after(() =>
    Promise.all(pages.map(page => page.close())).finally(server.stop),
  );
  async function open(email, width) {
    const page = await openWindow(engine, server, width);
    pages.push(page);
    await signIn(page, { email, password: PASSWORD });
    return page;
  }
  return { server, open };
}

for (const [name, engine] of Object.entries(ENGINES)) {
  test(`in ${name}, ${MAIN_JOB}`, async t => {
    const { server, open } = await start(t, engine);
    await playMainJob(server, {
      open,
      goOffline: page => page.setOnline(false),
      goOnline: page => page.setOnline(true),
    });
  });

  test(`in ${name}, a downloaded PDF opens offline`, async t => {
    const { server, open } = await start(t, engine);
    const { admin, products } = await setUpCompany(server);
    await attach(admin, products[0], 'Leaflet', demoFile('leaflet.pdf'));
    const page = await open((await addRep(server)).user.email);
    await see(page, /^Last sync/);
    await press(page, 'Detailing');
    await press(page, 'Download all');
    await see(page, /^Downloaded$/);
    await page.setOnline(false);
    await page.goto('/app/detailing');
    await press(page, /Leaflet/);
    await page.getByRole('img', { name: 'Leaflet, page 1' }).waitFor();
  });
}
