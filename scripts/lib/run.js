import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const MOBILE = path.join(ROOT, 'mobile');

export const announce = (step) => console.error(`\n▸ ${step}`);

/** Runs a command in view, and ends this process if it fails. */
export function run(command, args, options) {
  const { status, error } = spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** On Windows npm is a batch file, which only a shell can start. */
export const NPM_OPTIONS = { cwd: ROOT, shell: process.platform === 'win32' };

/** The arguments for `run` or `spawn` that call Expo's CLI, with no calls home. */
export const expo = (args, { env, ...options } = {}) => [
  process.execPath,
  [createRequire(path.join(MOBILE, 'package.json')).resolve('expo/bin/cli'), ...args],
  {
    cwd: MOBILE,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  },
];

/** npm hands a signal to the shell that runs the script, and some shells die without passing it on. */
export function endWithNpm() {
  if (!process.env.npm_lifecycle_event) return;
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === shell) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 200).unref();
}
