import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { SAFEGUARDS } from '../faults/simulation/safeguards.js';
import { usePlainOwner } from './logins.js';

const SCRIPT = fileURLToPath(
  new URL('../faults/simulation/withoutSafeguard.js', import.meta.url),
);
await usePlainOwner();

for (const name of Object.keys(SAFEGUARDS)) {
  test(`the simulation fails without the safeguard that ${name}`, async t => {
    const { stderr } = await promisify(execFile)(process.execPath, [
      SCRIPT,
      name,
    ]).catch(error => error);
    assert.match(stderr, /Got AssertionError.*\n[^]*simulation\/check\w+\.js/);
    t.diagnostic(/Property failed after \d+ tests/.exec(stderr)[0]);
  });
}
