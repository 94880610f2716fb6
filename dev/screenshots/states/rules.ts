import type { PreviewDriver } from '../PreviewDriver';
import { DEMO_CONFIGURATION, type ScreenshotState } from '../ScreenshotState';

const RECEIVING = '*/receiving*';
const SHIPPING = 'wms.example.test/shipping*';

const RULES = [
  {
    name: 'Bin location',
    urlPattern: RECEIVING,
    selector: '#bin',
    valueRegex: '^BIN-.*',
    onMismatch: 'nextRule',
  },
  {
    name: 'SKU, then quantity',
    urlPattern: RECEIVING,
    selector: '#sku',
    afterAction: 'tab',
    nextSelector: '#qty',
  },
  { name: 'Parcel weight', urlPattern: SHIPPING, selector: '#weight', sourceDeviceId: 'scale' },
  {
    name: 'Tracking number',
    urlPattern: SHIPPING,
    selector: '#tracking',
    afterAction: 'enter',
    enabled: false,
  },
];

const PROBLEM_RULES = [
  { name: 'Any scan', urlPattern: '*', selector: '#search' },
  { name: 'SKU', urlPattern: RECEIVING, selector: '#sku' },
  {
    name: 'Pallet tag',
    urlPattern: RECEIVING,
    selector: '#pallet',
    sourceDeviceId: 'forgotten',
    enabled: false,
  },
];

const GS1_RULE = {
  name: 'Medicine carton',
  urlPattern: RECEIVING,
  selector: '#sku',
  gs1Targets: [
    { ai: '30', selector: '#qty' },
    { ai: '17', selector: '#expiry' },
    { ai: '240', selector: '#part' },
  ],
};

const MANY_RULES = Array.from({ length: 200 }, (_, index) => ({
  name: `Inbound cross-dock pallet label for door ${index + 1} of the north building`,
  urlPattern: `warehouse-management.intranet.example.test/inbound/door/${Math.floor(index / 4)}/*`,
  selector: `form[name="inbound-receipt"] input[name="lines[${index}].palletLabel"]`,
  valueRegex: `^P${index}-\\d+$`,
  onMismatch: 'nextRule',
}));

function createState(
  name: string,
  rules: Record<string, unknown>[],
  arrange?: (driver: PreviewDriver) => Promise<unknown>,
): ScreenshotState {
  return {
    name,
    scenario: { configuration: { ...DEMO_CONFIGURATION, rules } },
    async arrange(driver) {
      await driver.waitForPage();
      await driver.openTab('Rules');
      await arrange?.(driver);
    },
  };
}

function openSkuRule(driver: PreviewDriver): Promise<void> {
  return driver.press(/^SKU, then quantity, /);
}

async function startPicking(driver: PreviewDriver): Promise<void> {
  await driver.press('New rule');
  await driver.press('Pick on page: Send to field');
  await driver.waitForText(/fields outlined/);
}

async function testSample(driver: PreviewDriver, sampleValue: string): Promise<void> {
  await driver.fill('Sample value', sampleValue);
  await driver.press('Test');
}

export const states: ScreenshotState[] = [
  { name: 'empty', scenario: {}, arrange: (driver) => driver.openTab('Rules') },
  createState('list', RULES),
  createState('list-notes', PROBLEM_RULES),
  createState('list-200', MANY_RULES, (driver) => driver.waitForText('door 20 of')),
  createState('list-dragging', RULES, async (driver) => {
    const row = driver.page.getByRole('button', { name: /^SKU, then quantity, / });
    await row.hover();
    const { x = 0, y = 0 } = (await row.boundingBox()) ?? {};
    await driver.page.mouse.move(x - 24, y + 32);
    await driver.page.mouse.down();
    await driver.page.mouse.move(x - 24, y + 34);
    await driver.page.waitForTimeout(300);
    await driver.page.mouse.move(x - 24, y + 150, { steps: 12 });
  }),
  createState('editor-new', [], (driver) => driver.press('New rule')),
  createState('editor-edit', RULES, openSkuRule),
  createState('editor-errors', RULES, async (driver) => {
    await openSkuRule(driver);
    await driver.fill('On pages matching', '');
    await driver.fill('Send to field', '');
    await driver.fill('Next scan goes to', '#qty[');
    await driver.fill('Value pattern', '(?<=SKU)\\d+');
    await driver.press('Save');
    await driver.waitForText(/^Lookbehind/);
  }),
  createState('editor-errors-target', RULES, async (driver) => {
    await openSkuRule(driver);
    await driver.fill('On pages matching', '');
    await driver.fill('Send to field', '');
    await driver.press('Save');
    await driver.waitForText(/^Enter a URL pattern/);
  }),
  createState('editor-field-not-found', RULES, async (driver) => {
    await openSkuRule(driver);
    await driver.fill('Send to field', '#serial');
    await driver.press('Save');
    await driver.waitForText('Field not found');
  }),
  createState('editor-advanced', RULES, async (driver) => {
    await driver.press(/^Bin location, /);
    await driver.fill('Capture group', '1');
    await driver.fill(/^Wait before/, '9000');
    await driver.press('Save');
    await driver.waitForText('from 0 to 5000');
  }),
  createState('editor-gs1', [GS1_RULE], async (driver) => {
    await driver.press(/^Medicine carton, /);
    await driver.waitForText('Delete rule');
  }),
  createState('editor-gs1-choice', [GS1_RULE], async (driver) => {
    await driver.press(/^Medicine carton, /);
    await driver.press('Add GS1 field');
  }),
  createState('editor-hidden', PROBLEM_RULES, (driver) => driver.press(/^SKU, /)),
  createState('editor-forgotten-device', PROBLEM_RULES, (driver) => driver.press(/^Pallet tag, /)),
  createState('picking', [], startPicking),
  createState('picked', [], async (driver) => {
    await startPicking(driver);
    await driver.webPage.locator('#sku').click();
    await driver.waitForText('matches this field');
  }),
  {
    name: 'no-page-open',
    scenario: {},
    async arrange(driver) {
      await driver.openTab('Rules');
      await driver.press('New rule');
      await driver.press('Pick on page: Send to field');
    },
  },
  createState('test-passed', RULES, async (driver) => {
    await openSkuRule(driver);
    await testSample(driver, '4006381333931');
    await driver.waitForText('Filled “SKU”');
  }),
  createState('test-long-value', RULES, async (driver) => {
    await openSkuRule(driver);
    await testSample(driver, 'PALLET-0123456789-AB'.repeat(10));
    await driver.waitForText('Filled “SKU”');
  }),
  createState('test-next-rule', RULES, async (driver) => {
    await driver.press(/^Bin location, /);
    await testSample(driver, '4006381333931');
    await driver.waitForText('Goes to the next rule');
  }),
  createState('test-rejected', RULES, async (driver) => {
    await openSkuRule(driver);
    await driver.fill('Value pattern', '^\\d{8}$');
    await testSample(driver, '4006381333931');
    await driver.waitForText('Value rejected by rule');
  }),
  createState('test-no-target', [GS1_RULE], async (driver) => {
    await driver.press(/^Medicine carton, /);
    await testSample(driver, '(01)09506000134352(17)280200(30)24');
    await driver.waitForText('No target field');
  }),
  createState('confirm-discard', RULES, async (driver) => {
    await openSkuRule(driver);
    await driver.fill('Name', 'SKU');
    await driver.press(driver.isWide ? 'New rule' : 'Back');
  }),
  createState('confirm-delete', RULES, async (driver) => {
    await openSkuRule(driver);
    await driver.press('Delete rule');
  }),
];
