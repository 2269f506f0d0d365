import { startTestServer } from '../../server/tests/support/testServer.js';
import { SCREENS, setScene } from './scene.js';

// The real server in a process of its own, for the app's jest tests, which cannot import it.

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
process.on('disconnect', () => server.stop().then(() => process.exit()));
process.send({ url: server.url, screens: SCREENS, ...(await setScene(server)) });
