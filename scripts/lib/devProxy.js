import { createServer } from 'node:http';

import { createProxyServer } from 'http-proxy-3';

const OF_METRO =
  /^\/(node_modules|mobile|rules|assets|generated|_expo|hot|message|symbolicate|favicon\.ico)\b/;
const SERVER_PAGES = /^\/(moderator|policies|unsubscribe|photos|health|openapi\.json)\b/;
const APP_BASE = /^\/app\b\/*/;

// Under Metro the app's screens are at the root, where /chats is a call too. A page asks for HTML.
const isForMetro = ({ url, headers }) =>
  OF_METRO.test(url) || (headers.accept?.includes('text/html') && !SERVER_PAGES.test(url));

/** One origin in front of Metro and the server, as the built app has. */
export function createDevProxy({ serverPort, metroPort }) {
  const proxy = createProxyServer();
  const routeOf = (request) => ({
    target: isForMetro(request)
      ? `http://localhost:${metroPort}`
      : `http://127.0.0.1:${serverPort}`,
  });

  function handleRequest(request, response) {
    if (APP_BASE.test(request.url)) {
      return response.writeHead(302, { location: request.url.replace(APP_BASE, '/') }).end();
    }
    proxy.web(request, response, routeOf(request), () => {
      if (!response.headersSent) response.writeHead(503, { refresh: '1' });
      response.end('Starting');
    });
  }

  return createServer(handleRequest).on('upgrade', (request, socket, head) =>
    proxy.ws(request, socket, head, routeOf(request), () => socket.destroy()),
  );
}
