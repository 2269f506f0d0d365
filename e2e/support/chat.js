import { connectRiders, expect, ridersNamed } from './fixtures.js';
import { button } from './locators.js';

export const bubble = (page, text) => page.getByTestId('message').filter({ hasText: text });

export const pinnedRide = (page) => page.getByRole('region', { name: 'Ride plan' });

export const messageBox = (page) => page.getByRole('textbox', { name: 'Message' });

export async function write(page, text) {
  await messageBox(page).fill(text);
  await button(page, 'Send').click();
}

/** Ana has accepted Ben's request. `say` writes to her as Ben. */
export async function anaAndBen(server, request) {
  const [ana, ben] = await ridersNamed(server, 'Ana', 'Ben');
  const chatId = await connectRiders(ben, ana, request);
  const socket = await ben.connect();
  return { ana, ben, chatId, path: `/chats/${chatId}`, say: (text) => socket.say(chatId, text) };
}

/** What the server holds of a chat. */
export const storedTexts = async (rider, chatId) =>
  (await rider.get(`/chats/${chatId}/messages`)).items.map(({ text }) => text);

/** The messages in view, from the top. The list recycles its rows, so the DOM's order is no guide. */
export const messagesInView = (page) =>
  page.getByTestId('messages').evaluate((list) => {
    const frame = list.getBoundingClientRect();
    return [...list.querySelectorAll('[data-testid=message]')]
      .map((row) => ({ text: row.innerText, box: row.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > frame.top && box.top < frame.bottom)
      .sort((one, other) => one.box.top - other.box.top)
      .map(({ text, box }) => ({ text, top: Math.round(box.top) }));
  });

/** Scrolls the messages, and waits for the list to have drawn. */
export const scrollMessages = (page, by) =>
  page.getByTestId('messages').evaluate(async (list, pixels) => {
    list.scrollTop += pixels;
    await new Promise((resolve) => setTimeout(resolve, 150));
  }, by);

export const numbers = (count) => Array.from({ length: count }, (_, index) => index + 1);

const numberOf = ({ text }) => Number(text.match(/#(\d+)/)[1]);

export const unsent = (page) => page.getByTestId('unsent');

/** Scrolls back to a numbered message, and returns the numbers on the way, from the top. */
export async function scrollUpTo(page, oldest) {
  const seen = new Set();
  await expect(async () => {
    const inView = (await messagesInView(page)).map(numberOf);
    inView.reverse().forEach((number) => seen.add(number));
    await scrollMessages(page, -250);
    expect(seen.has(oldest)).toBe(true);
  }).toPass({ intervals: [0] });
  return [...seen].reverse();
}
