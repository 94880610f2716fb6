import {
  createDuplex,
  createInput,
  createNordicUuid,
  createOutput,
} from '../../../../dev/fakes/devices/fakeCharacteristics';
import { selectCharacteristics } from './selectCharacteristics';

const AUTOMATIC = { serviceUuid: null, charUuid: null };
const NORDIC_SERVICE_UUID = createNordicUuid('6e400001');
const NORDIC_RX_UUID = createNordicUuid('6e400002');
const NORDIC_TX_UUID = createNordicUuid('6e400003');
const vendorInput = createInput('ae30', 'ae02');

test.each([
  ['Nordic UART', NORDIC_SERVICE_UUID, NORDIC_TX_UUID, NORDIC_RX_UUID],
  ['Nordic UART with swapped roles', NORDIC_SERVICE_UUID, NORDIC_RX_UUID, NORDIC_TX_UUID],
  ['FFF0', 'fff0', 'fff1', 'fff2'],
  [
    'Microchip',
    '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    '49535343-1e4d-4bd9-ba61-23c647249616',
    '49535343-8841-43f4-a8d4-ecbe34729bb3',
  ],
  [
    'Silicon Labs',
    '331a36f5-2459-45ea-9d95-6142f0c4b307',
    'a73e9a10-628f-4494-a099-12efaf72258f',
    'a9da6040-0823-4995-94ec-9ce41ca28833',
  ],
])('selects both characteristics of %s', (_name, serviceUuid, inputUuid, outputUuid) => {
  const input = createInput(serviceUuid, inputUuid);
  const output = createOutput(serviceUuid, outputUuid);

  expect(selectCharacteristics([vendorInput, output, input], AUTOMATIC)).toMatchObject({
    input,
    output,
  });
});

test.each([
  ['HM-10', 'ffe0', 'ffe1'],
  ['u-blox', '2456e1b9-26e2-8f83-e744-f34f01e9d701', '2456e1b9-26e2-8f83-e744-f34f01e9d703'],
])('uses one characteristic of %s in both directions', (_name, serviceUuid, charUuid) => {
  const duplex = createDuplex(serviceUuid, charUuid);

  expect(selectCharacteristics([vendorInput, duplex], AUTOMATIC)).toMatchObject({
    input: duplex,
    output: duplex,
  });
});

test('selects the only vendor characteristic beside the standard services', () => {
  const characteristics = [createInput('1801', '2a05'), createInput('180f', '2a19'), vendorInput];

  expect(selectCharacteristics(characteristics, AUTOMATIC).input).toBe(vendorInput);
});

test('selects nothing among several unknown characteristics', () => {
  expect(selectCharacteristics([vendorInput, createInput('feea', '2aa1')], AUTOMATIC)).toBeNull();
});

test('prefers a configured UUID, in its long form too, to a known profile', () => {
  const device = { serviceUuid: null, charUuid: '0000ae02-0000-1000-8000-00805f9b34fb' };

  expect(selectCharacteristics([createInput('ffe0', 'ffe1'), vendorInput], device).input).toBe(
    vendorInput,
  );
});

test('selects nothing if the configured characteristic is missing', () => {
  expect(selectCharacteristics([vendorInput], { serviceUuid: null, charUuid: 'ffe1' })).toBeNull();
});
