import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { registerCleanup } from './fixtures.mjs';

/** Relays TCP connections to the loopback server of `targetUrl`. */
export async function startProxy(targetUrl) {
  const url = new URL(targetUrl);
  const targetPort = Number(url.port);
  const sockets = [];

  function relayData(source, destination) {
    sockets.push(source);
    source.on('error', () => destination.destroy()).pipe(destination);
  }
  const listener = createServer((client) => {
    const target = connect(targetPort, '127.0.0.1');
    relayData(client, target);
    relayData(target, client);
  });
  await once(listener.listen(0, '127.0.0.1').unref(), 'listening');
  registerCleanup(() => sockets.forEach((socket) => socket.destroy()));

  url.port = listener.address().port;
  return {
    url: url.href,
    /** Open connections stay open but carry no more data. New connections work. */
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
  };
}
