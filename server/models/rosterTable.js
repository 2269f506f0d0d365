/**
 * The listings of one resort. What Find reads of every rider is also kept in columns of small
 * integers, which scan many times faster than objects that are spread over the heap.
 */
export class RosterTable {
  listings = [];
  fortnights = [];
  interestBits = [];
  pro = [];
  /** The listings of the paid riders who have alerts on. */
  subscribers = new Set();
  #rowById = new Map();

  rowOf(id) {
    return this.#rowById.get(id);
  }

  get(id) {
    return this.listings[this.rowOf(id)];
  }

  add(listing) {
    this.#write(this.listings.length, listing);
    if (listing.getsAlerts) this.subscribers.add(listing);
  }

  /** The last row takes the place of the one that goes. */
  remove(id) {
    const row = this.rowOf(id);
    if (row === undefined) return;
    this.subscribers.delete(this.listings[row]);
    this.#write(row, this.listings.at(-1));
    this.#rowById.delete(id);
    for (const column of [this.listings, this.fortnights, this.interestBits, this.pro])
      column.pop();
  }

  #write(row, listing) {
    this.#rowById.set(listing.id, row);
    this.listings[row] = listing;
    this.fortnights[row] = listing.fortnight;
    this.interestBits[row] = listing.interestBits;
    this.pro[row] = Number(listing.pro);
  }
}
