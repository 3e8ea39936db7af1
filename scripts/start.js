import { main } from './lib/run.js';
import { ensurePackages, ensureWebApp } from './lib/setUp.js';

await main(async () => {
  await ensurePackages();
  await ensureWebApp();
  // In this process, so that it gets our arguments and signals.
  await import('../server/cli.js');
});
