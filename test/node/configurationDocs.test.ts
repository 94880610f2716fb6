import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseConfigurationFile } from '../../src/core/configuration/parseConfigurationFile';

const manual = readFileSync(path.join(__dirname, '../../docs/configuration.md'), 'utf8');
const exampleText = /```json\r?\n(.*?)```/s.exec(manual)[1];

function parseText(text) {
  let idCount = 0;
  return parseConfigurationFile(text, {
    current: { devices: [] },
    generateId: () => `generated-${++idCount}`,
  });
}

test('imports the example file', () => {
  const { profile, measurement, devices, rules } = JSON.parse(exampleText);

  expect(parseText(exampleText)).toMatchObject({ profile, measurement, devices, rules });
});

test.each([
  ['a byte order mark', `\uFEFF${exampleText}`],
  ['CRLF line ends', exampleText.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(exampleText), null, '\t')],
  ['no indentation', JSON.stringify(JSON.parse(exampleText))],
])('imports the example file with %s to the same result', (_name, text) => {
  expect(parseText(text)).toEqual(parseText(exampleText));
});

test('documents every field', () => {
  const { profile, measurement, devices, rules } = parseText(exampleText);
  const fieldNames = Object.keys({ ...profile, ...measurement, ...devices[0], ...rules[0] });

  expect(fieldNames.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
