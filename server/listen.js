import { buildApp } from './app.js';
import { serveTasks } from './commands/tasks.js';
import { Problem } from './errors.js';

// Serves until the process is told to stop. Resolves to the web app's address.
export async function listen(database, { port, host }) {
  const app = await buildApp(database);
  const stopTasks = database.dataDir && (await serveTasks(database));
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
    process.once(signal, () => app.close());
  return `${app.listeningOrigin}/app/`;
}
