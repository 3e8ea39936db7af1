import { on } from 'node:events';
import { setImmediate as breathe } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { Refusal, tooLarge } from '../../errors.js';
import { UPLOADS } from '../entities/index.js';
import { checkUnpackedSize, isWorkbook } from './archive.js';
import { readFile } from './readFile.js';

// Below this, reading a file takes less time than starting a thread.
const THREAD_FROM_BYTES = 32 * 1024;
const MOST_MEMORY_MB = 1024;

let queue = Promise.resolve();

async function readInThread(bytes, entity, choices) {
  await checkUnpackedSize(bytes);
  const worker = new Worker(new URL('./worker.js', import.meta.url), {
    workerData: { bytes, entity, choices },
    resourceLimits: { maxOldGenerationSizeMb: MOST_MEMORY_MB },
    execArgv: [],
  });
  const rows = [];
  for await (const [{ json, file, refusal }] of on(worker, 'message')) {
    if (refusal) throw new Refusal(...refusal);
    if (file) return { ...file, rows };
    rows.push(...JSON.parse(json));
    await breathe();
  }
}

function explain(error) {
  if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
  throw tooLarge(
    'The server has too little memory to read this file. Check that it is a plain list, or split it into several.',
  );
}

// Reads a file without holding up other requests. Large ones take turns, which bounds the memory.
export async function readAside(bytes, entity, choices) {
  if (bytes.length < THREAD_FROM_BYTES && !isWorkbook(bytes))
    return readFile(bytes, UPLOADS[entity], choices);
  const reading = queue
    .then(() => readInThread(bytes, entity, choices))
    .catch(explain);
  queue = reading.then(
    () => {},
    () => {},
  );
  return reading;
}
