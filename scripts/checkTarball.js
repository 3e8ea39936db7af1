// Installs the packed server outside the checkout, and does the main job on it.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from './lib/freePort.js';
import { main, npm } from './lib/run.js';
import { inScratchFolder } from './lib/scratch.js';
import { ensurePackages, ensureWebApp } from './lib/setUp.js';

const START_DEADLINE_MS = 120_000;
const ADMIN = { email: 'admin@example.com', password: randomUUID() };
const REP = { email: 'rep@example.com', password: randomUUID() };

async function install(folder) {
  const quiet = '--loglevel=error';
  await npm(['pack', '--ignore-scripts', quiet, '--pack-destination', folder]);
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  await npm(['install', '--no-audit', '--no-fund', quiet, `./${tarball}`], {
    cwd: folder,
  });

  const lockfile = readFileSync(join(folder, 'package-lock.json'), 'utf8');
  assert.deepEqual(
    Object.keys(JSON.parse(lockfile).packages).filter(path =>
      /node_modules\/@?react/.test(path),
    ),
    [],
    'The server must install without React Native.',
  );
}

async function whileServing(folder, work) {
  const port = await freePort();
  const origin = `http://127.0.0.1:${port}`;
  const server = spawn('node_modules/.bin/pharma-crm', ['serve'], {
    cwd: folder,
    stdio: 'inherit',
    env: {
      PATH: process.env.PATH,
      PORT: port,
      TIME_ZONE: 'UTC',
      ADMIN_EMAIL: ADMIN.email,
      ADMIN_PASSWORD: ADMIN.password,
    },
  });
  const ended = once(server, 'exit');
  const healthy = () =>
    fetch(`${origin}/health`).then(
      reply => reply.ok,
      () => false,
    );
  try {
    const deadline = Date.now() + START_DEADLINE_MS;
    while (!(await healthy())) {
      assert.equal(server.exitCode, null, 'The server ended while starting.');
      assert.ok(Date.now() < deadline, 'The server did not become healthy.');
      await sleep(250);
    }
    await work(origin);
  } finally {
    server.kill();
    await ended;
  }
}

async function checkWebApp(origin) {
  const page = await fetch(origin);
  assert.equal(page.url, `${origin}/app/`);
  const [, path] = (await page.text()).match(/<script[^>]* src="([^"]+)"/);
  const script = await fetch(new URL(path, page.url));
  assert.match(script.headers.get('content-type'), /javascript/);
  await script.arrayBuffer();
}

async function signIn(origin, account) {
  let token;
  async function request(path, body) {
    const reply = await fetch(origin + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await reply.text();
    assert.ok(reply.ok, `${path} answered ${reply.status}: ${text}`);
    return JSON.parse(text);
  }
  ({ token } = await request('/auth/login', account));
  return request;
}

async function checkMainJob(origin) {
  const { v5 } = await import('uuid');
  const admin = await signIn(origin, ADMIN);
  const territory = await admin('/admin/territories', {
    name: 'East',
    routeAreas: [{ name: 'Town', category: 'HQ', distanceKm: 5 }],
  });
  const { id: repId } = await admin('/admin/users', {
    ...REP,
    name: 'Test Rep',
    role: 'rep',
    territoryIds: [territory.id],
  });

  const rep = await signIn(origin, REP);
  const { serverTime: time, today: date } = await rep('/sync/pull');
  const [dcrId, outletId] = [v5(date, repId), randomUUID()];
  const routeAreaId = territory.routeAreas[0].id;
  const { results } = await rep('/sync/push', {
    outlets: [{ id: outletId, type: 'doctor', name: 'Dr Test', routeAreaId }],
    dcrs: [{ id: dcrId, date, state: 'closed', km: 40 }],
    calls: [{ id: randomUUID(), dcrId, outletId, time }],
  });
  assert.deepEqual(
    results.map(({ status, message }) => message ?? status),
    ['ok', 'ok', 'ok'],
  );

  const { rows } = await admin(
    `/admin/reports/daily-activity?from=${date}&to=${date}`,
  );
  assert.deepEqual(
    rows.map(row => [row.repId, row.state, row.doctorCalls, row.km]),
    [[repId, 'closed', 1, 40]],
  );
}

await main(() =>
  inScratchFolder(async folder => {
    await ensurePackages();
    await ensureWebApp();
    await install(folder);
    await whileServing(folder, async origin => {
      await checkWebApp(origin);
      await checkMainJob(origin);
    });
    console.log("The installed server took a rep's day to the admin's report.");
  }),
);
