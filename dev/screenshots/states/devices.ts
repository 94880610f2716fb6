import { DEMO_DEVICES, DEMO_SCALE_PORT } from '../../demoConfiguration';
import { FAKE_CLASSIC_ID } from '../../fakes/devices/FakeClassicBluetooth';
import type { FakeNfcTag } from '../../fakes/devices/FakeNfcTag';
import type { FaultName } from '../../simulator/Simulator';
import type { PreviewDriver } from '../PreviewDriver';
import { DEMO_CONFIGURATION, type ScreenshotState } from '../ScreenshotState';

const { scanner, meter, scale, uhfReader, nfc } = DEMO_DEVICES;
const IMPORTED_READER = {
  name: 'Goods-in scanner at the north loading dock, gate 14',
  kind: 'ble',
};
const LONG_VALUE = 'PALLET-0123456789-AB'.repeat(10);
const BEACONS = { name: 'Pallet tags', kind: 'beacon', beaconIdPrefix: '8B0CA750' };
const PAIRED_READER = { name: 'Handheld', kind: 'bluetoothClassic', bleId: FAKE_CLASSIC_ID };

function createScenario(...devices: Record<string, unknown>[]): ScreenshotState['scenario'] {
  return { configuration: { measurement: DEMO_CONFIGURATION.measurement, devices } };
}

/** Opens the demo site with one rule, which posts every reading. */
function createScanningScenario(
  ...devices: Record<string, unknown>[]
): ScreenshotState['scenario'] {
  const rules = [{ urlPattern: '*', selector: '#sku' }];
  return { configuration: { ...DEMO_CONFIGURATION, devices, rules } };
}

async function openDevice(driver: PreviewDriver, name: string): Promise<void> {
  await driver.openTab('Devices');
  await driver.press(new RegExp(`^${name}`));
}

async function openAddDevice(driver: PreviewDriver, option?: string): Promise<void> {
  await driver.openTab('Devices');
  await driver.press('Add device');
  if (option) await driver.press(new RegExp(`^${option}`));
}

/** `arrange` runs on the detail of `device`, the only saved one. */
function createDetailState(
  name: string,
  device: Record<string, unknown> & { name: string },
  arrange?: (driver: PreviewDriver) => Promise<unknown>,
): ScreenshotState {
  return {
    name: `detail-${name}`,
    scenario: createScenario(device),
    async arrange(driver) {
      await openDevice(driver, device.name);
      await arrange?.(driver);
    },
  };
}

/** `arrange` runs on an app with no devices. */
function createEmptyState(name: string, arrange: ScreenshotState['arrange']): ScreenshotState {
  return { name, scenario: {}, arrange };
}

function createWriteState(
  name: string,
  text: string,
  expectedText: string,
  fault?: FaultName,
): ScreenshotState {
  return createDetailState(`ndef-${name}`, nfc, async (driver) => {
    if (fault) await driver.activateFault(fault);
    await writeTag(driver, text);
    await driver.waitForText(expectedText);
  });
}

/** Reads a tag that has `tagFields`. */
function createReadState(
  name: string,
  tagFields: Partial<Pick<FakeNfcTag, 'isFormatted' | 'isRemovedDuringRead'>>,
  expectedText: string,
): ScreenshotState {
  return createDetailState(`ndef-${name}`, nfc, async (driver) => {
    await driver.evaluate(
      ({ services }, fields) =>
        void Object.assign(services.deviceServices.controls.nfc.tag, fields),
      tagFields,
    );
    await driver.press('Read NDEF');
    await presentTag(driver);
    await driver.waitForText(expectedText);
  });
}

async function writeTag(driver: PreviewDriver, text: string): Promise<void> {
  await driver.fill('Text to write', text);
  await driver.press('Write NDEF');
  await presentTag(driver);
}

async function presentTag(driver: PreviewDriver): Promise<void> {
  await driver.waitForText('Hold a tag to the reader');
  await driver.evaluate(({ simulator }) => simulator.presentNfcTag());
}

