import type { Device } from '../../configuration/schemas/deviceSchema';

type MeterSettings = Pick<Device, 'kind' | 'protocol' | 'parser'>;

export interface BleProfile {
  /** Shown to the user in the list of nearby devices. */
  description: string;
  serviceUuid: string;
  /** Preferred. Some modules swap the roles, so the characteristics' properties decide. */
  subscribeUuid: string;
  writeUuid?: string;
  /** Recognizes a device that does not advertise `serviceUuid`. */
  namePattern?: RegExp;
  meterSettings?: MeterSettings;
}

const SERIAL_READER = 'Serial reader';

export const LEICA_DISTO_PROFILE: BleProfile = {
  description: 'Leica distance meter',
  serviceUuid: '3ab10100-f831-4395-b29d-570977d5bf94',
  subscribeUuid: '3ab10101-f831-4395-b29d-570977d5bf94',
  namePattern: /^DISTO /,
  meterSettings: { kind: 'distanceMeter', protocol: 'leicaDisto', parser: 'distance' },
};

/** In order of precedence. */
export const BLE_PROFILES: readonly BleProfile[] = [
  LEICA_DISTO_PROFILE,
  {
    description: 'Bosch distance meter',
    serviceUuid: '02a6c0d0-0451-4000-b000-fb3210111989',
    subscribeUuid: '02a6c0d1-0451-4000-b000-fb3210111989',
    writeUuid: '02a6c0d1-0451-4000-b000-fb3210111989',
    meterSettings: { kind: 'distanceMeter', protocol: 'boschGlm', parser: 'distance' },
  },
  // Nordic UART
  {
    description: SERIAL_READER,
    serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    subscribeUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    writeUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  },
  // Microchip Transparent UART
  {
    description: SERIAL_READER,
    serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    subscribeUuid: '49535343-1e4d-4bd9-ba61-23c647249616',
    writeUuid: '49535343-8841-43f4-a8d4-ecbe34729bb3',
  },
  // u-blox Serial Port Service, without credit flow control
  {
    description: SERIAL_READER,
    serviceUuid: '2456e1b9-26e2-8f83-e744-f34f01e9d701',
    subscribeUuid: '2456e1b9-26e2-8f83-e744-f34f01e9d703',
    writeUuid: '2456e1b9-26e2-8f83-e744-f34f01e9d703',
  },
  // Silicon Labs BGX
  {
    description: SERIAL_READER,
    serviceUuid: '331a36f5-2459-45ea-9d95-6142f0c4b307',
    subscribeUuid: 'a73e9a10-628f-4494-a099-12efaf72258f',
    writeUuid: 'a9da6040-0823-4995-94ec-9ce41ca28833',
  },
  // HM-10
  { description: SERIAL_READER, serviceUuid: 'ffe0', subscribeUuid: 'ffe1', writeUuid: 'ffe1' },
  // FFF0 family
  { description: SERIAL_READER, serviceUuid: 'fff0', subscribeUuid: 'fff1', writeUuid: 'fff2' },
];
