import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate } from './simulation/simulate.js';
import {
  storiesOfCorrections,
  storiesOfRivalEdits,
} from './simulation/stories.js';

const runs = Number(process.env.SIMULATION_RUNS ?? 80);
const seed = Number(process.env.SIMULATION_SEED ?? 1);

test(`nothing is lost, paid twice or leaked in ${runs} stories of seed ${seed}`, async t => {
  const counts = await simulate({
    runs,
    seed,
    onProgress: soFar => console.log(`Story ${soFar.runs} of ${runs}`),
  });
  t.diagnostic(JSON.stringify(counts));
  for (const name of [
    'on the server',
    'refused in view',
    'days paid',
    'kills',
    'failed syncs',
  ])
    assert.ok(counts[name], `No story had any: ${name}`);
});

test(`every day’s pay and status follow its corrections in ${runs} stories of seed ${seed}`, async t => {
  const counts = await simulate({ runs, seed, stories: storiesOfCorrections });
  t.diagnostic(JSON.stringify(counts));
  for (const name of [
    'closes lapsed: field',
    'closes lapsed: meeting',
    'closes lapsed: leave',
    'closes lapsed: not worked',
    'days locked again',
    'days adjusted',
    'plans rejected',
    'revised days rejected',
    'revised days paid',
    'half days paid',
    'leave rejected',
    'leave cancelled',
  ])
    assert.ok(counts[name], `No story had any: ${name}`);
});

const rivalRuns = Math.ceil(runs / 4);
test(`no phone overwrites another unasked in ${rivalRuns} stories of seed ${seed}`, async t => {
  const counts = await simulate({
    runs: rivalRuns,
    seed,
    stories: storiesOfRivalEdits,
  });
  t.diagnostic(JSON.stringify(counts));
  assert.ok(counts['conflicts in view'] && counts['replaced by a later edit']);
});
