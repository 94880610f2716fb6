import { bundleScript } from '../support/browser/bundleScript';
import { useEngine } from '../support/browser/useEngine';

const { openScanPage } = useEngine();

function createReactPage(component: string) {
  return `<main></main>${bundleScript(`
    import { useState } from 'react';
    import { createRoot } from 'react-dom/client';
    ${component}
    createRoot(document.querySelector('main')).render(<Form />);`)}`;
}

const REACT_LIST_PAGE = createReactPage(`function Form() {
  const [sku, setSku] = useState('');
  const [lines, setLines] = useState([]);
  window.model = { sku, lines };
  const addLine = (event) => { event.preventDefault(); setLines([...lines, sku]); setSku(''); };
  return <form onSubmit={addLine}><input id="sku" value={sku} onChange={(event) => setSku(event.target.value)} /></form>;
}`);

const VUE_PAGE = `<main><input id="sku" v-model="sku"><input id="lot" v-model.lazy="lot"></main>${bundleScript(`
  import { createApp } from 'vue/dist/vue.esm-bundler.js';
  window.model = createApp({ data: () => ({ sku: '', lot: '' }) }).mount('main');`)}`;

const LIT_PAGE = `<sku-entry></sku-entry>${bundleScript(`
  import { LitElement, html } from 'lit';
  customElements.define('sku-entry', class extends LitElement {
    render() { return html\`<input id="inner" @input=\${(event) => (window.model = event.target.value)}>\`; }
  });`)}`;

test('updates the state of a React controlled input', async () => {
  const { sendLines, expectResult } = await openScanPage({
    html: REACT_LIST_PAGE,
    rules: [{ selector: '#sku' }],
  });

  sendLines('SKU-1');

  await expectResult('model.sku', 'SKU-1');
});

test.each(['setValue', 'keystrokes'])(
  'lets React render before Enter in %s mode',
  async (inputMode) => {
    const rules = [{ selector: '#sku', afterAction: 'enter', inputMode }];
    const { sendLines, expectResult } = await openScanPage({ html: REACT_LIST_PAGE, rules });

    sendLines('A1', 'A1', 'B2');

    await expectResult('model.lines', ['A1', 'A1', 'B2']);
  },
);

test('reports a value that a React input reverts', async () => {
  const html = createReactPage(
    `const Form = () => <input id="sku" value="5" onChange={() => {}} />;`,
  );
  const { sendLines, expectLog } = await openScanPage({ html, rules: [{ selector: '#sku' }] });

  sendLines('ABC');

  await expectLog('errorText', ['The page refused the value. Try typing it.']);
});

test('restores React state after a keyboard scan passed through its input', async () => {
  const html = `<input id="bin">${REACT_LIST_PAGE}`;
  const { click, typeScan, expectValue, expectResult } = await openScanPage({
    html,
    rules: [{ selector: '#bin' }],
  });
  await expectValue('#sku', '');
  await click('#sku');

  await typeScan('4006381333931');

  await expectValue('#bin', '4006381333931');
  await expectResult('model', { sku: '', lines: [] });
});

test.each(['sku', 'lot'])('updates the Vue model "%s"', async (name) => {
  const { sendLines, expectResult } = await openScanPage({
    html: VUE_PAGE,
    rules: [{ selector: `#${name}` }],
  });

  sendLines('L-7');

  await expectResult(`model.${name}`, 'L-7');
});

test.each(['sku-entry', '#inner'])(
  'fills the input of a Lit element through "%s"',
  async (selector) => {
    const { sendLines, expectResult } = await openScanPage({
      html: LIT_PAGE,
      rules: [{ selector }],
    });

    sendLines('SKU-1');

    await expectResult('window.model', 'SKU-1');
  },
);
