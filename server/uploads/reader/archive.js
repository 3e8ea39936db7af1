// Tells a workbook from text, and measures it before it is unpacked into memory.
import { finished } from 'node:stream/promises';
import yauzl from 'yauzl';
import { invalid, Refusal, tooLarge } from '../../errors.js';

const MOST_UNPACKED_MB = 100;
const MOST_PARTS = 2_000;
const SIGNATURES = { zipped: '504b0304', xls: 'd0cf11e0' };

const signatureOf = bytes => bytes.toString('hex', 0, 4);

export const isWorkbook = bytes =>
  Object.values(SIGNATURES).includes(signatureOf(bytes));

export const unreadableWorkbook = () =>
  invalid(
    'This workbook cannot be opened. If it has a password, remove it. Otherwise save it again as .xlsx.',
  );

async function measure(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  let size = 0;
  for await (const entry of archive.eachEntry()) {
    size += entry.uncompressedSize;
    if (size > MOST_UNPACKED_MB * 2 ** 20 || archive.entryCount > MOST_PARTS) {
      throw tooLarge(
        `The workbook unpacks to more than ${MOST_UNPACKED_MB} MB or ${MOST_PARTS.toLocaleString('en')} parts. Remove its other sheets, or split it into several.`,
      );
    }
    // The stream fails as soon as a part is larger than it claims to be.
    await finished((await archive.openReadStreamPromise(entry)).resume());
  }
}

export async function checkUnpackedSize(bytes) {
  if (signatureOf(bytes) !== SIGNATURES.zipped) return;
  await measure(bytes).catch(error => {
    throw error instanceof Refusal ? error : unreadableWorkbook();
  });
}
