import { once } from 'node:events';
import net from 'node:net';
import { WebSocket } from 'ws';
import { FakeTcpModule } from '../../dev/fakes/devices/FakeTcpModule';
import { createRelayTcpModule } from '../../dev/tcp-adapter/createRelayTcpModule';
import { startTcpAdapter } from '../../dev/tcp-adapter/startTcpAdapter';
import { TcpTransport } from '../../src/core/devices/transports/TcpTransport';
import { createTestDeviceManager, TCP_READER } from '../support/devices/createTestDeviceManager';
import { nodeTcpTransport, startLoopbackServer } from '../support/devices/loopbackTcp';
import { waitUntil } from '../support/waitUntil';

// Node 20 has no global WebSocket.
globalThis.WebSocket = WebSocket;

const cleanups = [];
afterEach(async () => {
  while (cleanups.length > 0) await cleanups.pop()();
});

async function startServer(start) {
  const server = await start();
  cleanups.push(server.close);
  return server;
}

async function connectReader(port, transport = nodeTcpTransport) {
  const context = await createTestDeviceManager(
    { ...TCP_READER, port },
    { transports: { wifiSerial: transport } },
  );
  cleanups.push(() => context.devices.close());
  await waitUntil(() => context.getStatus().state !== 'connecting');
  return context;
}

describe('TcpTransport', () => {
  test('reports a closed port as refused', async () => {
    const { port, close } = await startLoopbackServer();
    await close();

    const { getStatus } = await connectReader(port);

    expect(getStatus().failure).toBe('refused');
  });

  test('reports a reset connection as lost', async () => {
    const { port, sockets } = await startServer(startLoopbackServer);
    const { getStatus } = await connectReader(port);
    await waitUntil(() => sockets.size === 1);

    sockets.forEach((socket) => socket.resetAndDestroy());
    await waitUntil(() => getStatus().state !== 'connected');

    expect(getStatus()).toMatchObject({ state: 'disconnected', isLost: true });
  });

  test('delivers every line that precedes the end of the stream, in order', async () => {
    const { port, sockets } = await startServer(startLoopbackServer);
    const { getStatus, listValues } = await connectReader(port);
    await waitUntil(() => sockets.size === 1);
    const values = Array.from({ length: 20_000 }, (_, index) => `Bé${index}`);

    sockets.forEach((socket) => socket.end(`${values.join('\r\n')}\r\n`));
    await waitUntil(() => getStatus().isLost);

    expect(listValues()).toEqual(values);
  });
});

describe('the stand-in adapter', () => {
  const startAdapter = () => startServer(() => startTcpAdapter({ port: 0, relayPort: 0 }));

  /** Writes one line on a new connection, as `nc` does. */
  const writeLine = (port) => once(net.connect(port, '127.0.0.1').end('A1\r\n').resume(), 'close');

  test('passes a line to an app on TCP', async () => {
    const { port } = await startAdapter();
    const { readings, listValues } = await connectReader(port);

    await writeLine(port);
    await waitUntil(() => readings.length > 0);

    expect(listValues()).toEqual(['A1']);
  });

  test('passes a line to the preview through the relay', async () => {
    const { port, relayPort } = await startAdapter();
    const tcpModule = createRelayTcpModule(`ws://127.0.0.1:${relayPort}`, new FakeTcpModule());
    const transport = new TcpTransport({ tcpModule, localNetworkDeniedPattern: /EPERM/ });
    const { readings, listValues } = await connectReader(TCP_READER.port, transport);

    // Nothing reports when the WebSocket has opened, so the line is repeated until it arrives.
    await waitUntil(async () => (await writeLine(port)) && readings.length > 0);

    expect(listValues()[0]).toBe('A1');
  });

  test('rejects a port that is in use', async () => {
    const { port } = await startAdapter();

    await expect(startTcpAdapter({ port, relayPort: 0 })).rejects.toMatchObject({
      code: 'EADDRINUSE',
    });
  });
});
