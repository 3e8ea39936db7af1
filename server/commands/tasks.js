// The work of the commands that may run beside a server. Only one process can open the embedded
// database, so a server that has it open does the work for them. It takes such requests on a
// loopback port, from whoever can read the key that it leaves in the data folder.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { resetPassword } from '../auth/passwords.js';
import { hashToken, newToken } from '../auth/tokens.js';
import { backUp } from '../backup/backUp.js';
import { restore } from '../backup/restore.js';
import { Problem } from '../errors.js';
import { openForCommand } from './open.js';

const TASKS = { backUp, restore, resetPassword };
const HOST = '127.0.0.1';

const keyFile = dataDir => path.join(dataDir, 'tasks.json');

const interrupted = () => new Problem('Stopped. Nothing was changed.');

// A POST does a task, until a DELETE calls it off or its command goes away. Resolves to a function
// that ends the listening.
export async function serveTasks(database, stopping) {
  const key = newToken();
  const running = new Map();

  async function answer(request, response) {
    const { id, name, input } = await json(request);
    if (request.method === 'DELETE') return running.get(id)?.();
    const control = new AbortController();
    const callOff = () => control.abort(interrupted());
    running.set(id, callOff);
    response.once('close', callOff);
    stopping.addEventListener('abort', callOff);
    try {
      return await TASKS[name](database, { ...input, signal: control.signal });
    } finally {
      running.delete(id);
      stopping.removeEventListener('abort', callOff);
    }
  }

  const server = http.createServer(async (request, response) => {
    if (hashToken(request.headers.authorization ?? '') !== hashToken(key))
      return response.writeHead(403).end('{"problem":"The key is not right."}');
    const outcome = await answer(request, response).then(
      result => ({ result }),
      error => ({ problem: error.message }),
    );
    response.end(JSON.stringify(outcome));
  });
  await once(server.listen(0, HOST), 'listening');
  const file = keyFile(database.dataDir);
  fs.writeFileSync(file, JSON.stringify({ port: server.address().port, key }), {
    mode: 0o600,
  });
  return () => {
    fs.rmSync(file, { force: true });
    return once(server.close(), 'close');
  };
}

async function askServer(dataDir, method, task) {
  const { port, key } = JSON.parse(fs.readFileSync(keyFile(dataDir)));
  const body = JSON.stringify(task);
  const request = http.request({
    host: HOST,
    port,
    method,
    agent: false,
    headers: { authorization: key, 'content-length': Buffer.byteLength(body) },
  });
  const [response] = await once(request.end(body), 'response');
  const { result, problem } = await json(response);
  if (problem) throw new Problem(problem);
  return result;
}

// It waits for the answer even when interrupted, since the task may have been done by then.
function handToServer(dataDir, name, { signal, ...input }) {
  const id = randomUUID();
  signal.throwIfAborted();
  signal.addEventListener('abort', () =>
    askServer(dataDir, 'DELETE', { id }).catch(() => {}),
  );
  return askServer(dataDir, 'POST', { id, name, input });
}

// The first Ctrl-C rolls the task back, and a second ends this process at once.
function untilInterrupted() {
  const control = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => control.abort(interrupted()));
  return control.signal;
}

// A mistyped DATA_DIR must not pass for an empty company.
export function requireDatabase({ url, dataDir }) {
  if (!url && !fs.existsSync(path.join(dataDir, 'database'))) {
    throw new Problem(
      `There is no database in ${path.resolve(dataDir)}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }
}

export async function runTask(options, name, given) {
  const input = { ...given, signal: untilInterrupted() };
  let database;
  try {
    database = await openForCommand(options);
  } catch (error) {
    if (error.code === 'folderInUse' && fs.existsSync(keyFile(options.dataDir)))
      return handToServer(options.dataDir, name, input);
    throw error;
  }
  try {
    // A server that was killed left its key behind.
    if (database.dataDir) fs.rmSync(keyFile(database.dataDir), { force: true });
    input.signal.throwIfAborted();
    return await TASKS[name](database, input);
  } finally {
    await database.close();
  }
}
