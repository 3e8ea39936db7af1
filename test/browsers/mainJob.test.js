import { test } from 'node:test';
import { signIn } from '../support/browser.js';
import { MAIN_JOB, playMainJob, START } from '../support/mainJob.js';
import { PASSWORD, startServer } from '../support/server.js';
import { firefox, webkit } from './support/engines.js';
import { openWindow } from './support/openWindow.js';

for (const [name, engine] of Object.entries({
  Firefox: firefox,
  WebKit: webkit,
})) {
  test(`in ${name}, ${MAIN_JOB}`, async t => {
    const server = await startServer({ now: START });
    const pages = [];
    t.after(() =>
      Promise.all(pages.map(page => page.close())).finally(server.stop),
    );
    await playMainJob(server, {
      async open(email, width) {
        const page = await openWindow(engine, server, width);
        pages.push(page);
        await signIn(page, { email, password: PASSWORD });
        return page;
      },
      goOffline: page => page.setOnline(false),
      goOnline: page => page.setOnline(true),
    });
  });
}
