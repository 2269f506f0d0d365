import { expect } from '@playwright/test';

/** All that the phone has stored, as text. */
export const onDisk = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** Waits until the phone has stored these words, so that they are there after a restart. */
export const expectOnDisk = (page, words) => expect.poll(() => onDisk(page)).toContain(words);
