import { useBrowser } from '../support/browser/useBrowser';
import { encodeText } from '../support/encodeText';

const { openScanPage } = useBrowser();

const chainRule = {
  selector: '#sku',
  afterAction: 'tab',
  nextSelector: '#qty',
  valueRegex: '^SKU-\\d+$',
};
const VALUES = '[sku.value, qty.value]';

async function openPageWithWaitingChain(options: object = {}) {
  const fixture = await openScanPage({ rules: [chainRule], ...options });
  fixture.sendLines('SKU-1');
  await fixture.expectResult('document.activeElement.id', 'qty');
  return fixture;
}

test('fills the second field without the regex, then starts over', async () => {
  const { sendLines, expectResult } = await openPageWithWaitingChain();

  sendLines('12', 'SKU-2');

  await expectResult(VALUES, ['SKU-2', '12']);
});

test('starts over after the operator edits the second field', async () => {
  const { typeText, sendLines, expectResult } = await openPageWithWaitingChain();
  await typeText('7');

  sendLines('SKU-2');

  await expectResult(VALUES, ['SKU-2', '7']);
});

test('starts over after the operator leaves the second field', async () => {
  const { click, sendLines, expectResult } = await openPageWithWaitingChain();
  await click('#sku');

  sendLines('SKU-2');

  await expectResult(VALUES, ['SKU-2', '']);
});

test('starts over after a client-side route', async () => {
  const { evaluate, sendLines, expectResult } = await openPageWithWaitingChain();
  await evaluate(`history.pushState(null, '', '/next')`);

  sendLines('SKU-2');

  await expectResult(VALUES, ['SKU-2', '']);
});

test('keeps waiting after the second field refuses a value', async () => {
  const { sendLines, expectLog, expectResult } = await openPageWithWaitingChain({
    html: '<input id="sku"><input id="qty" type="number">',
  });

  sendLines('twelve', '12');

  await expectLog('status', ['posted', 'error', 'posted']);
  await expectResult(VALUES, ['SKU-1', '12']);
});

test('keeps waiting while another device posts by its own rule', async () => {
  const { harness, sendLines, expectResult } = await openPageWithWaitingChain({
    html: '<input id="sku"><input id="qty"><input id="weight">',
    otherDevices: [{ id: 'scale', name: 'Scale', kind: 'ble' }],
    rules: [{ selector: '#weight', sourceDeviceId: 'scale' }, chainRule],
  });

  harness.sendDeviceBytes(encodeText('1.5\n'), 1);
  sendLines('12');

  await expectResult('[sku.value, qty.value, weight.value]', ['SKU-1', '12', '1.5']);
});

test('focuses a second field that renders after the first is filled', async () => {
  const html = `<input id="sku" onchange="setTimeout(() => this.insertAdjacentHTML('afterend', '<input id=qty>'), 200)">`;
  const { sendLines, expectResult } = await openPageWithWaitingChain({ html });

  sendLines('12');

  await expectResult(VALUES, ['SKU-1', '12']);
});

test('posts the same quantity for two items despite the duplicate filter', async () => {
  const { sendLines, expectLog } = await openScanPage({
    rules: [chainRule],
    profile: { dedupMode: 'session' },
  });

  sendLines('SKU-1', '12', 'SKU-2', '12', 'SKU-3');

  await expectLog('status', Array(5).fill('posted'));
});

test('starts over after the operator accepts the second field with Enter', async () => {
  const { typeText, sendLines, expectResult } = await openPageWithWaitingChain({
    html: '<input id="sku"><input id="qty" value="1">',
  });
  await typeText('\n');

  sendLines('SKU-2');

  await expectResult(VALUES, ['SKU-2', '1']);
});

test('starts over after the operator chooses an option of the second field by typing', async () => {
  const { typeText, sendLines, expectResult } = await openPageWithWaitingChain({
    html: '<input id="sku"><select id="qty"><option>1<option>7</select>',
  });
  await typeText('7');
  await expectResult('qty.value', '7');

  sendLines('SKU-2');

  await expectResult(VALUES, ['SKU-2', '7']);
});
