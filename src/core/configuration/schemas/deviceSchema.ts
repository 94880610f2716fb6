import { z } from 'zod';

export const deviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum([
    'ble',
    'wifiSerial',
    'keyboard',
    'builtinNfc',
    'distanceMeter',
    'bluetoothClassic',
    'beacon',
  ]),
  bleId: z.string().nullable().default(null),
  host: z.string().nullable().default(null),
  port: z.int().min(1).max(65535).nullable().default(null),
  serviceUuid: z.string().nullable().default(null),
  charUuid: z.string().nullable().default(null),
  protocol: z
    .enum(['line', 'stxEtx', 'idleTimeout', 'leicaDisto', 'boschGlm', 'tslAscii', 'r200', 'pn532'])
    .default('line'),
  parser: z
    .enum(['rawLine', 'hexUid', 'ndefText', 'distance', 'weight', 'number', 'epc', 'wiegand'])
    .default('rawLine'),
  stripPrefix: z.string().default(''),
  stripSuffix: z.string().default(''),
  autoConnect: z.boolean().default(true),
  wiegandFormat: z
    .enum(['h10301', 'h10306', 'corporate1000', 'h10302', 'h10304'])
    .default('h10301'),
  weightUnit: z.enum(['kg', 'g', 'lb', 'oz']).default('kg'),
  maskValues: z.boolean().default(false),
  beaconIdPrefix: z.string().nullable().default(null),
  minRssiDbm: z.int().default(-70),
  pollCommand: z.string().nullable().default(null),
  maxKeyIntervalMs: z.int().min(10).max(200).default(30),
  terminator: z.enum(['enter', 'tab', 'none']).default('enter'),
  keyLayout: z.enum(['system', 'us']).default('system'),
});

export type Device = z.output<typeof deviceSchema>;
export type DeviceKind = Device['kind'];
