import { createFakeDeviceServices } from '../../dev/fakes/devices/createFakeDeviceServices';
import { useBrowser } from '../support/browser/useBrowser';
import { nodeTcpTransport, startLoopbackServer } from '../support/devices/loopbackTcp';
import { waitUntil } from '../support/waitUntil';

const { openScanPage } = useBrowser();

let server: Awaited<ReturnType<typeof startLoopbackServer>>;
beforeEach(async () => {
  server = await startLoopbackServer();
});
afterEach(() => server.close());

async function openPageWithTcpReader() {
  const deviceServices = createFakeDeviceServices({ transport: nodeTcpTransport });
  const fixture = await openScanPage({
    rules: [{ selector: '#sku' }],
    device: { port: server.port },
    services: { deviceServices },
  });
  return {
    ...fixture,
    getState: () => fixture.runtime.devices.store.getState().statuses.reader.state,
  };
}

async function writeToApp(text: string) {
  await waitUntil(() => server.sockets.size === 1);
  server.sockets.forEach((socket) => socket.write(text));
}

test('posts a line from a real socket', async () => {
  const { expectValue } = await openPageWithTcpReader();

  await writeToApp('SKU-1\r\n');

  await expectValue('#sku', 'SKU-1');
});

test('reports an oversized line and posts the next one', async () => {
  const { expectLog } = await openPageWithTcpReader();

  await writeToApp(`${'x'.repeat(5000)}\r\nSKU-1\r\n`);

  await expectLog('status', ['error', 'posted']);
});

test('shows a dropped socket, reconnects, and discards the half line', async () => {
  const { getState, expectLog } = await openPageWithTcpReader();
  await writeToApp('HALF');

  server.sockets.forEach((socket) => socket.end());
  await waitUntil(() => getState() === 'disconnected');
  await waitUntil(() => getState() === 'connected');
  await writeToApp('SKU-1\r\n');

  await expectLog('parsedValue', ['SKU-1']);
});
