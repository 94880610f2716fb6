import { ConfigurationError } from './ConfigurationError';
import { MAX_FILE_BYTE_COUNT } from './fileFormat';
import { parseConfigurationFile, readConfigurationFile } from './parseConfigurationFile';

const SCALE = { name: 'Dock scale', kind: 'wifiSerial', host: '10.0.4.21', port: 4001 };
const RULE = { name: 'SKU', urlPattern: '*/receiving*', selector: '#sku' };
const KEYBOARD = { name: 'Wedge', kind: 'keyboard' };
const READER = { id: 'reader', name: 'Reader', kind: 'ble' };

function createOptions(currentDevices = []) {
  let idCount = 0;
  return { current: { devices: currentDevices }, generateId: () => `generated-${++idCount}` };
}

const parseText = (text) => parseConfigurationFile(text, createOptions());

const parseFile = (sections, currentDevices) =>
  parseConfigurationFile(
    JSON.stringify({ schemaVersion: 1, ...sections }),
    createOptions(currentDevices),
  );

describe('a valid file', () => {
  test('takes the default of each omitted field', () => {
    expect(parseFile({ devices: [SCALE], rules: [RULE] })).toMatchObject({
      profile: { dedupMode: 'off', soundOn: true },
      measurement: { unit: 'm', step: '0.001' },
      devices: [{ autoConnect: true, parser: 'rawLine' }],
      rules: [{ afterAction: 'none', enabled: true }],
    });
  });

  test('gets an ID for each record that has none', () => {
    expect(parseFile({ devices: [SCALE], rules: [RULE] })).toMatchObject({
      devices: [{ id: 'generated-1' }],
      rules: [{ id: 'generated-2' }],
    });
  });

  test('may link a rule to a device by a hand-written ID', () => {
    const { rules } = parseFile({
      devices: [{ ...SCALE, id: 'scale' }],
      rules: [{ ...RULE, sourceDeviceId: 'scale' }],
    });

    expect(rules[0].sourceDeviceId).toBe('scale');
  });

  test('may link a rule to the keyboard source without listing it', () => {
    const { rules } = parseFile({ rules: [{ ...RULE, sourceDeviceId: 'keyboard' }] });

    expect(rules[0].sourceDeviceId).toBe('keyboard');
  });

  test('may name a missing device in a disabled rule', () => {
    const { rules } = parseFile({ rules: [{ ...RULE, sourceDeviceId: 'gone', enabled: false }] });

    expect(rules[0].sourceDeviceId).toBe('gone');
  });

  test('may give the step as a number', () => {
    expect(parseFile({ measurement: { step: 0.005 } }).measurement.step).toBe('0.005');
  });

  test('orders the rules as the array does, whatever their order field says', () => {
    const { rules } = parseFile({
      rules: [
        { ...RULE, id: 'first', order: 2 },
        { ...RULE, id: 'second', order: 1 },
      ],
    });

    expect(rules.map((rule) => rule.id)).toEqual(['first', 'second']);
  });

  test('may hold the state of another tablet, which is ignored', () => {
    const configuration = parseFile({
      profile: { id: 'profile', kioskPinHash: 'abc' },
      devices: [{ ...READER, bleId: 'AA', state: 'connected', battery: 80, lastReadAt: null }],
      rules: [{ ...RULE, order: 0, updatedAt: '2027-01-01T09:00:00Z' }],
    });

    expect(configuration).toEqual(parseFile({ devices: [READER], rules: [RULE] }));
  });

  test('keeps the pairing of a known device only', () => {
    const { devices } = parseFile({ devices: [READER, { ...READER, id: 'other' }] }, [
      { ...READER, bleId: 'AA:BB' },
    ]);

    expect(devices.map((device) => device.bleId)).toEqual(['AA:BB', null]);
  });
});

describe('an invalid record is named with its field', () => {
  test.each([
    [{ profile: { dedupSeconds: 0 } }, 'Profile, dedupSeconds: Enter a whole number from 1 to 600'],
    [{ profile: { soundOn: 'yes' } }, 'Profile, soundOn: Use true or false, without quotes.'],
    [{ profile: { allowedHosts: ['a.test', '!'] } }, 'Profile, allowedHosts[1]: Enter a host'],
    [{ profile: { kioskEnabled: true } }, 'Profile, startUrl: Kiosk mode needs a start page.'],
    [{ measurement: { unit: 'yd' } }, 'Measurement, unit: Use one of: m, ft, in.'],
    [{ measurement: { step: 0 } }, 'Measurement, step: '],
    [{ devices: [{ ...SCALE, port: 70000 }] }, 'Device 1 “Dock scale”, port: '],
    [{ devices: [{ name: 'Gate' }] }, 'Device 1 “Gate”, kind: This field is missing.'],
    [{ rules: [RULE, { ...RULE, selector: '#qty[' }] }, 'Rule 2 “SKU”, selector: '],
    [{ rules: [{ selector: '#sku' }] }, 'Rule 1, urlPattern: '],
    [{ rules: [{ ...RULE, id: 7 }] }, 'Rule 1 “SKU”, id: Use text in double quotes.'],
    [{ rules: [{ ...RULE, gs1Targets: [{ ai: '17' }] }] }, '“SKU”, gs1Targets[0].selector: '],
    [{ rules: [null] }, 'File, rules[0]: Use a group of fields in { }.'],
    [{ rules: RULE }, 'File, rules: Use a list in [ ].'],
    [{ schemaVersion: '1' }, 'File, schemaVersion: Use a number, without quotes.'],
    [{ schemaVersion: 0 }, 'File, schemaVersion: Use 1.'],
  ])('%j', (sections, expectedText) => {
    expect(() => parseFile(sections)).toThrow(expectedText);
  });
});

