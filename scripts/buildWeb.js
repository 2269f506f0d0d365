import { buildWebIfStale } from './lib/webApp.js';

await buildWebIfStale();
