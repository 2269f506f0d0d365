import { readdirSync } from 'node:fs';
import path from 'node:path';

export const filesIn = (folder, skipped = /^\./) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped.test(name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? filesIn(file, skipped) : [file];
    });
