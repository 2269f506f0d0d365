import { firstAtOrAfter } from '../services/sortedLists.js';

/**
 * The listings of one resort, in the order of their ids. What Find reads of every rider is also
 * kept in columns of small integers, which scan many times faster than objects on the heap.
 */
export class RosterTable {
  listings = [];
  fortnights = [];
  interestBits = [];
  pro = [];
  /** The listings of the paid riders who have alerts on. */
  subscribers = new Set();
  #ids = [];

  constructor(listings) {
    const inOrder = listings.toSorted((one, other) => (one.id < other.id ? -1 : 1));
    for (const listing of inOrder) this.add(listing);
  }

  rowOf(id) {
    const row = firstAtOrAfter(this.#ids, id);
    return this.#ids[row] === id ? row : undefined;
  }

  get(id) {
    return this.listings[this.rowOf(id)];
  }

  add(listing) {
    const row = firstAtOrAfter(this.#ids, listing.id);
    this.#ids.splice(row, 0, listing.id);
    this.listings.splice(row, 0, listing);
    this.fortnights.splice(row, 0, listing.fortnight);
    this.interestBits.splice(row, 0, listing.interestBits);
    this.pro.splice(row, 0, Number(listing.pro));
    if (listing.getsAlerts) this.subscribers.add(listing);
  }

  remove(id) {
    const row = this.rowOf(id);
    if (row === undefined) return;
    this.subscribers.delete(this.listings[row]);
    for (const column of [this.#ids, this.listings, this.fortnights, this.interestBits, this.pro]) {
      column.splice(row, 1);
    }
  }
}
