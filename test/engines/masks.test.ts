import { useEngine } from '../support/browser/useEngine';

const { openScanPage } = useEngine();

/** Like many masks, it takes only the last character of an edit and intercepts assignments. */
const MASK_HTML = `<input id="sku"><input id="code" value="1234"><script>var model = '1234';
  const { get, set } = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value');
  Object.defineProperty(code, 'value', { get, set: (text) => set.call(code, (model = text)) });
  code.oninput = () => (code.value = model === '' ? code.value : model + code.value.slice(-1));
</script>`;

test('replaces the value of a mask that keeps its own buffer', async () => {
  const { sendLines, expectResult } = await openScanPage({
    html: MASK_HTML,
    rules: [{ selector: '#code' }],
  });

  sendLines('1934');

  await expectResult('model', '1934');
});

test('restores such a mask after a scan’s keys passed through it', async () => {
  const { click, typeScan, expectValue, expectResult } = await openScanPage({
    html: MASK_HTML,
    rules: [{ selector: '#sku' }],
  });
  await click('#code');

  await typeScan('5678');

  await expectValue('#sku', '5678');
  await expectResult('model', '1234');
});

test('counts a value as posted when the page rounds it to the old one', async () => {
  const { sendLines, expectLog } = await openScanPage({
    html: '<input id="weight" value="12.40" onchange="value = Number(value).toFixed(2)">',
    rules: [{ selector: '#weight' }],
  });

  sendLines('12.399');

  await expectLog('status', ['posted']);
});
