import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

const readText = (name) => readFileSync(new URL(`../data/${name}`, import.meta.url), 'utf8');
const readRows = (name) => Papa.parse(readText(name), { header: true, skipEmptyLines: true }).data;
const splitList = (cell) => (cell ? cell.split('|') : []);

/** The file lists the best-known resorts first, so a row's position is its rank. */
export function readBundledResorts() {
  return readRows('resorts.csv').map((row, rank) => ({
    ...row,
    aliases: splitList(row.aliases),
    lat: Number(row.lat),
    lng: Number(row.lng),
    passIds: splitList(row.passIds),
    rank,
  }));
}

export const readPasses = () => readRows('passes.csv');

export const bundledResortsDigest = () =>
  createHash('sha256').update(readText('resorts.csv')).digest('hex');
