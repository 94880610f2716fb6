import * as fc from 'fast-check';
import { deviceSchema } from '../../../src/core/configuration/schemas/deviceSchema';
import { profileSchema } from '../../../src/core/configuration/schemas/profileSchema';
import { ruleSchema } from '../../../src/core/configuration/schemas/ruleSchema';

const pickOption = (field) => fc.constantFrom(...field.unwrap().options);
const anyText = fc.string({ unit: 'binary', maxLength: 20 });
const name = anyText.filter((text) => text.trim() !== '');
const selector = fc.constantFrom('#sku', ' input[name=“qty”] ', 'form > .größe', '#a\\:b');

const profile = fc.record(
  {
    startUrl: fc.constantFrom(' WMS.example.test/a b?q=ü#x', '10.0.4.21:8080', 'http://[::1]/'),
    allowedHosts: fc.array(fc.oneof(fc.domain(), fc.constantFrom('*.A.test', 'https://b.test/x'))),
    kioskEnabled: fc.boolean(),
    idleResetSeconds: fc.option(fc.integer({ min: 30, max: 3600 })),
    dedupMode: pickOption(profileSchema.shape.dedupMode),
    dedupSeconds: fc.integer({ min: 1, max: 600 }),
    soundOn: fc.boolean(),
    autoplayMedia: fc.boolean(),
    logEnabled: fc.boolean(),
  },
  { requiredKeys: ['startUrl'] },
);

const measurement = fc.record({
  unit: fc.constantFrom('m', 'ft', 'in'),
  step: fc.constantFrom('1/8', ' 1/16 ', '0,005', '0.010', 0.25, 1),
});

const device = fc.record(
  {
    name,
    kind: fc.constantFrom(...deviceSchema.shape.kind.options),
    host: fc.constantFrom('10.0.4.21', 'Scale.local', 'tcp://10.0.4.21:23', '[fe80::1]'),
    port: fc.integer({ min: 1, max: 65535 }),
    serviceUuid: fc.constantFrom(null, 'FFE0', '6E400001-B5A3-F393-E0A9-E50E24DCCA9E'),
    charUuid: fc.constantFrom(null, 'FFE1'),
    protocol: pickOption(deviceSchema.shape.protocol),
    parser: pickOption(deviceSchema.shape.parser),
    stripPrefix: anyText,
    stripSuffix: anyText,
    autoConnect: fc.boolean(),
    wiegandFormat: pickOption(deviceSchema.shape.wiegandFormat),
    weightUnit: pickOption(deviceSchema.shape.weightUnit),
    maskValues: fc.boolean(),
    beaconIdPrefix: fc.constantFrom('f7826da6', ' E2C5-6DB5 '),
    minRssiDbm: fc.integer({ min: -100, max: -20 }),
    pollCommand: fc.option(anyText),
    maxKeyIntervalMs: fc.integer({ min: 10, max: 200 }),
    terminator: pickOption(deviceSchema.shape.terminator),
    keyLayout: pickOption(deviceSchema.shape.keyLayout),
  },
  { requiredKeys: ['name', 'kind', 'host', 'port', 'beaconIdPrefix'] },
);

function createRuleArbitrary(deviceIds: string[]) {
  return fc.record(
    {
      name: anyText,
      urlPattern: name,
      selector,
      nextSelector: fc.option(selector),
      sourceDeviceId: fc.constantFrom(null, ...deviceIds),
      valueRegex: fc.constantFrom(null, '', '^(\\d{8})$', ' ^BIN-(.*) '),
      captureGroup: fc.integer({ min: 0, max: 1 }),
      onMismatch: pickOption(ruleSchema.shape.onMismatch),
      afterAction: pickOption(ruleSchema.shape.afterAction),
      inputMode: pickOption(ruleSchema.shape.inputMode),
      insertMode: pickOption(ruleSchema.shape.insertMode),
      actionDelayMs: fc.integer({ min: 0, max: 5000 }),
      gs1Targets: fc.uniqueArray(fc.record({ ai: fc.constantFrom('10', '(17)'), selector }), {
        selector: (target) => target.ai,
      }),
      enabled: fc.boolean(),
    },
    { requiredKeys: ['urlPattern', 'selector'] },
  );
}

/** Valid files as people write them: with omitted fields and text that the import normalizes. */
export const configurationFileArbitrary = fc
  .uniqueArray(device, { selector: ({ kind }) => kind })
  .chain((devices) =>
    fc.record({
      profile,
      measurement,
      devices: fc.constant(devices.map((fields) => ({ ...fields, id: fields.kind }))),
      rules: fc.array(createRuleArbitrary(devices.map(({ kind }) => kind))),
    }),
  );
