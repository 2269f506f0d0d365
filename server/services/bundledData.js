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

/** The sets of resorts that lifts or pistes join, by the id of each member. */
export const AREAS = new Map(
  readRows('areas.csv').flatMap((row) => {
    const area = { ...row, resortIds: splitList(row.resortIds) };
    return area.resortIds.map((id) => [id, area]);
  }),
);

/** A resort's id, with those of the others in its area. */
export const linkedIdsOf = (resortId) => AREAS.get(resortId)?.resortIds ?? [resortId];

export const resortIdsInScope = (resortId, scope) =>
  scope === 'area' ? linkedIdsOf(resortId) : [resortId];

export const readPasses = () => readRows('passes.csv');

export const bundledResortsDigest = () =>
  createHash('sha256').update(readText('resorts.csv')).digest('hex');