describe('a misspelled field is refused', () => {
  test.each([
    [{ rule: [] }, 'File, rule'],
    [{ profile: { startURL: 'a.test' } }, 'Profile, startURL'],
    [{ measurement: { units: 'in' } }, 'Measurement, units'],
    [{ devices: [{ ...SCALE, autoconnect: false }] }, 'Device 1 “Dock scale”, autoconnect'],
    [{ rules: [{ ...RULE, afteraction: 'enter' }] }, 'Rule 1 “SKU”, afteraction'],
    [
      { rules: [{ ...RULE, gs1Targets: [{ ai: '17', selector: '#a', format: 'iso' }] }] },
      'Rule 1 “SKU”, gs1Targets[0].format',
    ],
  ])('%j', (sections, expectedLocation) => {
    expect(() => parseFile(sections)).toThrow(`${expectedLocation}: There is no such field.`);
  });
});

describe('records that contradict each other are refused', () => {
  test.each([
    [{ devices: [READER, READER] }, 'Device 2 “Reader”, id: “reader” is used twice.'],
    [{ rules: Array(2).fill({ ...RULE, id: 'a' }) }, 'Rule 2 “SKU”, id: “a” is used twice.'],
    [{ devices: [KEYBOARD, KEYBOARD] }, 'Device 2 “Wedge”, kind: Keyboard-mode scanners share'],
    [{ devices: [{ ...READER, id: 'keyboard' }] }, 'Device 1 “Reader”, id: “keyboard” belongs to'],
    [
      { rules: [{ ...RULE, sourceDeviceId: 'scale' }] },
      'Rule 1 “SKU”, sourceDeviceId: No device has the id “scale”.',
    ],
  ])('%j', (sections, expectedText) => {
    expect(() => parseFile(sections)).toThrow(expectedText);
  });
});

describe('an unusable file is refused with its cause', () => {
  test.each([
    ['empty', ''],
    ['CSV', 'name,selector\nSKU,#sku\n'],
    ['a JSON array', '[]'],
    ['another program’s JSON', '{ "name": "app", "version": "1.0.0" }'],
    ['another program’s JSON with an inherited key', '{ "constructor": "app" }'],
  ])('%s', (_name, text) => {
    expect(() => parseText(text)).toThrow('This is not a Scan Browser configuration.');
  });

  test.each(['// Dock 3\n{ "rules": [] }', '```json\n{ "rules": [] }\n```'])(
    'with text before the JSON: %j',
    (text) => {
      expect(() => parseText(text)).toThrow('The file must start with {.');
    },
  );

  test('truncated at any length', () => {
    const text = JSON.stringify({ schemaVersion: 1, devices: [SCALE], rules: [RULE] });

    for (let length = 1; length < text.length; length++) {
      expect(() => parseText(text.slice(0, length))).toThrow('This file is incomplete');
    }
  });

  test('from a newer release, whatever its other fields', () => {
    expect(() => parseFile({ schemaVersion: 2, scripts: [] })).toThrow(
      'This file is from a newer version of Scan Browser (schemaVersion 2).',
    );
  });

  test('over the size limit in bytes', () => {
    const rules = [{ ...RULE, name: 'é'.repeat(MAX_FILE_BYTE_COUNT / 2) }];

    expect(() => parseFile({ rules })).toThrow('This file is too large.');
  });

  test('over the size limit, before it is read', async () => {
    const file = { fileName: 'a.mp4', byteCount: MAX_FILE_BYTE_COUNT + 1, readText: jest.fn() };

    await expect(readConfigurationFile(file, createOptions())).rejects.toThrow('at most 2 MB');

    expect(file.readText).not.toHaveBeenCalled();
  });
});

test('accepts a file of exactly the size limit', () => {
  expect(parseText('{ "schemaVersion": 1 }'.padEnd(MAX_FILE_BYTE_COUNT)).rules).toEqual([]);
});

test('reports the problems of several records at once', () => {
  const sections = { devices: [{ ...SCALE, port: 0 }], rules: [{ ...RULE, selector: '' }] };

  expect(() => parseFile(sections)).toThrow(/^Device 1 .*\nRule 1 .*$/);
});

test('lists ten problems and stops looking for more', () => {
  const options = { ...createOptions(), generateId: jest.fn(() => 'id') };
  const text = JSON.stringify({ rules: Array(100_000).fill({ selector: '#a' }) });

  expect(() => parseConfigurationFile(text, options)).toThrow(
    /^(Rule \d+, urlPattern: .*\n){10}There are more problems/,
  );
  expect(options.generateId.mock.calls.length).toBeLessThan(20);
});

test('throws a ConfigurationError, whose message the screen may show', () => {
  expect(() => parseText('{')).toThrow(ConfigurationError);
});
