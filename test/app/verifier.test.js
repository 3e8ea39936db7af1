import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  makeVerifier,
  matchesVerifier,
} from '../../src/Controller/Session/verifier.js';

const PASSWORD = 'cafe\u0301 डॉक्टर 💊';
// As version 1 stored it.
const STORED = {
  salt: 'ffa9d69e-da37-4250-bfa6-5d877d20f71e',
  cost: { N: 8192, r: 8, p: 1, dkLen: 32 },
  hash: '4074288bf1a95b591ab2c6f21e8ae6ef8e059ca430fa93b8185214cc40d2172c',
};

test('a version 1 verifier still matches, and a new one costs as much', async () => {
  assert.equal(await matchesVerifier(PASSWORD, STORED), true);
  assert.equal(await matchesVerifier('another password', STORED), false);
  assert.deepEqual(await makeVerifier(PASSWORD, STORED.salt), STORED);
});

test('hashing lets other tasks run at least every 50 ms', async t => {
  // The hash reads the clock at each step, so this is a slow phone whatever the machine.
  let now = 0;
  t.mock.method(Date, 'now', () => (now += 1));
  const gaps = [];
  let lastTurn = 0;
  const takeTurn = () => {
    gaps.push(now - lastTurn);
    lastTurn = now;
  };
  let next = setImmediate(function again() {
    takeTurn();
    next = setImmediate(again);
  });
  await makeVerifier(PASSWORD, STORED.salt, { ...STORED.cost, N: 512 });
  clearImmediate(next);
  takeTurn();
  assert.ok(now > 1_000 && Math.max(...gaps) <= 50, `Stalls: ${gaps}`);
});