export const states: ScreenshotState[] = [
  createEmptyState('empty', (driver) => driver.openTab('Devices')),
  createEmptyState('bluetooth-denied', async (driver) => {
    await driver.activateFault('Bluetooth denied');
    await driver.openTab('Devices');
  }),
  {
    name: 'bluetooth-off',
    scenario: createScenario(scanner, scale),
    async arrange(driver) {
      await driver.activateFault('Bluetooth off');
      await driver.openTab('Devices');
      await driver.waitForText('Turn it on to connect');
    },
  },
  {
    name: 'list',
    scenario: createScanningScenario(
      scanner,
      meter,
      scale,
      uhfReader,
      { ...PAIRED_READER, autoConnect: false },
      IMPORTED_READER,
    ),
    async arrange(driver) {
      await driver.waitForPage();
      await driver.evaluate(({ simulator }) => {
        simulator.sendBarcode('4006381333931');
        simulator.sendDistanceMeters(0.31433);
        simulator.sendRfidTag('E2801160600002084A1B3C4D');
      });
      await driver.waitForText('Posted to SKU · UHF sled');
      await driver.openTab('Devices');
      await driver.activateFault('Wi-Fi adapters unreachable');
      await driver.waitForText('refused to connect');
      if (driver.isWide) await driver.press(/^DISTO/);
    },
  },
  {
    name: 'list-long-value',
    scenario: createScanningScenario({ ...scanner, name: IMPORTED_READER.name }, uhfReader),
    async arrange(driver) {
      await driver.waitForPage();
      await driver.scanBarcode(LONG_VALUE);
      await driver.waitForText('Posted to SKU');
      await driver.openTab('Devices');
    },
  },
  {
    name: 'connecting',
    scenario: createScenario(scanner, IMPORTED_READER),
    async arrange(driver) {
      await driver.openTab('Devices');
      await driver.waitForText('82%');
      await driver.activateFault('Scanner lost');
      await driver.waitForText('Connecting');
    },
  },
  createEmptyState('add-results', async (driver) => {
    await openAddDevice(driver);
    await driver.waitForText('HMSoft');
  }),
  createEmptyState('add-searching', async (driver) => {
    await driver.activateFault('No readers nearby');
    await openAddDevice(driver);
  }),
  createEmptyState('add-nothing-found', async (driver) => {
    await driver.activateFault('No readers nearby');
    await openAddDevice(driver);
    await driver.waitForText('Looking nearby');
    await driver.evaluate(({ services }) => services.deviceServices.controls.ble.failScan());
  }),
  createEmptyState('add-wifi-errors', async (driver) => {
    await openAddDevice(driver, 'Wi-Fi serial adapter');
    await driver.fill('Port', '70000');
    await driver.press('Add');
  }),
  createEmptyState('add-paired', (driver) => openAddDevice(driver, 'Paired Bluetooth reader')),
  createEmptyState('add-beacons', (driver) => openAddDevice(driver, 'Active tags')),
  createEmptyState('detail-keyboard', async (driver) => {
    await openAddDevice(driver, 'Keyboard-mode scanner');
    await driver.waitForText('Waiting for a reading');
    await driver.page.keyboard.type('4006381333931\n', { delay: 45 });
    await driver.waitForText('between keys');
  }),
  createEmptyState('detail-characteristic', async (driver) => {
    await openAddDevice(driver, 'BT-2D Ring');
    await driver.waitForText('Channel 2');
  }),
  createDetailState('test-waiting', scanner, (driver) => driver.press('Test read')),
  createDetailState('test-result', meter, async (driver) => {
    await driver.press('Test read');
    await driver.evaluate(({ simulator }) => simulator.sendDistanceMeters(0.31433));
  }),
  createDetailState('test-failure', scale, async (driver) => {
    await driver.press('Test read');
    await driver.evaluate(
      ({ services }, port) =>
        services.deviceServices.controls.tcp.emitBytes(
          new TextEncoder().encode('S S  40.65 lb\r\n'),
          port,
        ),
      DEMO_SCALE_PORT,
    );
  }),
  createDetailState('test-long-value', scanner, async (driver) => {
    await driver.press('Test read');
    await driver.scanBarcode(LONG_VALUE);
    await driver.waitForText('Parsed');
  }),
  createDetailState('prefix-and-suffix', scanner, async (driver) => {
    await driver.press('Advanced');
    await driver.press(/^Remove prefix/);
  }),
  createDetailState('local-network-denied', scale, async (driver) => {
    await driver.activateFault('Local network denied');
    await driver.waitForText('Open settings');
  }),
  createDetailState('inventory', { ...uhfReader, protocol: 'r200' }, (driver) =>
    driver.press('Start inventory'),
  ),
  createDetailState('beacons', BEACONS),
  createDetailState('needs-pairing', IMPORTED_READER),
  createDetailState('choose-reader', IMPORTED_READER, (driver) => driver.press('Choose reader')),
  createDetailState('parser', PAIRED_READER, (driver) => driver.press(/^Parser/)),
  createDetailState('advanced', scanner, async (driver) => {
    await driver.press('Advanced');
    await driver.waitForText('Forget device');
  }),
  createDetailState('ndef-waiting', nfc, (driver) => driver.press('Read NDEF')),
  createDetailState('ndef-read', nfc, async (driver) => {
    await writeTag(driver, 'BIN-42');
    await driver.press('Read NDEF');
    await presentTag(driver);
  }),
  createReadState('empty', {}, 'No text or link'),
  createReadState('read-failed', { isRemovedDuringRead: true }, 'Read failed'),
  createReadState('not-formatted', { isFormatted: false }, 'not formatted'),
  createDetailState('ndef-damaged', nfc, async (driver) => {
    await driver.evaluate(({ services }) => {
      services.deviceServices.controls.nfc.tag.message = Uint8Array.of(0xd1, 0x01, 0x20);
    });
    await driver.press('Read NDEF');
    await presentTag(driver);
    await driver.waitForText('damaged');
  }),
  createDetailState(
    'ndef-no-reader',
    { ...scanner, protocol: 'pn532', autoConnect: false },
    async (driver) => {
      await driver.press('Read NDEF');
      await driver.waitForText('not responding');
    },
  ),
  createDetailState('nfc-off', nfc, async (driver) => {
    await driver.activateFault('NFC off');
    await driver.waitForText('NFC is off');
  }),
  createWriteState('written', 'BIN-42', 'Tag written'),
  createWriteState('read-only', 'BIN-42', 'Tag is read-only', 'Tag locked'),
  createWriteState('removed', 'BIN-42', 'Write failed', 'Tag removed while writing'),
  createWriteState('too-long', 'BIN-42 '.repeat(30), 'Too long'),
  {
    name: 'detail-forget',
    async arrange(driver) {
      await openDevice(driver, scale.name);
      await driver.press('Forget device');
    },
  },
];
