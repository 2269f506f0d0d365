import { controlSignal } from './signal.js';
import { paceTaps } from './thumb.js';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  // A worker would answer in place of the tests' routes. Tests of opening without signal turn it on.
  serviceWorkers: 'block',
  locale: 'en-GB',
  timezoneId: 'Europe/Zurich',
};

export const signedInAs = ({ token, accountId }, origin) => ({
  cookies: [],
  origins: [
    { origin, localStorage: [{ name: 'session', value: JSON.stringify({ token, accountId }) }] },
  ],
});

/**
 * Opens the app at `path` in a browser of its own, with its clock set by the server's. It is signed
 * in if a `rider` is given. Other options are Playwright's, such as `colorScheme` or `timezoneId`.
 */
export async function openPhone(browser, server, { rider, path = '/', ...options } = {}) {
  const context = await browser.newContext({
    ...PHONE,
    storageState: rider && signedInAs(rider, server.url),
    ...options,
  });
  await context.clock.install({ time: server.clock.now() });
  await paceTaps(context);
  const signal = await controlSignal(context, options);
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));

  const visit = (route) => page.goto(`${server.url}/app${route}`);
  await visit(path);
  return { page, context, rider, signal, errors, visit };
}
