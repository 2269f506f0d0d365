import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { fortnightOf, nextSlot, sharedSlot, slotAt, supersedes, windowFrom } from '../index.js';

const TODAY = '2027-02-10';
const slots = fc.constantFrom(null, 'am', 'pm', 'all');

test('a day cycles through none, morning, afternoon and all day', () => {
  assert.deepEqual([null, 'am', 'pm', 'all'].map(nextSlot), ['am', 'pm', 'all', null]);
});

test('two riders share the part of a day that both have', () => {
  assert.equal(sharedSlot('all', 'all'), 'all');
  assert.equal(sharedSlot('all', 'am'), 'am');
  assert.equal(sharedSlot('am', 'pm'), null);
  assert.equal(sharedSlot('pm', undefined), null);
});

test('a packed fortnight gives back each of its days', () => {
  const property = fc.property(fc.array(slots, { minLength: 14, maxLength: 14 }), (marks) => {
    const days = windowFrom(TODAY).map((date, index) => ({ date, slot: marks[index] }));
    const packed = fortnightOf([{ date: '2027-02-24', slot: 'all' }, ...days], TODAY);
    assert.deepEqual(
      marks.map((_, index) => slotAt(packed, index)),
      marks,
    );
  });
  fc.assert(property, { seed: 14 });
});

test('edits to a day end the same in any order, with repeats and ties', () => {
  const edits = fc.array(
    fc.record({ slot: slots, editedAt: fc.nat(5) }, { noNullPrototype: true }),
    { minLength: 1 },
  );
  const withArrivals = edits.chain((made) =>
    fc.tuple(
      fc.constant(made),
      fc.shuffledSubarray([...made, ...made], { minLength: 2 * made.length }),
    ),
  );
  const winnerOf = (list) => list.reduce((kept, edit) => (supersedes(edit, kept) ? edit : kept));

  const property = fc.property(withArrivals, ([made, arrived]) => {
    assert.deepEqual(winnerOf(arrived), winnerOf(made));
    assert.equal(winnerOf(arrived).editedAt, Math.max(...made.map((edit) => edit.editedAt)));
  });
  fc.assert(property, { seed: 14, numRuns: 500 });
});
