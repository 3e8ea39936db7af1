import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'vite';
import { ROOT } from '../../../scripts/lib/run.js';
import { startRelay } from '../../support/relay.js';
import Locator from './Locator.js';
import { until } from './until.js';

async function bundleProbe(server) {
  const [{ output }] = await build({
    root: ROOT,
    configFile: false,
    logLevel: 'error',
    define: { CLOCK_OFFSET_MS: server.clock.now() - Date.now() },
    build: {
      write: false,
      lib: {
        entry: 'test/browsers/support/probe.js',
        name: 'unused',
        formats: ['iife'],
      },
    },
  });
  return output[0].code;
}

// The app in one of `engines`, on the server's clock, with as much of a Playwright page as the main job
// uses. `close` rejects if the page threw or broke the security policy.
export async function openWindow(engine, server, width = 390) {
  const probe = await bundleProbe(server);
  const relay = await startRelay(server.url);
  // As part of the app's own script, the probe is also there offline.
  const [, script] = readFileSync(join(ROOT, 'dist/index.html'), 'utf8').match(
    /<script type="module"[^>]* src="([^"]+)"/,
  );
  relay.rewrite[script] = code => `${probe};${code}`;
  const window = await engine({ width, height: 900 });

  async function setOnline(online) {
    await until('the service worker', () =>
      window.evaluate('Boolean(navigator.serviceWorker.controller)'),
    );
    relay.cut = !online;
    await window.evaluate(`probe.setOnline(${online})`);
  }

  await window.goto(relay.url);
  return Object.assign(new Locator(window), {
    keyboard: window,
    goto: path => window.goto(new URL(path, relay.url).href),
    waitForResponse(pattern) {
      const earlier = relay.answered.length;
      return until(pattern, () =>
        relay.answered.slice(earlier).some(url => pattern.test(url)),
      );
    },
    setOnline,
    async close() {
      try {
        assert.deepEqual(await window.evaluate('probe.faults()'), []);
      } finally {
        relay.stop();
        await window.close();
      }
    },
  });
}
