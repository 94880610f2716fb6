import { useEngine } from '../support/browser/useEngine';

const { openScanPage } = useEngine();

const PLACEHOLDER_EDITOR = `<div id="note" contenteditable><p>&#xfeff;<span id="hint" contenteditable="false"
  style="position: absolute; user-select: none; -webkit-user-select: none; pointer-events: none">Write a note here</span></p></div>
  <script>note.oninput = () => window.hint?.remove()</script>`;
const NOTE_LINES = `note.innerText.replace(/\\ufeff/g, '').split('\\n').filter(Boolean)`;

test('appends no second line break to an editor whose last line is empty', async () => {
  const { sendLines, expectResult } = await openScanPage({
    html: '<div id="note" contenteditable><div>A</div><div><br></div></div>',
    rules: [{ selector: '#note', insertMode: 'appendLine' }],
  });

  sendLines('B');

  await expectResult('note.innerHTML', '<div>A</div><div>B</div>');
});

test('removes a scan’s keys from an editor that showed a placeholder', async () => {
  const { evaluate, typeScan, expectValue, expectResult } = await openScanPage({
    html: `<input id="sku">${PLACEHOLDER_EDITOR}`,
    rules: [{ selector: '#sku' }],
  });
  await evaluate('note.focus()');

  await typeScan('SKU-1');

  await expectValue('#sku', 'SKU-1');
  await expectResult(NOTE_LINES, []);
});

test('keeps the markup of an editor’s selection that a scan’s keys would replace', async () => {
  const { evaluate, typeScan, expectValue, expectResult } = await openScanPage({
    html: '<input id="sku"><div id="note" contenteditable>Handle <b>gently</b></div>',
    rules: [{ selector: '#sku' }],
  });
  await evaluate('note.focus(); getSelection().selectAllChildren(note)');

  await typeScan('SKU-1');

  await expectValue('#sku', 'SKU-1');
  await expectResult('note.innerHTML', 'Handle <b>gently</b>');
});

test('gives an editor fast keys that are no scan, in order', async () => {
  const { click, typeText, expectResult } = await openScanPage({
    html: '<div id="note" contenteditable></div>',
  });
  await click('#note');

  await typeText('the');

  await expectResult('note.textContent', 'the');
});
