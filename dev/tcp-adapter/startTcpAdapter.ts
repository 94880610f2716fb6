import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { createWebSocketStream, WebSocketServer } from 'ws';
import { LOOPBACK_HOST, RELAY_PORT, TCP_ADAPTER_PORT } from './ports';

interface TcpAdapter {
  port: number;
  relayPort: number;
  close(): Promise<void>;
}

/**
 * Starts a stand-in for a Wi-Fi serial adapter on loopback. What one client writes reaches every
 * other client, so `nc` can act as the reader. The preview joins through the WebSocket relay.
 * Port 0 selects a free port. Rejects if a port is in use.
 */
export async function startTcpAdapter({
  port = TCP_ADAPTER_PORT,
  relayPort = RELAY_PORT,
} = {}): Promise<TcpAdapter> {
  const clients = new Set<Duplex>();

  function addClient(client: Duplex): void {
    clients.add(client);
    client.on('data', (bytes: Uint8Array) => {
      for (const other of clients) if (other !== client) other.write(bytes);
    });
    client.on('error', () => client.destroy());
    client.on('end', () => client.destroy());
    client.on('close', () => clients.delete(client));
  }

  const server = createServer(addClient).listen(port, LOOPBACK_HOST);
  const relay = new WebSocketServer({ host: LOOPBACK_HOST, port: relayPort });
  relay.on('connection', (webSocket) => addClient(createWebSocketStream(webSocket)));

  async function close(): Promise<void> {
    clients.forEach((client) => client.destroy());
    await Promise.all([
      new Promise((resolve) => server.close(resolve)),
      new Promise((resolve) => relay.close(resolve)),
    ]);
  }

  try {
    await Promise.all([once(server, 'listening'), once(relay, 'listening')]);
  } catch (error) {
    await close();
    throw error;
  }
  return {
    port: (server.address() as AddressInfo).port,
    relayPort: (relay.address() as AddressInfo).port,
    close,
  };
}
