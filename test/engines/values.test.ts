import { useEngine } from '../support/browser/useEngine';

const { openScanPage } = useEngine();
const rules = [{ selector: '#field' }];

test('fires one input and one change between a pair of key events', async () => {
  const html = `<input id="field"><script>var types = [];
    for (const type of ['keydown', 'input', 'change', 'keyup']) field.addEventListener(type, () => types.push(type));
  </script>`;
  const { sendLines, expectResult } = await openScanPage({ html, rules });

  sendLines('SKU-1');

  await expectResult('types', ['keydown', 'input', 'change', 'keyup']);
});

test('suppresses the on-screen keyboard only while it takes the focus', async () => {
  const html =
    '<input id="field" inputmode="numeric" onfocus="window.modeAtFocus = this.inputMode">';
  const { sendLines, expectResult } = await openScanPage({ html, rules });

  sendLines('12');

  await expectResult('[window.modeAtFocus, field.inputMode]', ['none', 'numeric']);
});

test('posts quotes and markup as text', async () => {
  const value = '"\');`${1}`\\u0041</script><b>é\u2028€';
  const { sendLines, expectValue } = await openScanPage({ html: '<input id="field">', rules });

  sendLines(value);

  await expectValue('#field', value);
});

test.each([
  ['<input id="field" value="5" disabled>', 'The field is disabled. Scan again when it’s ready.'],
  ['<input id="field" value="5" readonly>', 'The field is read-only. Check the page.'],
  [
    '<input id="field" value="5" maxlength="4">',
    'Too long: the field holds 4 characters. Check the code.',
  ],
  ['<input id="field" value="5" type="number">', 'The field takes only a number. Check the code.'],
  [
    '<input id="field" value="2027-01-05" type="date">',
    'The field takes only a date or time. Check the code.',
  ],
  [
    '<select id="field"><option>5</option><option disabled>SKU-1</option></select>',
    'The list has no such option. Choose one by hand.',
  ],
])('refuses a value and leaves %s unchanged', async (html, errorText) => {
  const { evaluate, sendLines, expectLog, expectResult } = await openScanPage({ html, rules });
  const oldValue = await evaluate('field.value');

  sendLines('SKU-1');

  await expectLog('errorText', [errorText]);
  await expectResult('field.value', oldValue);
});

test.each([
  ['reformats', 'this.value = this.value.toUpperCase()'],
  ['consumes', `this.value = ''`],
])('counts a value as posted when the page %s it', async (_verb, handler) => {
  const { sendLines, expectLog } = await openScanPage({
    html: `<input id="field" oninput="${handler}">`,
    rules,
  });

  sendLines('sku-1', 'sku-1');

  await expectLog('status', ['posted', 'posted']);
});

test.each(['13', 'B-07'])('sets a select that a widget hides from "%s"', async (value) => {
  const html = `<select id="field" hidden onchange="window.model = this.value">
    <option></option><option value="13">B-07</option></select><span>Widget</span>`;
  const { sendLines, expectResult } = await openScanPage({ html, rules });

  sendLines(value);

  await expectResult('window.model', '13');
});

test('replaces the content of an editable element', async () => {
  const html =
    '<div id="field" contenteditable oninput="window.model = this.textContent">old <b>text</b></div>';
  const { sendLines, expectResult } = await openScanPage({ html, rules });

  sendLines('SKU-1');

  await expectResult('window.model', 'SKU-1');
});

test('gives the text once to an editor that handles beforeinput itself', async () => {
  const html = `<div id="field" contenteditable></div><script>var model = [];
    field.addEventListener('beforeinput', (event) => { event.preventDefault(); model.push(event.data); });
  </script>`;
  const { sendLines, expectResult } = await openScanPage({ html, rules });

  sendLines('SKU-1');

  await expectResult('[model, field.textContent]', [['SKU-1'], '']);
});

test.each([
  ['<textarea id="field">A</textarea>', 'field.value'],
  ['<div id="field" contenteditable>A</div>', 'field.innerText'],
])('appends each scan as a line of %s', async (html, expression) => {
  const { sendLines, expectResult } = await openScanPage({
    html,
    rules: [{ selector: '#field', insertMode: 'appendLine' }],
  });

  sendLines('B', 'C');

  await expectResult(expression, 'A\nB\nC');
});

test('inserts at the caret of a focused textarea when no rule matches', async () => {
  const { evaluate, sendLines, expectValue } = await openScanPage({
    html: '<textarea id="field">see  today</textarea>',
  });
  await evaluate('field.focus(); field.setSelectionRange(0, 4)');

  sendLines('SKU-1');

  await expectValue('#field', 'see SKU-1 today');
});

test('types keystrokes with legacy key codes for a page’s own scan listener', async () => {
  const html = `<input id="field"><script>var keys = [];
    document.addEventListener('keydown', (event) => keys.push([event.key, event.keyCode, event.shiftKey]));
  </script>`;
  const { sendLines, expectResult } = await openScanPage({
    html,
    rules: [{ selector: 'body', inputMode: 'keystrokes', afterAction: 'enter' }],
  });

  sendLines('A-1');

  await expectResult('keys', [
    ['A', 65, true],
    ['-', 189, false],
    ['1', 49, false],
    ['Enter', 13, false],
  ]);
});

test('types a decimal into a number input', async () => {
  const html = '<input id="field" type="number" step="any" value="3">';
  const { sendLines, expectValue } = await openScanPage({
    html,
    rules: [{ selector: '#field', inputMode: 'keystrokes' }],
  });

  sendLines('12.375');

  await expectValue('#field', '12.375');
});

describe('scanbrowser:scan', () => {
  const eventRules = [{ selector: 'body', inputMode: 'event' }];

  test('carries the value and the device name', async () => {
    const html = `<script>addEventListener('scanbrowser:scan', (event) => (window.detail = event.detail))</script>`;
    const { sendLines, expectResult } = await openScanPage({ html, rules: eventRules });

    sendLines('SKU-1');

    await expectResult('window.detail', { value: 'SKU-1', deviceName: 'Reader' });
  });

  test('is posted only if a listener confirms it', async () => {
    const html = `<script>addEventListener('scanbrowser:scan', (event) => event.detail.value === 'A' && event.preventDefault())</script>`;
    const { sendLines, expectLog } = await openScanPage({ html, rules: eventRules });

    sendLines('A', 'B');

    await expectLog('status', ['posted', 'error']);
  });
});

describe('GS1', () => {
  const barcode = ']d2010950600013435210LOT7\x1d17280200';
  const gs1Rules = [
    {
      selector: '#sku',
      gs1Targets: [
        { ai: '10', selector: '#lot' },
        { ai: '17', selector: '#expiry' },
      ],
    },
  ];
  const values = '[sku.value, lot.value, expiry.value]';

  test('fills one field for each application identifier', async () => {
    const html = '<input id="sku"><input id="lot"><input id="expiry" type="date">';
    const { sendLines, expectResult } = await openScanPage({ html, rules: gs1Rules });

    sendLines(barcode);

    await expectResult(values, ['09506000134352', 'LOT7', '2028-02-29']);
  });

  test('fills nothing if one field cannot hold its value', async () => {
    const html = '<input id="sku"><input id="lot" maxlength="2"><input id="expiry" type="date">';
    const { sendLines, expectLog, expectResult } = await openScanPage({ html, rules: gs1Rules });

    sendLines(barcode);

    await expectLog('status', ['error']);
    await expectResult(values, ['', '', '']);
  });
});
