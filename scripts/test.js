// npm test                       every suite but `postgres`
// npm test -- server app         those suites
// npm test -- journeys/offline   the files of a suite whose path starts so
// npm test -- server --postgres  on a throw-away PostgreSQL, not the embedded one
import { existsSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, sep } from 'node:path';
import { parseArgs } from 'node:util';
import { CommandError, installed, main, node, ROOT } from './lib/run.js';
import {
  ensureChromium,
  ensureOtherBrowsers,
  ensurePackages,
  ensurePostgres,
  ensureWebApp,
} from './lib/setUp.js';

const CORES = availableParallelism();

const nodeTest = concurrency => files =>
  node([
    // A test's database is gone before optimising its WebAssembly would pay off.
    '--wasm-tiering-budget=200000000',
    '--test',
    '--test-reporter=spec',
    '--test-timeout=600000',
    `--test-concurrency=${concurrency}`,
    ...files,
  ]);

const jest = files =>
  node([
    installed('jest/bin/jest.js'),
    `--maxWorkers=${Math.min(CORES, 4)}`,
    '--runTestsByPath',
    ...files,
  ]);

const SUITES = {
  domain: { start: nodeTest(CORES) },
  server: { start: nodeTest(CORES) },
  app: { start: nodeTest(CORES) },
  faults: { start: nodeTest(CORES) },
  screens: { start: jest },
  // A journey keeps a browser and a server busy.
  journeys: {
    start: nodeTest(Math.max(2, Math.floor(CORES / 2))),
    needs: [ensureChromium, ensureWebApp],
  },
  // WebKit's driver exists only for Linux.
  browsers: {
    start: nodeTest(1),
    needs: [ensureOtherBrowsers, ensureWebApp],
    byName: process.platform !== 'linux',
  },
  postgres: { start: nodeTest(CORES), needs: [ensurePostgres], byName: true },
};

function testFiles(suite) {
  const folder = join(ROOT, 'test', suite);
  return (existsSync(folder) ? readdirSync(folder, { recursive: true }) : [])
    .filter(path => path.endsWith('.test.js'))
    .map(path => `test/${suite}/${path.replaceAll(sep, '/')}`)
    .sort();
}

function plan(selection) {
  const prefix = selection.replace(/^test\//, '');
  const [name] = prefix.split('/');
  if (!Object.hasOwn(SUITES, name)) {
    throw new CommandError(
      `There is no suite "${name}". Choose from ${Object.keys(SUITES).join(', ')}.`,
    );
  }
  const files = testFiles(name).filter(f => f.startsWith(`test/${prefix}`));
  return { ...SUITES[name], label: prefix, files };
}

async function runSuite({ label, files, needs = [], start }) {
  console.log(`\n== ${label}`);
  const began = Date.now();
  let outcome = 'passed';
  try {
    if (files.length === 0) {
      throw new CommandError(`No test file matches test/${label}.`);
    }
    for (const ensure of needs) {
      await ensure();
    }
    await start(files);
  } catch (error) {
    console.error(error.message);
    outcome = 'FAILED';
    process.exitCode = 1;
  }
  return `${label}: ${outcome} in ${Math.round((Date.now() - began) / 1000)} s`;
}

await main(async () => {
  const { values, positionals } = parseArgs({
    options: { postgres: { type: 'boolean' } },
    allowPositionals: true,
  });
  const everything = Object.keys(SUITES).filter(name => !SUITES[name].byName);
  const suites = (positionals.length > 0 ? positionals : everything).map(plan);
  await ensurePackages();

  let cluster;
  if (values.postgres) {
    await ensurePostgres();
    const { startPostgres } = await import('../test/support/postgres.js');
    cluster = await startPostgres();
    process.env.TEST_DATABASE_URL = cluster.url;
    console.log(`Testing on PostgreSQL ${cluster.version}`);
  }

  const summary = [];
  for (const suite of suites) {
    summary.push(await runSuite(suite));
  }
  await cluster?.stop();
  console.log(`\n${summary.join('\n')}`);
});
