import { WINDOW_DAYS } from '../../rules/index.js';
import { firstAtOrAfter } from '../services/sortedLists.js';

/** `counts` has four places for each day, by its two bits: none, morning, afternoon, all day. */
function tally(counts, fortnight, step) {
  for (let day = 0; day < WINDOW_DAYS; day += 1) {
    counts[4 * day + ((fortnight >> (2 * day)) & 3)] += step;
  }
}

const keyOf = ({ pro, id }) => `${pro ? 'a' : 'b'}${id}`;

/**
 * The listings of one resort, paid riders first and then by id. What Find reads of every rider is
 * also kept in columns of small integers, which scan many times faster than objects on the heap.
 */
export class RosterTable {
  listings = [];
  fortnights = [];
  interestBits = [];
  paidCount = 0;
  /** The listings of the paid riders who have alerts on. */
  subscribers = new Set();
  /** The listings of the riders who limit who can ask them. */
  guarded = new Set();
  #keys = [];
  #byId = new Map();
  #counts = new Int32Array(4 * WINDOW_DAYS);

  constructor(listings) {
    const inOrder = listings.toSorted((one, other) => (keyOf(one) < keyOf(other) ? -1 : 1));
    for (const listing of inOrder) this.add(listing);
  }

  #rowOf(id) {
    const listing = this.get(id);
    return listing && firstAtOrAfter(this.#keys, keyOf(listing));
  }

  get(id) {
    return this.#byId.get(id);
  }

  /** For each day, how many riders have each slot, with these listings left out. */
  countSlotsWithout(listings) {
    const counts = this.#counts.slice();
    for (const { fortnight } of listings) tally(counts, fortnight, -1);
    return Array.from({ length: WINDOW_DAYS }, (_, day) => {
      const [, am, pm, all] = counts.subarray(4 * day);
      return { am, pm, all };
    });
  }

  add(listing) {
    const row = firstAtOrAfter(this.#keys, keyOf(listing));
    this.#byId.set(listing.id, listing);
    this.#keys.splice(row, 0, keyOf(listing));
    this.listings.splice(row, 0, listing);
    this.fortnights.splice(row, 0, listing.fortnight);
    this.interestBits.splice(row, 0, listing.interestBits);
    if (listing.pro) this.paidCount += 1;
    tally(this.#counts, listing.fortnight, 1);
    if (listing.getsAlerts) this.subscribers.add(listing);
    if (listing.rider.whoCanAsk !== 'everyone') this.guarded.add(listing);
  }

  remove(id) {
    const row = this.#rowOf(id);
    if (row === undefined) return;
    tally(this.#counts, this.fortnights[row], -1);
    this.subscribers.delete(this.listings[row]);
    this.guarded.delete(this.listings[row]);
    this.#byId.delete(id);
    if (row < this.paidCount) this.paidCount -= 1;
    for (const column of [this.#keys, this.listings, this.fortnights, this.interestBits]) {
      column.splice(row, 1);
    }
  }
}
