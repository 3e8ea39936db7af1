import { buildApp } from './app.js';
import { Problem } from './errors.js';

// Serves until the process is told to stop. Resolves to the web app's address.
export async function listen(database, { port, host }) {
  const app = await buildApp(database);
  app.addHook('onClose', () => database.close());
  try {
    await app.listen({ port, host });
  } catch (error) {
    await app.close();
    throw error.code === 'EADDRINUSE'
      ? new Problem(`Port ${port} is in use. Set PORT to another one.`)
      : error;
  }
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => app.close());
  return `${app.listeningOrigin}/app/`;
}
