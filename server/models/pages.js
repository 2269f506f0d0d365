import { z } from 'zod';

import { Refusal } from '../../rules/index.js';

const OFFSET = z.int().nonnegative();
const INSTANT_AND_ID = z.tuple([z.iso.datetime().transform((text) => new Date(text)), z.string()]);

export const cursorAt = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

/** The position that a cursor holds, or undefined on the first page. */
export function positionOf(cursor, schema) {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw Refusal.ofField('cursor', 'That cursor is not from this list.');
  }
}

/** Cuts a page from up to `limit + 1` rows. The extra row only shows that there are more. */
export function cutPage(rows, limit, positionAfter) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? cursorAt(positionAfter(items.at(-1))) : null };
}

/** A page of a list that is already in memory. */
export function pageOfList(list, { limit, cursor }) {
  const offset = positionOf(cursor, OFFSET) ?? 0;
  return cutPage(list.slice(offset, offset + limit + 1), limit, () => offset + limit);
}

/** A page of what a pipeline gives. */
export async function pageByOffset(table, pipeline, { limit, cursor }) {
  const offset = positionOf(cursor, OFFSET) ?? 0;
  const rows = await table.aggregate([...pipeline, { $skip: offset }, { $limit: limit + 1 }]);
  return cutPage(rows, limit, () => offset + limit);
}

/** A page of a collection in the order of one date field, such as `{ createdAt: -1 }`. */
export async function pageByDate(table, filter, order, { limit, cursor }, projection) {
  const [[field, direction]] = Object.entries(order);
  const [instant, id] = positionOf(cursor, INSTANT_AND_ID) ?? [];
  const beyond = direction > 0 ? '$gt' : '$lt';
  const rest = {
    $or: [{ [field]: { [beyond]: instant } }, { [field]: instant, _id: { [beyond]: id } }],
  };

  const options = { sort: { ...order, _id: direction }, limit: limit + 1, projection };
  const rows = await table.find(cursor ? { $and: [filter, rest] } : filter, options);
  return cutPage(rows, limit, (last) => [last[field], last._id]);
}

export const mapPage = (page, view) => ({ ...page, items: page.items.map(view) });
