import { useEngine } from '../support/browser/useEngine';

const { openScanPage } = useEngine();

test.each([
  ['a hidden match', '<input class="sku" hidden><input class="sku" id="expected">'],
  [
    'a match in a closed details element',
    '<details><input class="sku"></details><input class="sku" id="expected">',
  ],
  [
    'a match behind a modal dialog',
    '<input class="sku"><dialog id="d"><input class="sku" id="expected"></dialog><script>d.showModal()</script>',
  ],
  [
    'the wrapper and its other controls',
    '<div class="sku"><input type="checkbox"><input type="hidden"><input id="expected"></div>',
  ],
  ['a wrapper’s read-only display', '<div class="sku"><input readonly><input id="expected"></div>'],
  ['the label', '<label class="sku" for="expected">SKU</label><input id="expected">'],
])('skips %s', async (_description, html) => {
  const { sendLines, expectValue } = await openScanPage({ html, rules: [{ selector: '.sku' }] });

  sendLines('SKU-1');

  await expectValue('#expected', 'SKU-1');
});

test('fills a field in a same-origin frame', async () => {
  const html = `<iframe srcdoc="<input id='sku'>"></iframe>`;
  const { sendLines, expectResult } = await openScanPage({ html, rules: [{ selector: '#sku' }] });

  sendLines('SKU-1');

  await expectResult('frames[0].sku.value', 'SKU-1');
});

test('waits for a field that renders late', async () => {
  const { evaluate, sendLines, expectValue } = await openScanPage({
    html: '',
    rules: [{ selector: '#sku' }],
  });

  await evaluate(`setTimeout(() => (document.body.innerHTML = '<input id="sku">'), 300)`);
  sendLines('SKU-1');

  await expectValue('#sku', 'SKU-1');
});

test('waits for a field that is disabled for a moment', async () => {
  const html = '<input id="sku" disabled>';
  const { evaluate, sendLines, expectValue } = await openScanPage({
    html,
    rules: [{ selector: '#sku' }],
  });

  await evaluate('setTimeout(() => (sku.disabled = false), 300)');
  sendLines('SKU-1');

  await expectValue('#sku', 'SKU-1');
});

test('does not fall back to the focused field when the target is missing', async () => {
  const { click, sendLines, expectLog, expectValue } = await openScanPage({
    rules: [{ selector: '#missing' }],
  });
  await click('#qty');

  sendLines('SKU-1');

  await expectLog('errorText', ['No target field']);
  await expectValue('#qty', '');
});

test('does not count a focused button as a field', async () => {
  const { evaluate, sendLines, expectLog } = await openScanPage();
  await evaluate(`document.querySelector('button').focus()`);

  sendLines('SKU-1');

  await expectLog('status', ['noTarget']);
});

test('reports an invalid selector and delivers the next scan', async () => {
  const rules = [
    { selector: '#123', valueRegex: '^A', onMismatch: 'nextRule' },
    { selector: '#sku' },
  ];
  const { sendLines, expectLog } = await openScanPage({ rules });

  sendLines('A1', 'B2');

  await expectLog('errorText', [
    'The rule’s selector isn’t valid: #123. Ask your administrator.',
    null,
  ]);
});

test('matches rules against a client-side route', async () => {
  const rules = [
    { urlPattern: '*/shipping', selector: '#qty' },
    { urlPattern: '*/receiving', selector: '#sku', valueRegex: '^SKU' },
  ];
  const { evaluate, sendLines, expectValue } = await openScanPage({ rules });
  await evaluate(`history.pushState(null, '', '/shipping')`);

  sendLines('12');

  await expectValue('#qty', '12');
});

test('sets a hidden select at the top of the shadow root of a host that has no box', async () => {
  const html = `<div id="dock" style="display: contents"></div><script>
    dock.attachShadow({ mode: 'open' }).innerHTML = '<select hidden><option>1<option>2</select>Dock';
  </script>`;
  const { sendLines, expectResult } = await openScanPage({ html, rules: [{ selector: '#dock' }] });

  sendLines('2');

  await expectResult('dock.shadowRoot.firstChild.value', '2');
});

test('types nothing into the field to which a focus trap moves the focus', async () => {
  const html = '<input id="sku" onfocus="reason.focus()"><input id="reason">';
  const { sendLines, expectLog, expectValue } = await openScanPage({
    html,
    rules: [{ selector: '#sku', inputMode: 'keystrokes' }],
  });

  sendLines('SKU-1');

  await expectLog('status', ['error']);
  await expectValue('#reason', '');
});
