#!/usr/bin/env node
import { InvalidArgumentError, program } from 'commander';

import { StartupError } from './services/startupError.js';
import { version } from './version.js';

const DEFAULT_PORT = 4000;

function parsePort(text) {
  if (!/^\d+$/.test(text) || text > 65535) throw new InvalidArgumentError('Use 0 to 65535.');
  return Number(text);
}

/** Loads a command only when it is run, so that --help answers at once. */
const run =
  (path, name) =>
  async (...args) =>
    (await import(path))[name](...args);

const serverCommand = (name, description) =>
  program
    .command(name)
    .description(description)
    .option('--port <number>', 'the port to listen on', parsePort, DEFAULT_PORT)
    .option('--data <folder>', 'where the database is kept');

program.name('ski-buddy').version(version);

serverCommand('local', 'try it on this machine, with sample riders and the code 123456')
  .option('--no-samples', 'start without sample riders')
  .option('--lan', 'listen on the network, and print random codes here')
  .action(run('./commands/local.js', 'runLocal'));

serverCommand('serve', 'run for real riders; needs SMTP_URL, MAIL_FROM and PUBLIC_URL').action(
  run('./commands/serve.js', 'runServe'),
);

program
  .command('resorts')
  .description('manage the list of resorts')
  .command('import <file>')
  .description('add resorts from an OpenSkiMap CSV export')
  .option('--data <folder>', 'where the database is kept')
  .action(run('./commands/importResorts.js', 'importResorts'));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
