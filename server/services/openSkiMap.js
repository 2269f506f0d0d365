import { readFile } from 'node:fs/promises';

import Papa from 'papaparse';

import { StartupError } from './startupError.js';

const COLUMNS = ['name', 'country', 'status', 'has_downhill', 'lat', 'lng', 'sources'];
const HEADER_LINE = /^.*has[_ ]downhill.*$/im;
const ANSWERS = { yes: true, true: true, no: false, false: false, '': false };

// Since November 2025 these columns are plural, and list every place that an area reaches.
const SINGULARS = new Map([
  ['countries', 'country'],
  ['regions', 'region'],
]);

function columnName(title) {
  const name = title.trim().toLowerCase().replace(' ', '_');
  return SINGULARS.get(name) ?? name;
}

const firstOf = (places = '') => places.split(';')[0].trim();
const tidy = (cell = '') => cell.normalize().replace(/\s+/g, ' ').trim();

async function readText(file) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
  } catch (error) {
    if (error instanceof TypeError)
      throw new StartupError(`${file} is not UTF-8 text. Save it as "CSV UTF-8".`);
    throw new StartupError(`Cannot read ${file}: ${error.message}`);
  }
}

/** The rows under the header, each with its `number` as a spreadsheet shows it. */
function rowsOf(text) {
  const header = HEADER_LINE.exec(text);
  if (!header)
    throw new StartupError(
      'This is not an OpenSkiMap ski_areas.csv: it has no has_downhill column.',
    );
  const headerNumber = text.slice(0, header.index).split('\n').length;
  const { delimiter } = Papa.parse(header[0]).meta;
  const { data, errors } = Papa.parse(text.slice(header.index), { delimiter });
  if (errors.length > 0)
    throw new StartupError(`Row ${headerNumber + errors[0].row}: ${errors[0].message}.`);

  const [titles, ...rows] = data.map((cells) => cells.map(tidy));
  const columns = titles.map(columnName);
  const missing = COLUMNS.filter((column) => !columns.includes(column));
  if (missing.length > 0)
    throw new StartupError(`The file lacks these columns: ${missing.join(', ')}.`);

  return rows.flatMap((cells, at) => {
    const number = headerNumber + 1 + at;
    if (!cells.some(Boolean)) return [];
    if (
      cells.length < columns.findLastIndex(Boolean) + 1 ||
      cells.slice(columns.length).some(Boolean)
    ) {
      throw new StartupError(
        `Row ${number} has ${cells.length} cells, but the header has ${columns.length}.`,
      );
    }
    return {
      ...Object.fromEntries(columns.map((column, index) => [column, cells[index]])),
      number,
    };
  });
}

const badCell = (row, column, expected) =>
  new StartupError(`Row ${row.number}: ${column} is "${row[column]}", but must be ${expected}.`);

function degreesIn(row, column, reach) {
  const degrees = Number(row[column].replace(',', '.'));
  if (row[column] && Math.abs(degrees) <= reach) return degrees;
  throw badCell(row, column, `a number from -${reach} to ${reach}`);
}

function reasonToSkip(row) {
  const hasDownhill = ANSWERS[row.has_downhill.toLowerCase()];
  if (typeof hasDownhill !== 'boolean') throw badCell(row, 'has_downhill', 'yes or no');
  if (!hasDownhill) return 'not downhill';
  if (row.status.toLowerCase() !== 'operating') return `status "${row.status}"`;
  if (!/[\p{L}\p{N}]/u.test(row.name)) return 'unnamed';
}

function toArea(row) {
  // One cell holds the name in every language.
  const names = [...new Set(row.name.split(/,\s/).map(tidy).filter(Boolean))];
  const name = names.find((it) => /\p{Script=Latin}/u.test(it)) ?? names[0];
  return {
    name,
    aliases: names.filter((it) => it !== name),
    countryName: firstOf(row.country),
    region: firstOf(row.region),
    lat: degreesIn(row, 'lat', 90),
    lng: degreesIn(row, 'lng', 180),
    lifts: Number.parseInt(row.lift_count, 10) || 0,
    sources: row.sources.match(/https?:[^\s,;]+/g) ?? [],
  };
}

/** The named, operating downhill areas of an export, and how many rows were skipped for each reason. */
export async function readOpenSkiMap(file) {
  const text = await readText(file);
  const areas = [];
  const skipped = {};
  for (const row of rowsOf(text.replace(/\r\n?/g, '\n'))) {
    const reason = reasonToSkip(row);
    if (reason) skipped[reason] = (skipped[reason] ?? 0) + 1;
    else areas.push(toArea(row));
  }
  return { areas, skipped };
}
