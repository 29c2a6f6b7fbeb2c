import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Forwards a loopback port to the host and port of `targetUrl`, so that a test
 * can interrupt PostgreSQL or SMTP without stopping them.
 */
export async function startTcpProxy(testContext, targetUrl) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  let state = 'forwarding';

  function forwardData(source, destination) {
    sockets.add(source);
    source.on(
      'data',
      chunk => state === 'forwarding' && destination.write(chunk),
    );
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.end());
  }

  const server = createServer(downstream => {
    if (state === 'disconnected') {
      downstream.resetAndDestroy();
      return;
    }
    const upstream = connect(target.port || 5432, target.hostname);
    forwardData(downstream, upstream);
    forwardData(upstream, downstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function destroySockets() {
    state = 'disconnected';
    sockets.forEach(socket => socket.destroy());
    sockets.clear();
  }
  testContext.after(() => {
    destroySockets();
    server.close();
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    /** Closes every connection and resets new ones. */
    destroySockets,
    /** Keeps connections open and discards their data. */
    dropTraffic: () => (state = 'dropping'),
    restore: () => (state = 'forwarding'),
  };
}
