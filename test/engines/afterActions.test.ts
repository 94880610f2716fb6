import { useEngine } from '../support/browser/useEngine';

const { openScanPage } = useEngine();

const COUNT_SUBMISSIONS = `<script>var submitCount = 0;
  addEventListener('submit', (event) => { event.preventDefault(); submitCount += 1; });
</script>`;

function createRules(afterAction: string, options: object = {}) {
  return [{ selector: '#sku', afterAction, ...options }];
}

test.each([
  ['with a default button', '<input id="sku"><input><button>Save</button>', 1],
  ['with one text field and no button', '<input id="sku"><input type="checkbox">', 1],
  ['with two text fields and no button', '<input id="sku"><input>', 0],
  ['with a disabled default button', '<input id="sku"><button disabled>Save</button>', 0],
  [
    'whose field cancels the key',
    '<input id="sku" onkeypress="return false"><button>Save</button>',
    0,
  ],
])(
  'Enter in a form %s submits as the standard says',
  async (_description, controls, submitCount) => {
    const html = `<form>${controls}</form>${COUNT_SUBMISSIONS}`;
    const { sendLines, expectLog, expectResult } = await openScanPage({
      html,
      rules: createRules('enter'),
    });

    sendLines('SKU-1');

    await expectLog('status', ['posted']);
    await expectResult('submitCount', submitCount);
  },
);

test('Enter adds a line break in a textarea', async () => {
  const { sendLines, expectValue } = await openScanPage({
    html: '<textarea id="sku"></textarea>',
    rules: createRules('enter'),
  });

  sendLines('SKU-1');

  await expectValue('#sku', 'SKU-1\n');
});

test('submit sends the default button’s name, despite controls that hide form properties', async () => {
  const html = `<form method="post"><input id="sku" name="elements"><button name="submit" value="add">Add</button></form>`;
  const { sendLines, expectSubmissions } = await openScanPage({
    html,
    rules: createRules('submit'),
  });

  sendLines('SKU-1');

  await expectSubmissions([{ elements: 'SKU-1', submit: 'add' }]);
});

test.each([
  ['<form><input id="sku"><input name="qty" required></form>', /^Form not submitted\. qty: ./],
  ['<form><input id="sku"><button disabled>Save</button></form>', /button is disabled/],
  ['<input id="sku">', /isn’t in a form/],
])('submit reports why %s was not submitted', async (html, errorPattern) => {
  const { sendLines, expectLog, listEvents } = await openScanPage({
    html,
    rules: createRules('submit'),
  });

  sendLines('SKU-1');

  await expectLog('status', ['error']);
  expect((await listEvents())[0].errorText).toMatch(errorPattern);
});

test('submit does not repeat a submission that the page made on change', async () => {
  const html = `<form method="post"><input id="sku" name="sku" onchange="this.form.requestSubmit()"></form>`;
  const { sendLines, expectLog, expectSubmissions } = await openScanPage({
    html,
    postDelayMs: 200,
    rules: createRules('submit', { actionDelayMs: 100 }),
  });

  sendLines('SKU-1');

  await expectLog('status', ['posted']);
  await expectSubmissions([{ sku: 'SKU-1' }]);
});

test('Tab follows the tab order', async () => {
  const html =
    '<input id="sku"><input disabled><input hidden><input tabindex="-1"><input id="qty">';
  const { sendLines, expectResult } = await openScanPage({ html, rules: createRules('tab') });

  sendLines('SKU-1');

  await expectResult('document.activeElement.id', 'qty');
});

test('Tab blurs the last field', async () => {
  const html = '<input id="sku" onblur="window.model = this.value">';
  const { sendLines, expectResult } = await openScanPage({ html, rules: createRules('tab') });

  sendLines('SKU-1');

  await expectResult('window.model', 'SKU-1');
});

test('actionDelayMs lets the page react before Enter', async () => {
  const html = `<input id="sku" oninput="setTimeout(() => (window.suggestion = sku.value), 100)"
    onkeydown="if (event.key === 'Enter') window.selection = window.suggestion">`;
  const { sendLines, expectResult } = await openScanPage({
    html,
    rules: createRules('enter', { actionDelayMs: 300 }),
  });

  sendLines('SKU-1');

  await expectResult('window.selection', 'SKU-1');
});

test('the next scan waits for a page that reads and clears the field late', async () => {
  const html = `<input id="sku"><script>var rows = [];
    sku.onkeydown = (event) => { if (event.key === 'Enter') setTimeout(() => { rows.push(sku.value); sku.value = ''; }, 150); };
  </script>`;
  const { sendLines, expectResult } = await openScanPage({ html, rules: createRules('enter') });

  sendLines('A', 'B', 'C');

  await expectResult('rows', ['A', 'B', 'C']);
});

test('every scan is submitted in order across slow reloads', async () => {
  const { sendLines, expectSubmissions } = await openScanPage({
    postDelayMs: 700,
    rules: createRules('submit'),
  });

  sendLines('A', 'B', 'C');

  await expectSubmissions(['A', 'B', 'C'].map((sku) => ({ sku, qty: '' })));
});

test('Enter submits a form whose page moved the value on change', async () => {
  const html = `<form method="post"><input id="sku" onchange="line.value = value; value = ''">
    <input type="hidden" id="line" name="line"></form>`;
  const { sendLines, expectSubmissions } = await openScanPage({
    html,
    rules: createRules('enter'),
  });

  sendLines('SKU-1');

  await expectSubmissions([{ line: 'SKU-1' }]);
});

test('Enter waits for a button that validation enables', async () => {
  const html = `<form><input id="sku" oninput="setTimeout(() => (save.disabled = false), 20)">
    <button id="save" disabled>Save</button></form>${COUNT_SUBMISSIONS}`;
  const { sendLines, expectResult } = await openScanPage({ html, rules: createRules('enter') });

  sendLines('SKU-1');

  await expectResult('submitCount', 1);
});

test('the next scan waits for a form that disables its button while it saves', async () => {
  const html = `<form id="entry"><input id="sku"><button id="save">Save</button></form><script>var rows = [];
    entry.onsubmit = (event) => {
      event.preventDefault();
      rows.push(sku.value);
      save.disabled = true;
      setTimeout(() => { save.disabled = false; entry.reset(); }, 900);
    };
  </script>`;
  const { sendLines, expectResult } = await openScanPage({ html, rules: createRules('enter') });

  sendLines('A', 'B');

  await expectResult('rows', ['A', 'B']);
});

test('reports blocked validation although the page stops the event at the window', async () => {
  const html = `<form><input id="sku"><input required></form>
    <script>addEventListener('invalid', (event) => event.stopPropagation(), true)</script>`;
  const { sendLines, expectLog } = await openScanPage({ html, rules: createRules('submit') });

  sendLines('SKU-1');

  await expectLog('status', ['error']);
});

test('Tab leaves a frame after its last field', async () => {
  const html = '<iframe srcdoc="<input id=sku>"></iframe><input id="qty">';
  const { sendLines, expectResult } = await openScanPage({ html, rules: createRules('tab') });

  sendLines('SKU-1');

  await expectResult('document.activeElement.id', 'qty');
});
