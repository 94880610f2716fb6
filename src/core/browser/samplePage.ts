import type { PageSource } from './PageView';

const STYLES = `
:root { color-scheme: light dark; --page: #F4F5F8; --card: #FFFFFF; --border: #E0E3EA;
  --text: #11151C; --muted: #586173; --accent: #1D55E8; --tint: #E7EEFF; --on-accent: #FFFFFF; }
@media (prefers-color-scheme: dark) {
  :root { --page: #0B0E13; --card: #161B23; --border: #2A3240; --text: #F1F4F9;
    --muted: #9CA7B9; --accent: #7FA5FF; --tint: #18284D; --on-accent: #0B0E13; }
}
* { box-sizing: border-box; }
body { max-width: 640px; margin: 0 auto; padding: 24px 16px 96px; background: var(--page);
  color: var(--text); font: 16px/1.4 system-ui, sans-serif; }
h1 { margin: 0; font-size: 26px; letter-spacing: -0.02em; }
h2 { margin: 24px 4px 8px; color: var(--muted); font-size: 13px; }
p { margin: 4px 0 16px; color: var(--muted); }
form, ol, ul { margin: 0; padding: 16px; border: 1px solid var(--border); border-radius: 16px;
  background: var(--card); list-style: none; }
label { display: block; margin-bottom: 6px; font-size: 13px; font-weight: 600; }
form div { display: flex; gap: 8px; }
input, button { min-height: 48px; padding: 0 14px; border-radius: 12px; font: inherit; }
input { flex: 1; min-width: 0; border: 1px solid var(--muted); background: none; color: inherit; }
input:focus { outline: 2px solid var(--accent); outline-offset: -1px; }
input, ul li { font-family: ui-monospace, monospace; overflow-wrap: anywhere; }
button { padding: 0 20px; border: 0; background: var(--accent); color: var(--on-accent);
  font-weight: 600; }
ol, ul { padding-block: 4px; }
li { padding: 12px 0; }
li + li { border-top: 1px solid var(--border); }
ul:empty::before { content: 'Nothing yet. Scan a code, then tap Add.'; display: block;
  padding: 12px 0; color: var(--muted); }
ol li { position: relative; padding-left: 40px; counter-increment: step; color: var(--muted); }
ol li::before { content: counter(step); position: absolute; left: 0; width: 28px;
  border-radius: 50%; background: var(--tint); color: var(--accent); font-weight: 700;
  line-height: 28px; text-align: center; }
b { display: block; color: var(--text); font-weight: 600; }`;

const SCRIPT = `
const field = document.querySelector('#code');
field.form.addEventListener('submit', (event) => {
  event.preventDefault();
  const item = document.createElement('li');
  item.textContent = field.value;
  document.querySelector('ul').prepend(item);
  field.value = '';
  field.focus();
});
field.focus();`;

/** The page behind "Try the sample page". The reserved `.invalid` domain never resolves. */
export const SAMPLE_PAGE = {
  url: 'https://scan-browser.invalid/sample',
  html: `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sample page</title>
<style>${STYLES}</style>
<h1>Try a scan</h1>
<p>This page works like your own web app. What you scan here stays on this device.</p>
<form>
  <label for="code">Item code</label>
  <div>
    <input id="code" required autocomplete="off" autocapitalize="off" spellcheck="false">
    <button>Add</button>
  </div>
</form>
<h2>Added items</h2>
<ul aria-live="polite"></ul>
<h2>How it works</h2>
<ol>
  <li><b>Connect a reader</b>Add it in Devices. A scanner paired as a keyboard already works.</li>
  <li><b>Scan</b>The value goes to the focused field, and the page’s edge flashes green.</li>
  <li><b>Skip the taps</b>In Rules, pick this field and have Enter pressed after each scan.</li>
</ol>
<script>${SCRIPT}</script>
</html>`,
} satisfies PageSource;
