import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setFlagsFromString } from 'node:v8';
import { readAside } from '../../server/uploads/reader/readAside.js';

// Limits the threads started from here on.
setFlagsFromString('--max-old-space-size=48');

test('a file that exhausts the reader’s memory is a 413, and the next is still read', async () => {
  const read = body =>
    readAside(Buffer.from(`name,price\n${body}`), 'products');
  await assert.rejects(read(`${'ab,'.repeat(60)}\n`.repeat(100_000)), {
    status: 413,
    message: /too little memory/,
  });
  assert.equal((await read('Product,5\n'.repeat(4_000))).rows.length, 4_000);
});
