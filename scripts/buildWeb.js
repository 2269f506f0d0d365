import { buildWebIfStale } from './lib/webApp.js';

buildWebIfStale();
