import { main, node } from './lib/run.js';
import { ensurePackages, ensureWebApp } from './lib/setUp.js';

await main(async () => {
  await ensurePackages();
  await ensureWebApp();
  await node(['server/cli.js', ...process.argv.slice(2)]);
});
