import { once } from 'node:events';
import net from 'node:net';
import { TcpTransport } from '../../../src/core/devices/transports/TcpTransport';

/** The production TCP transport on Node's `net`. */
export const nodeTcpTransport = new TcpTransport({
  tcpModule: net,
  localNetworkDeniedPattern: /EPERM/,
});

/** Starts a server on a free loopback port and tracks its open sockets and received bytes. */
export async function startLoopbackServer() {
  const sockets = new Set<net.Socket>();
  const receivedBytes: number[] = [];
  const server = net.createServer((socket) => {
    sockets.add(socket);
    socket.on('data', (bytes) => receivedBytes.push(...bytes));
    socket.on('error', () => socket.destroy());
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as net.AddressInfo).port,
    sockets,
    receivedBytes,
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
