import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Node accepts one connection for each listening handle in a turn of the event loop (nodejs/node#57364).
// Under load the rest would time out in the system's queue, where they can be neither served nor refused.
// With many more handles than this, the turns grow long and chat slows.
const COPIES = 15;

/** The only way to copy a handle in Node is to send it to another process. */
async function copiesOf(handle) {
  const echo = spawn(process.execPath, ['-e', "process.on('message', process.send)"], {
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const copies = [];
  while (copies.length < COPIES) {
    echo.send('copy', handle);
    const [, copy] = await once(echo, 'message');
    copies.push(copy);
  }
  echo.disconnect();
  await once(echo, 'exit');
  return copies;
}

/** Lets a listening server accept several connections in a turn. Returns the way to stop that. */
export async function addAcceptors(http, backlog) {
  const { allowHalfOpen, noDelay } = http;
  const handOver = (socket) => http.emit('connection', socket);
  const acceptors = (await copiesOf(http._handle)).map((handle) =>
    createServer({ allowHalfOpen, noDelay }, handOver).listen(handle, backlog),
  );
  return () => Promise.all(acceptors.map((acceptor) => once(acceptor.close(), 'close')));
}
