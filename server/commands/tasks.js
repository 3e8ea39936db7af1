// The work of the commands that may run beside a server. Only one process can open the embedded
// database, so a server that has it open does the work for them. It takes such requests on a
// loopback port, from whoever can read the key that it leaves in the data folder.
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

// Resolves to a function that stops it.
export async function serveTasks(database) {
  const key = newToken();
  const server = http.createServer(async (request, response) => {
    if (hashToken(request.headers.authorization ?? '') !== hashToken(key))
      return response.writeHead(403).end('{"problem":"The key is not right."}');
    try {
      const { name, input } = await json(request);
      response.end(
        JSON.stringify({ result: await TASKS[name](database, input) }),
      );
    } catch (error) {
      response.end(JSON.stringify({ problem: error.message }));
    }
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

async function askServer(dataDir, task) {
  const { port, key } = JSON.parse(fs.readFileSync(keyFile(dataDir)));
  const request = http.request({
    host: HOST,
    port,
    method: 'POST',
    agent: false,
    headers: { authorization: key },
  });
  const [response] = await once(request.end(JSON.stringify(task)), 'response');
  const { result, problem } = await json(response);
  if (problem) throw new Problem(problem);
  return result;
}

// A mistyped DATA_DIR must not pass for an empty company.
export function requireDatabase({ url, dataDir }) {
  if (!url && !fs.existsSync(path.join(dataDir, 'database'))) {
    throw new Problem(
      `There is no database in ${path.resolve(dataDir)}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }
}

export async function runTask(options, name, input) {
  let database;
  try {
    database = await openForCommand(options);
  } catch (error) {
    if (error.code === 'folderInUse' && fs.existsSync(keyFile(options.dataDir)))
      return askServer(options.dataDir, { name, input });
    throw error;
  }
  try {
    // A server that was killed left its key behind.
    if (database.dataDir) fs.rmSync(keyFile(database.dataDir), { force: true });
    return await TASKS[name](database, input);
  } finally {
    await database.close();
  }
}
