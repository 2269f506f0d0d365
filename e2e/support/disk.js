import { expect } from '@playwright/test';

/** All that the phone has stored, as text. */
export const onDisk = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** Waits until the phone has stored these words, so that they are there after a restart. */
export const expectOnDisk = (page, words) => expect.poll(() => onDisk(page)).toContain(words);

/** Waits until the service worker holds the app's own files. */
export const expectKept = (page) =>
  expect.poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);
