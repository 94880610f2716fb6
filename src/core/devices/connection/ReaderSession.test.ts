import {
  createTestDeviceManager,
  READER_ID,
  TCP_READER,
} from '../../../../test/support/devices/createTestDeviceManager';
import { encodeText } from '../../../../test/support/encodeText';

/** Connects a TCP reader and collects what the app writes to it as text. */
async function connectReader(fields) {
  const writes = [];
  const context = await createTestDeviceManager(
    { ...TCP_READER, ...fields },
    {
      arrange: ({ tcp }) => (tcp.onWrite = (bytes) => writes.push(new TextDecoder().decode(bytes))),
    },
  );
  return { ...context, writes };
}

describe('pollCommand', () => {
  test.each([
    ['SI', 'SI\r\n'],
    ['SI\\r', 'SI\r'],
    ['\\x1bP', '\x1bP'],
  ])('sends %j as %j once a second', async (pollCommand, expected) => {
    const { clock, writes } = await connectReader({ pollCommand });

    await clock.advanceByMsAsync(2_000);

    expect(writes).toEqual([expected, expected, expected]);
  });

  test('reopens a TCP connection after three unanswered polls', async () => {
    const { clock, tcp } = await connectReader({ pollCommand: 'SI' });
    await clock.advanceByMsAsync(2_999);
    expect(tcp.attemptCount).toBe(1);

    await clock.advanceByMsAsync(1_000);

    expect([tcp.attemptCount, tcp.socketCount]).toEqual([2, 1]);
  });

  test('keeps a connection that answers', async () => {
    const { clock, tcp } = await connectReader({ pollCommand: 'SI' });
    tcp.onWrite = () => tcp.emitBytes(encodeText('\r\n'));

    await clock.advanceByMsAsync(20_000);

    expect(tcp.attemptCount).toBe(1);
  });

  test('stops polling when the command is removed', async () => {
    const { clock, writes, updateReader } = await connectReader({ pollCommand: 'SI' });

    await updateReader({ pollCommand: null });
    await clock.advanceByMsAsync(5_000);

    expect(writes).toHaveLength(1);
  });
});

describe('inventory', () => {
  test('is absent for a protocol without one', async () => {
    const { devices, getStatus } = await connectReader();

    devices.startInventory(READER_ID);

    expect(getStatus().inventory).toBeNull();
  });

  test('sends the inventory command on start', async () => {
    const { devices, writes, getStatus } = await connectReader({ protocol: 'tslAscii' });

    devices.startInventory(READER_ID);

    expect(getStatus().inventory).toBe('running');
    expect(writes.at(-1)).toMatch(/^\.iv/);
  });

  test('stops on request', async () => {
    const { devices, getStatus } = await connectReader({ protocol: 'tslAscii' });
    devices.startInventory(READER_ID);

    devices.stopInventory(READER_ID);

    expect(getStatus().inventory).toBe('stopped');
  });

  test('is stopped after a reconnection', async () => {
    const { devices, clock, tcp, getStatus } = await connectReader({ protocol: 'tslAscii' });
    devices.startInventory(READER_ID);

    tcp.setFault('refused');
    expect(getStatus().inventory).toBeNull();
    tcp.setFault(null);
    await clock.advanceByMsAsync(2_000);

    expect(getStatus().inventory).toBe('stopped');
  });
});

describe('NDEF access', () => {
  test('is offered by a PN532 only while it is connected', async () => {
    const { devices } = await connectReader({ protocol: 'pn532' });
    expect(devices.getTagAccess(READER_ID)).not.toBeNull();

    devices.disconnectDevice(READER_ID);

    expect(devices.getTagAccess(READER_ID)).toBeNull();
  });

  test('is not offered by a line reader', async () => {
    const { devices } = await connectReader();

    expect(devices.getTagAccess(READER_ID)).toBeNull();
  });
});

test.each([
  ['does not post the same load of a streaming scale again', 100, '1.500', ['1.500']],
  ['posts another load of a streaming scale', 100, '2.000', ['1.500', '2.000']],
  ['posts the same load on the print key', 1_001, '1.500', ['1.500', '1.500']],
])('a reopened connection %s', async (_behavior, delayMs, weight, expected) => {
  const { appLifecycle, clock, tcp, listValues } = await connectReader({ parser: 'weight' });
  tcp.emitBytes(encodeText('ST,GS,+  1.500kg\r\n'));
  appLifecycle.setForeground(true);
  await clock.advanceByMsAsync(delayMs);

  tcp.emitBytes(encodeText(`ST,GS,+  ${weight}kg\r\n`));

  expect(listValues()).toEqual(expected);
});
