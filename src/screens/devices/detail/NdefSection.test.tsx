import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEMO_DEVICES, DEMO_SCALE_PORT } from '../../../../dev/demoConfiguration';
import { createType2Tag, FakePn532 } from '../../../../dev/fakes/devices/FakePn532';
import { createTestServices } from '../../../../test/support/screens/renderApp';
import { renderDeviceDetail } from '../../../../test/support/screens/renderDeviceDetail';

async function openBuiltinNfc() {
  const app = await renderDeviceDetail(DEMO_DEVICES.nfc);
  const { nfc } = app.services.deviceServices.controls;
  async function runOperation(buttonLabel: string) {
    await app.pressControl(buttonLabel);
    await act(() => nfc.presentTag());
    await app.advanceByMs(0);
  }
  async function writeText(text: string) {
    await fireEvent.changeText(screen.getByLabelText('Text to write'), text);
    await runOperation('Write NDEF');
  }
  return { ...app, nfc, runOperation, writeText };
}

describe('acceptance check 10: NDEF round trip', () => {
  test('through the built-in chip', async () => {
    const app = await openBuiltinNfc();
    await app.writeText('BIN-42');
    await app.runOperation('Read NDEF');
    expect(screen.getByText('BIN-42')).toBeOnTheScreen();
  });

  test('through a PN532 on a Wi-Fi adapter', async () => {
    const services = createTestServices();
    const { tcp } = services.deviceServices.controls;
    const chip = new FakePn532((bytes) => tcp.emitBytes(bytes, DEMO_SCALE_PORT));
    tcp.onWrite = (bytes) => chip.receiveBytes(bytes);
    const device = { ...DEMO_DEVICES.scale, protocol: 'pn532', parser: 'hexUid' };
    const app = await renderDeviceDetail(device, { services });

    await fireEvent.changeText(screen.getByLabelText('Text to write'), 'BIN-42');
    await app.pressControl('Write NDEF');
    chip.presentTag(createType2Tag());
    await app.advanceByMs(1000);
    await app.pressControl('Read NDEF');

    expect(screen.getByText('BIN-42')).toBeOnTheScreen();
  });
});

test.each([
  ['Tag is read-only', { isReadOnly: true }],
  ['Write failed, hold tag steady', { isRemovedDuringWrite: true }],
  ['Too long for this tag', { capacityBytes: 12 }],
])('shows "%s" and keeps the text', async (errorText, tagFields) => {
  const app = await openBuiltinNfc();
  Object.assign(app.nfc.tag, tagFields);
  await app.writeText('BIN-42');
  expect(screen.getByText(errorText)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('BIN-42')).toBeOnTheScreen();
});

test('refuses a link without a scheme before asking for a tag', async () => {
  const app = await openBuiltinNfc();
  await app.pressControl('Link', 'radio');
  await fireEvent.changeText(screen.getByLabelText('Link to write'), 'example.com');
  await app.pressControl('Write NDEF');
  expect(screen.getByText(/Enter a whole link/)).toBeOnTheScreen();
  expect(app.nfc.isWaitingForTag).toBe(false);
});

test('cancelling is not an error', async () => {
  const app = await openBuiltinNfc();
  await app.pressControl('Read NDEF');
  await app.pressControl('Cancel');
  expect(screen.getByRole('button', { name: 'Read NDEF' })).toBeOnTheScreen();
  expect(screen.queryByText('Cancelled')).toBeNull();
});

test('leaving the screen cancels a waiting write', async () => {
  const app = await openBuiltinNfc();
  await fireEvent.changeText(screen.getByLabelText('Text to write'), 'BIN-42');
  await app.pressControl('Write NDEF');
  await app.openTab('Browser');
  await app.advanceByMs(0);
  expect(app.nfc.isWaitingForTag).toBe(false);
});

test('is hidden on a device without NFC', async () => {
  const services = createTestServices();
  services.deviceServices.controls.nfc.setState('absent');
  await renderDeviceDetail(DEMO_DEVICES.nfc, { services });
  expect(screen.queryByText('Read NDEF')).toBeNull();
});
