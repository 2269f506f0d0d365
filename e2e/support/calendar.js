import { expect } from './fixtures.js';

const LETTERS = { am: 'M', pm: 'A', all: 'D' };
const SPOKEN = { morning: 'am', afternoon: 'pm', 'all day': 'all' };

export const gridOf = (page) => page.getByRole('group', { name: 'My next 14 days' });

/** A day of the grid, by its number in the month. */
export const dayOf = (page, number) =>
  gridOf(page).getByRole('button', { name: new RegExp(`^\\w+,? ${number} `) });

// A fortnight is written as 14 letters: M for morning, A for afternoon, D for all day, or a dot.
const lettersOf = (slots) => slots.map((slot) => LETTERS[slot] ?? '.').join('');

export const spokenDays = (page) =>
  gridOf(page)
    .getByRole('button')
    .evaluateAll((days) => days.map((day) => day.getAttribute('aria-label')));

export function expectShown(page, letters) {
  const slotIn = (label) => SPOKEN[label.match(/morning|afternoon|all day/)?.[0]];
  return expect.poll(async () => lettersOf((await spokenDays(page)).map(slotIn))).toBe(letters);
}

export function expectStored(rider, letters, resortId = rider.user.homeResortId) {
  async function stored() {
    const { days } = await rider.get(`/me/availability?resortId=${resortId}`);
    return lettersOf(days.map(({ slot }) => slot));
  }
  return expect.poll(stored).toBe(letters);
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags the mouse over these days in turn. */
export async function dragOver(page, first, ...rest) {
  await dayOf(page, first).hover();
  await page.mouse.down();
  for (const number of rest) {
    const { x, y } = await centreOf(dayOf(page, number));
    await page.mouse.move(x, y, { steps: 6 });
  }
  await page.mouse.up();
}

/** Slides a finger in a straight line. Playwright's own touchscreen only taps. */
export async function swipe(page, from, to) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const between = (axis, share) => from[axis] + (to[axis] - from[axis]) * share;
  await touch('touchStart', from);
  for (let step = 1; step <= 8; step += 1) {
    await touch('touchMove', { x: between('x', step / 8), y: between('y', step / 8) });
  }
  await touch('touchEnd');
}
