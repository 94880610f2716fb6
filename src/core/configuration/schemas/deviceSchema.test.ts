import { listSchemaErrors } from '../../../../test/support/configuration/listSchemaErrors';
import { deviceSchema } from './deviceSchema';

const adapter = { id: 'a', name: 'Scale', kind: 'wifiSerial', host: '10.0.4.21', port: 4001 };
const parseDevice = (fields) => deviceSchema.parse({ ...adapter, ...fields });
const listErrors = (fields) => listSchemaErrors(deviceSchema, { ...adapter, ...fields });

test('gives every omitted field its default', () => {
  expect(deviceSchema.parse({ id: 'a', name: 'Scanner', kind: 'ble' })).toEqual({
    id: 'a',
    name: 'Scanner',
    kind: 'ble',
    bleId: null,
    host: null,
    port: null,
    serviceUuid: null,
    charUuid: null,
    protocol: 'line',
    parser: 'rawLine',
    stripPrefix: '',
    stripSuffix: '',
    autoConnect: true,
    wiegandFormat: 'h10301',
    weightUnit: 'kg',
    maskValues: false,
    beaconIdPrefix: null,
    minRssiDbm: -70,
    pollCommand: null,
    maxKeyIntervalMs: 30,
    terminator: 'enter',
    keyLayout: 'system',
  });
});

test.each([
  [{ host: ' Scale-1.Example.TEST ' }, { host: 'scale-1.example.test', port: 4001 }],
  [
    { host: '10.0.4.21:10001', port: '' },
    { host: '10.0.4.21', port: 10001 },
  ],
  [
    { host: '10.0.4.21:10001', port: 4001 },
    { host: '10.0.4.21', port: 10001 },
  ],
  [{ host: 'TCP://scale:23/' }, { host: 'scale', port: 23 }],
  [{ host: '[FD00::1]:23' }, { host: 'fd00::1', port: 23 }],
  [{ host: 'fd00::1' }, { host: 'fd00::1', port: 4001 }],
  [{ port: ' 2000 ' }, { port: 2000 }],
  [
    { minRssiDbm: '−65', maxKeyIntervalMs: '50' },
    { minRssiDbm: -65, maxKeyIntervalMs: 50 },
  ],
  [
    { charUuid: ' FFE1 ', serviceUuid: '' },
    { charUuid: 'ffe1', serviceUuid: null },
  ],
  [{ pollCommand: '' }, { pollCommand: null }],
  [
    { pollCommand: 'SI\r\n', stripSuffix: ' ' },
    { pollCommand: 'SI\r\n', stripSuffix: ' ' },
  ],
])('normalizes %j', (fields, expected) => {
  const device = parseDevice(fields);

  expect(device).toMatchObject(expected);
  expect(deviceSchema.parse(device)).toEqual(device);
});

test.each([0, 65536, 1.5, '', '4o01', '1e3', null, true])('rejects the port %j', (port) => {
  expect(listErrors({ port })).toEqual(['port: Enter a port from 1 to 65535.']);
});

test.each(['', null, 'dock scale', '10.0.4', '10.0.4.256', 'scale:port', 'scale/path', 'a@b'])(
  'rejects the host %j',
  (host) => {
    expect(listErrors({ host })).toEqual([expect.stringMatching(/^host: Enter a host name/)]);
  },
);

test('rejects an out-of-range port inside the host', () => {
  expect(listErrors({ host: 'scale:70000' })).toEqual(['port: Enter a port from 1 to 65535.']);
});

test('reports every empty field of a form at once', () => {
  const fields = listErrors({ name: ' ', host: '', port: '' }).map((error) => error.split(':')[0]);

  expect(fields).toEqual(['name', 'host', 'port']);
});

test('accepts a host and a port on another kind', () => {
  expect(listErrors({ kind: 'distanceMeter' })).toEqual([]);
});

test.each([undefined, ' ', '-'])('rejects a beacon device with the prefix %j', (beaconIdPrefix) => {
  expect(listErrors({ kind: 'beacon', beaconIdPrefix })).toEqual([
    expect.stringMatching(/^beaconIdPrefix: /),
  ]);
});

test.each([
  ['maxKeyIntervalMs', 9],
  ['maxKeyIntervalMs', 201],
  ['minRssiDbm', 70],
  ['charUuid', 'FFE'],
  ['name', 'x'.repeat(81)],
])('rejects %s %j', (field, value) => {
  expect(listErrors({ [field]: value })).toEqual([expect.stringMatching(`^${field}: `)]);
});
