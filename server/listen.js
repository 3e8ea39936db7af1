import { buildApp } from './app.js';
import { serveTasks } from './commands/tasks.js';
import { Problem } from './errors.js';

const STOP_WITHIN_MS = 8_000;

// Work that is cut off here was never acknowledged, and the database rolls it back.
function stop(app) {
  setTimeout(() => {
    console.error('Stopped without waiting any longer for the database.');
    process.exit();
  }, STOP_WITHIN_MS).unref();
  return app.close();
}

// Serves until the process is told to stop. Resolves to the web app's `address`, and the signal `stopping`.
export async function listen(database, { port, host, accessLog }) {
  const stopping = new AbortController();
  // A log that cannot be written, as on a full disk, must not end the server.
  for (const stream of [process.stdout, process.stderr])
    stream.on('error', () => {});
  const app = await buildApp(database, {
    accessLog: accessLog && (line => process.stdout.write(line)),
  });
  const stopTasks =
    database.dataDir && (await serveTasks(database, stopping.signal));
  app.addHook('onClose', async () => {
    await stopTasks?.();
    await database.close();
  });
  await app.ready();
  try {
    await app.listen({ port, host });
  } catch (error) {
    await app.close();
    throw error.code === 'EADDRINUSE'
      ? new Problem(`Port ${port} is in use. Set PORT to another one.`)
      : new Problem(
          `Cannot listen on ${host}, port ${port} (${error.message}). Check HOST and PORT.`,
        );
  }
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => {
      stopping.abort();
      stop(app);
    });
  return { address: `${app.listeningOrigin}/app/`, stopping: stopping.signal };
}
