// A backup file is gzip-compressed JSON, one value a line:
//   {kind, format, schema, takenAt}   `schema` is the number of the last migration applied
//   {table, columns}                  for each table, followed by any number of
//   [[text or null, …], …]            its rows, each value as PostgreSQL prints it
//   {end: true}
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import zlib from 'node:zlib';
import { flush } from '../db/flush.js';
import { latestSchema } from '../db/migrate.js';
import { Problem } from '../errors.js';

const KIND = 'pharma-crm-backup';
const FORMAT = 1;
const LINE_LIMIT = 256 * 1024 * 1024;

// `parts` yields {table, columns} and, as JSON text, lists of rows. The file appears only when it is whole.
export async function writeBackupFile(file, header, parts) {
  const aside = `${file}.${randomUUID()}.partial`;
  async function* lines() {
    yield `${JSON.stringify({ kind: KIND, format: FORMAT, ...header })}\n`;
    for await (const part of parts)
      yield `${typeof part === 'string' ? part : JSON.stringify(part)}\n`;
    yield '{"end":true}\n';
  }
  try {
    const handle = await fs.promises.open(aside, 'wx', 0o600);
    await pipeline(
      lines,
      zlib.createGzip({ level: 1 }),
      handle.createWriteStream({ flush: true }),
    );
    fs.renameSync(aside, file);
    flush(path.dirname(file));
  } catch (error) {
    fs.rmSync(aside, { force: true });
    throw error.syscall
      ? new Problem(`${file} could not be written (${error.code}).`)
      : error;
  }
}

const refused = (file, why) =>
  new Problem(`${file} ${why}. Nothing was changed.`);
const DAMAGED = 'is cut short or damaged';
const FOREIGN = 'is not a Pharma CRM backup';

async function* linesOf(file) {
  const text = connect(
    fs.createReadStream(file),
    zlib.createGunzip(),
    () => {},
  );
  let line = '';
  let started = false;
  try {
    for await (const chunk of text.setEncoding('utf8')) {
      const [rest, ...later] = chunk.split('\n');
      line += rest;
      if (line.length > LINE_LIMIT) throw new RangeError();
      for (const next of later) {
        started = true;
        yield line;
        line = next;
      }
    }
  } catch (error) {
    if (error.syscall) throw refused(file, `could not be read (${error.code})`);
    throw refused(
      file,
      started || error.code === 'Z_BUF_ERROR' ? DAMAGED : FOREIGN,
    );
  }
}

async function checkHeader(file, header) {
  if (header?.kind !== KIND) throw refused(file, FOREIGN);
  if (header.format > FORMAT || header.schema > (await latestSchema()))
    throw refused(
      file,
      'was made by a newer release. Upgrade Pharma CRM first',
    );
  return header;
}

// Yields the header, then what writeBackupFile took as `parts`. Throws unless the file is whole.
export async function* readBackupFile(file) {
  let header;
  let ended = false;
  const parse = line => {
    try {
      return JSON.parse(line);
    } catch {
      throw refused(file, header ? DAMAGED : FOREIGN);
    }
  };
  for await (const line of linesOf(file)) {
    if (header) {
      const part = line.startsWith('[') ? line : parse(line);
      ended = Boolean(part.end);
      if (!ended) yield part;
    } else {
      yield (header = await checkHeader(file, parse(line)));
    }
  }
  if (!ended) throw refused(file, header ? DAMAGED : FOREIGN);
}

// Reads the whole file, and resolves to its header.
export async function checkBackupFile(file) {
  let header;
  for await (const part of readBackupFile(file)) header ??= part;
  return header;
}
