import { parentPort, workerData } from 'node:worker_threads';
import chunk from 'lodash/chunk.js';
import { Refusal } from '../../errors.js';
import { UPLOADS } from '../entities/index.js';
import { readFile } from './readFile.js';

const ROWS_PER_MESSAGE = 2_000;

try {
  const { bytes, entity } = workerData;
  const { rows, ...file } = readFile(Buffer.from(bytes), UPLOADS[entity]);
  chunk(rows, ROWS_PER_MESSAGE).forEach(some =>
    parentPort.postMessage({ json: JSON.stringify(some) }),
  );
  parentPort.postMessage({ file });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort.postMessage({
    refusal: [error.status, error.code, error.message],
  });
}
