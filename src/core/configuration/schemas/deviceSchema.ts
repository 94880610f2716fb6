import { z } from 'zod';
import { createIntegerField, isIntegerInRange, parseInteger } from './integerField';

export const MAX_NAME_LENGTH = 80;
const MAX_TEXT_LENGTH = 200;
const PORT_RANGE = { min: 1, max: 65535 };
const RSSI_RANGE_DBM = { min: -100, max: -20 };
export const KEY_INTERVAL_RANGE_MS = { min: 10, max: 200 };

const INVALID_PORT_TEXT = `Enter a port from ${PORT_RANGE.min} to ${PORT_RANGE.max}.`;
const TOO_LONG_TEXT = `Use at most ${MAX_TEXT_LENGTH} characters.`;

/** Matches `host:port` and `[IPv6]:port`, each with an optional scheme, port and final slash. */
const ADDRESS_PATTERN = /^(?:[a-z]+:\/\/)?(?:\[([^\]]+)\]|([^:/]+))(?::(\d+))?\/?$/;
const HOST_NAME_PATTERN = /^[a-z\d_-]+(\.[a-z\d_-]+)*\.?$/;
const UUID_PATTERN = /^([\da-f]{4}|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})$/;

function isValidHost(host: string): boolean {
  if (host.includes(':')) return z.ipv6().safeParse(host).success;
  if (/^[\d.]+$/.test(host)) return z.ipv4().safeParse(host).success;
  return HOST_NAME_PATTERN.test(host);
}

const limitedTextSchema = z.string().max(MAX_TEXT_LENGTH, TOO_LONG_TEXT);

/** Text in which an empty form field means `null`. */
function createOptionalTextSchema(
  textSchema: z.ZodString,
): z.ZodType<string | null, string | null> {
  return textSchema.nullable().transform((value) => value || null);
}

const optionalUuidSchema = createOptionalTextSchema(z.string().trim().toLowerCase()).refine(
  (uuid) => uuid === null || UUID_PATTERN.test(uuid),
  'Enter a UUID such as FFE1 or 6E400003-B5A3-F393-E0A9-E50E24DCCA9E.',
);

const deviceFieldsSchema = z.object({
  id: z.string().min(1),
  name: z
    .string('Enter a name.')
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  kind: z.enum([
    'ble',
    'wifiSerial',
    'keyboard',
    'builtinNfc',
    'distanceMeter',
    'bluetoothClassic',
    'beacon',
  ]),
  /** The system's identifier of a BLE or Bluetooth Classic reader. It is valid on one tablet only. */
  bleId: z.string().nullable().default(null),
  host: createOptionalTextSchema(limitedTextSchema.trim().toLowerCase()).default(null),
  port: z
    .union([z.number(), z.string(), z.null()], INVALID_PORT_TEXT)
    .transform((port) => (port === null || port === '' ? null : parseInteger(port)))
    .default(null),
  serviceUuid: optionalUuidSchema.default(null),
  charUuid: optionalUuidSchema.default(null),
  protocol: z
    .enum(['line', 'stxEtx', 'idleTimeout', 'leicaDisto', 'boschGlm', 'tslAscii', 'r200', 'pn532'])
    .default('line'),
  parser: z
    .enum(['rawLine', 'hexUid', 'ndefText', 'distance', 'weight', 'number', 'epc', 'wiegand'])
    .default('rawLine'),
  stripPrefix: limitedTextSchema.default(''),
  stripSuffix: limitedTextSchema.default(''),
  autoConnect: z.boolean().default(true),
  wiegandFormat: z
    .enum(['h10301', 'h10306', 'corporate1000', 'h10302', 'h10304'])
    .default('h10301'),
  weightUnit: z.enum(['kg', 'g', 'lb', 'oz']).default('kg'),
  maskValues: z.boolean().default(false),
  beaconIdPrefix: createOptionalTextSchema(limitedTextSchema.trim()).default(null),
  minRssiDbm: createIntegerField(
    RSSI_RANGE_DBM,
    `Enter a signal strength from ${RSSI_RANGE_DBM.min} to ${RSSI_RANGE_DBM.max} dBm.`,
  ).default(-70),
  pollCommand: createOptionalTextSchema(limitedTextSchema).default(null),
  maxKeyIntervalMs: createIntegerField(
    KEY_INTERVAL_RANGE_MS,
    `Enter a time from ${KEY_INTERVAL_RANGE_MS.min} to ${KEY_INTERVAL_RANGE_MS.max} ms.`,
  ).default(30),
  terminator: z.enum(['enter', 'tab', 'none']).default('enter'),
  keyLayout: z.enum(['system', 'us']).default('system'),
});

export type Device = z.output<typeof deviceFieldsSchema>;
/** What a form or a file supplies: numbers may be text, and fields with a default may be absent. */
export type DeviceInput = z.input<typeof deviceFieldsSchema>;
export type DeviceKind = Device['kind'];

/** Reduces a pasted address to its host. A port in the address replaces the `port` field. */
function splitAddress(device: Device): Device {
  const match = device.host === null ? null : ADDRESS_PATTERN.exec(device.host);
  if (!match) return device;
  const [, ipv6Host, namedHost, portText] = match;
  return {
    ...device,
    host: ipv6Host ?? namedHost ?? null,
    port: portText ? Number(portText) : device.port,
  };
}

export const deviceSchema = deviceFieldsSchema
  .overwrite(splitAddress)
  .superRefine((device, context) => {
    const { kind, host, port, beaconIdPrefix } = device;
    const addError = (field: keyof Device, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });

    if (host === null ? kind === 'wifiSerial' : !isValidHost(host)) {
      addError('host', 'Enter a host name or an IP address, such as 10.0.4.21.');
    }
    if (port === null ? kind === 'wifiSerial' : !isIntegerInRange(port, PORT_RANGE)) {
      addError('port', INVALID_PORT_TEXT);
    }
    if (kind === 'beacon' && !/[a-z\d]/i.test(beaconIdPrefix ?? '')) {
      addError(
        'beaconIdPrefix',
        'Enter the start of your tags’ ID, so that other tags are ignored.',
      );
    }
  });
