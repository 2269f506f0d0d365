import { installIfStale } from './lib/install.js';
import { announce, endWithNpm } from './lib/run.js';
import { buildWebIfStale } from './lib/webApp.js';

endWithNpm();
installIfStale();
await buildWebIfStale();

announce('Starting the server');
// In this process, so that signals reach the server with nothing in between.
process.argv.splice(2, 0, 'local');
await import('../server/cli.js');
