#!/usr/bin/env node
import { readConfig } from './config.js';
import { Problem } from './errors.js';
import { version } from './version.js';

const COMMANDS = {
  serve: { module: 'serve', help: 'start the server' },
  demo: {
    module: 'demo',
    help: 'start it with an invented company, in a folder of its own',
  },
  backup: {
    module: 'backup',
    argument: 'FILE',
    help: 'write the database and assets to one file',
  },
  restore: {
    module: 'restore',
    argument: 'FILE',
    help: 'replace the database with a backup',
  },
  'reset-password': {
    module: 'resetPassword',
    argument: 'EMAIL',
    help: 'give a user a new password and print it',
  },
};

const USAGE = [
  'Usage: pharma-crm COMMAND\n',
  ...Object.entries(COMMANDS).map(
    ([name, { argument = '', help }]) =>
      `  ${`${name} ${argument}`.padEnd(22)}${help}`,
  ),
  '\nSettings: PORT, HOST, DATA_DIR, BACKUP_DIR, DATABASE_URL, REPLICA_URL, ADMIN_EMAIL, ADMIN_PASSWORD, TIME_ZONE, ACCESS_LOG',
].join('\n');

async function main([name, ...values]) {
  if (
    name === 'help' ||
    [name, ...values].some(word => ['--help', '-h'].includes(word))
  )
    return console.log(USAGE);
  if (name === '--version') return console.log(version);
  const command = Object.hasOwn(COMMANDS, name) && COMMANDS[name];
  if (!command || values.length !== (command.argument ? 1 : 0))
    throw new Problem(USAGE);
  const { default: run } = await import(`./commands/${command.module}.js`);
  return run(readConfig(process.env), ...values);
}

try {
  await main(process.argv.slice(2));
} catch (error) {
  console.error(
    error instanceof Problem || error.code
      ? error.message || error.code
      : error,
  );
  process.exit(1);
}
