import { after, test } from 'node:test';
import { goOffline, goOnline, launchBrowser } from '../support/browser.js';
import { pageOf } from '../support/controls.js';
import { MAIN_JOB, playMainJob, START } from '../support/mainJob.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: START });
const browser = await launchBrowser();
after(() => browser.close().finally(server.stop));

test(MAIN_JOB, () =>
  playMainJob(server, {
    open: (email, width) => pageOf(server, browser, email, width),
    goOffline,
    goOnline,
  }),
);
