import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate } from '../faults/simulation/simulate.js';
import { storiesWithRestore } from '../faults/simulation/stories.js';
import { usePlainOwner } from './logins.js';

const runs = Number(process.env.SIMULATION_RUNS ?? 10);
const seed = Number(process.env.SIMULATION_SEED ?? 1);
await usePlainOwner();

test(`phones converge after a restore in ${runs} stories of seed ${seed}`, async t => {
  const counts = await simulate({ runs, seed, stories: storiesWithRestore });
  t.diagnostic(JSON.stringify(counts));
  assert.ok(counts['on the server'] && counts['days paid']);
});
