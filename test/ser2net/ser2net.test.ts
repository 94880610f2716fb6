import { once } from 'node:events';
import net from 'node:net';
import { createTestDeviceManager, TCP_READER } from '../support/devices/createTestDeviceManager';
import { nodeTcpTransport } from '../support/devices/loopbackTcp';
import { waitUntil } from '../support/waitUntil';
import { startSer2net } from './startSer2net';

let ser2net;
let context;
/** What the current connection has received, before any framing. */
let streamText;

afterEach(async () => {
  await context.devices.close();
  await ser2net.close();
});

const recordingTransport = {
  connect(device, listener, signal) {
    streamText = '';
    const onBytes = (bytes) => {
      streamText += String.fromCharCode(...bytes);
      listener.onBytes(bytes);
    };
    return nodeTcpTransport.connect(device, { ...listener, onBytes }, signal);
  },
};

async function connectReader(fields) {
  context = await createTestDeviceManager(
    { ...TCP_READER, port: ser2net.port, ...fields },
    { transports: { wifiSerial: recordingTransport } },
  );
}

/** ser2net discards serial data until it has opened the port, which its banner shows. */
const waitUntilPortIsOpen = () => waitUntil(() => /Linux\)\r\n\r\n|\*HELLO\*/.test(streamText));

async function sendReading(data) {
  const readingCount = context.readings.length;
  await waitUntilPortIsOpen();
  await ser2net.writeSerial(data);
  await waitUntil(() => context.readings.length > readingCount);
}

test.each([
  ['a raw port', {}],
  ['an RFC 2217 port', { accepter: 'telnet(rfc2217),tcp' }],
  ['a greeting without a line ending', { banner: String.raw`\x2aHELLO\x2a` }],
])('reads a line and nothing else through %s', async (_name, options) => {
  ser2net = await startSer2net(options);
  await connectReader();

  await sendReading('ABC123\r\n');

  expect(context.listValues()).toEqual(['ABC123']);
});

test('reads a binary frame', async () => {
  ser2net = await startSer2net();
  await connectReader({ protocol: 'r200' });

  await sendReading(Buffer.from('AA02220011C73000E28068900000500E88C6A4A7119B29DD', 'hex'));

  expect(context.listValues()).toEqual(['E28068900000500E88C6A4A7']);
});

test('polls a scale and reads its answer', async () => {
  ser2net = await startSer2net();
  await connectReader({ parser: 'weight', pollCommand: 'SI' });
  await waitUntilPortIsOpen();

  context.clock.advanceByMs(1_000);
  await waitUntil(async () => (await ser2net.readSerial()).includes('SI\r\n'));
  await sendReading('S S      18.45 kg\r\n');

  expect(context.listValues()).toEqual(['18.45']);
});

test('reconnects after the adapter restarts and drops the partial line', async () => {
  ser2net = await startSer2net();
  await connectReader();
  await sendReading('A1\r\npartial');

  await ser2net.stopAdapter();
  await waitUntil(() => context.getStatus().isLost);
  await ser2net.startAdapter();
  context.clock.advanceByMs(2_000);
  await sendReading('B2\r\n');

  expect(context.listValues()).toEqual(['A1', 'B2']);
});

test('reopens the connection on returning to the foreground without an error', async () => {
  ser2net = await startSer2net();
  await connectReader();
  await sendReading('A1\r\n');

  context.appLifecycle.setForeground(true);
  await sendReading('B2\r\n');

  expect(context.listValues()).toEqual(['A1', 'B2']);
});

test('posts nothing while another client holds the port', async () => {
  ser2net = await startSer2net();
  const otherClient = net.connect(ser2net.port, '127.0.0.1');
  await once(otherClient, 'data');

  await connectReader();
  await waitUntil(() => context.getStatus().isLost);
  otherClient.destroy();

  expect(streamText).toMatch(/already in use/);
  expect(context.readings.filter(({ kind }) => kind === 'value')).toEqual([]);
});
