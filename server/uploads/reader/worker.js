import { parentPort, workerData } from 'node:worker_threads';
import chunk from 'lodash/chunk.js';
import { Refusal } from '../../errors.js';
import { UPLOADS } from '../entities/index.js';
import { isWorkbook } from './archive.js';
import { openCsv } from './csv.js';
import { readFile } from './readFile.js';

const ROWS_PER_MESSAGE = 2_000;

try {
  const { bytes, entity, choices } = workerData;
  const buffer = Buffer.from(bytes);
  // The workbook library is large, so a CSV file does not wait for it.
  const open = isWorkbook(buffer)
    ? (await import('./workbook.js')).openWorkbook
    : openCsv;
  const { rows, ...file } = readFile(buffer, UPLOADS[entity], choices, open);
  chunk(rows, ROWS_PER_MESSAGE).forEach(some =>
    parentPort.postMessage({ json: JSON.stringify(some) }),
  );
  parentPort.postMessage({ file });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort.postMessage({
    refusal: [error.status, error.code, error.message, error.details],
  });
}
