import { expect } from '@playwright/test';

import { Refusal } from '../../rules/index.js';

const UNAVAILABLE = { status: 503, json: { error: new Refusal('unavailable') } };
const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

const isAppFile = (url) => url.pathname.startsWith('/app/');

/**
 * Stands between a browser and the server, and returns the controls of its signal. Without a service
 * worker the app's own files stay reachable, as an installed app's would.
 */
export async function controlSignal(context, { serviceWorkers }) {
  let state = 'good';
  const sockets = new Set();
  const held = new Set();

  await context.route(
    (url) => !LOOPBACK.includes(url.hostname) || !isAppFile(url) || serviceWorkers === 'allow',
    async (route) => {
      const { hostname } = new URL(route.request().url());
      if (!LOOPBACK.includes(hostname) || state === 'cut') return route.abort();
      if (state === 'good') return route.continue();
      if (state === 'unavailable') return route.fulfill(UNAVAILABLE);
      held.add(route);
      if (state === 'deaf') await route.fetch().catch(() => {});
    },
  );

  await context.routeWebSocket(/.*/, (page) => {
    const refused = state === 'cut' || state === 'unavailable';
    if (refused || !LOOPBACK.includes(new URL(page.url()).hostname)) return page.close();
    const server = page.connectToServer();
    sockets.add(page).add(server);
    page.onMessage((frame) => state !== 'hanging' && server.send(frame));
    server.onMessage((frame) => state === 'good' && page.send(frame));
  });

  /** Ends every call and socket that is open. The page may have given up on some already. */
  async function dropAll() {
    const endings = [
      ...[...held].map((call) => call.abort()),
      ...[...sockets].map((s) => s.close()),
    ];
    held.clear();
    sockets.clear();
    await Promise.allSettled(endings);
  }

  return {
    /** Calls fail at once and the socket drops. */
    async cut() {
      state = 'cut';
      await dropAll();
    },
    /** Every call gets a 503, and the socket drops. */
    async answerUnavailable() {
      state = 'unavailable';
      await dropAll();
    },
    /** Calls and socket frames go nowhere, and nothing says so. */
    hang() {
      state = 'hanging';
    },
    /** Calls and socket frames reach the server, but nothing comes back. */
    loseAnswers() {
      state = 'deaf';
    },
    async restore() {
      state = 'good';
      await dropAll();
    },
  };
}

/** Does something whose call arrives and whose answer is lost, and then has no signal. */
export async function loseAnswerThenSignal(signal, act, hasArrived) {
  signal.loseAnswers();
  await act();
  await expect.poll(hasArrived).toBeTruthy();
  await signal.cut();
}

/** The same, with the signal back afterwards. */
export async function loseAnswerTo(signal, ...steps) {
  await loseAnswerThenSignal(signal, ...steps);
  await signal.restore();
}
