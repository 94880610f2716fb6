@font-face {
  font-family: Inter;
  font-weight: 400 500;
  src: url('/vendor/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600 700;
  src: url('/vendor/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: 'JetBrains Mono';
  src: url('/vendor/JetBrainsMono-Medium-NoLigatures.ttf');
}
:root {
  --brand: #16362d;
  --text: #1b2320;
  --muted: #5b6470;
  --line: #dfe3e6;
  color-scheme: light;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #fff;
  color: var(--text);
  font:
    16px/1.4 Inter,
    system-ui,
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  gap: 10px;
  height: 50px;
  padding: 0 16px;
  background: var(--brand);
  color: #fff;
  font-weight: 600;
  white-space: nowrap;
}
header span {
  margin-left: auto;
  color: #c3d3cd;
  font-size: 13px;
  font-weight: 400;
}
nav {
  display: flex;
  padding: 0 4px;
  border-bottom: 1px solid var(--line);
}
nav a {
  padding: 12px;
  color: var(--muted);
  font-size: 14px;
  font-weight: 500;
  text-decoration: none;
}
nav a[aria-current] {
  box-shadow: inset 0 -2px var(--brand);
  color: var(--brand);
  font-weight: 600;
}
main {
  display: grid;
  gap: 16px 48px;
  align-items: start;
  max-width: 1040px;
  margin: 0 auto;
  padding: 16px;
}
hgroup {
  grid-column: 1 / -1;
}
h1 {
  margin: 0;
  font-size: 20px;
  letter-spacing: -0.3px;
}
hgroup p {
  margin: 0;
  color: var(--muted);
  font-size: 13px;
}
form {
  display: grid;
  gap: 14px;
}
.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
label {
  display: block;
  margin-bottom: 6px;
  font-size: 13px;
  font-weight: 600;
}
input {
  width: 100%;
  height: 48px;
  padding: 0 14px;
  border: 1px solid #c9cfd4;
  border-radius: 10px;
  color: inherit;
  font:
    16px 'JetBrains Mono',
    ui-monospace,
    monospace;
}
input:focus {
  border-color: var(--brand);
  outline: 1px solid var(--brand);
}
button {
  height: 48px;
  border: 0;
  border-radius: 10px;
  background: var(--brand);
  color: #fff;
  font: inherit;
  font-weight: 600;
}
table {
  width: 100%;
  border-collapse: collapse;
}
caption {
  padding: 4px 0 8px;
  font-size: 13px;
  font-weight: 600;
  text-align: left;
}
td {
  padding: 11px 0;
  border-top: 1px solid var(--line);
  overflow-wrap: anywhere;
}
td:last-child {
  padding-left: 16px;
  font-weight: 700;
  text-align: right;
  white-space: nowrap;
}
@media (min-width: 768px) {
  main {
    grid-template-columns: 1fr 1fr;
    padding: 32px;
  }
  h1 {
    font-size: 26px;
  }
}
