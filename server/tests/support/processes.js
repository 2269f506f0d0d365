import { execFileSync } from 'node:child_process';

/** The ids of the processes whose command line holds this text, such as a data folder. */
export const processesNaming = (text) =>
  execFileSync('ps', ['-A', '-ww', '-o', 'pid=,args='], { encoding: 'utf8' })
    .split('\n')
    .filter((line) => line.includes(text))
    .map((line) => parseInt(line));
