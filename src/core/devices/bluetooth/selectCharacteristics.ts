import type { Device } from '../../configuration/schemas/deviceSchema';
import type { BleCharacteristic } from './BleCentral';
import { BLE_PROFILES, type BleProfile } from './bleProfiles';
import { normalizeUuid } from './normalizeUuid';

/** Generic Attribute, Battery, HID and Nordic's firmware update notify, but never with readings. */
const NON_DATA_SERVICE_UUIDS = ['1801', '180f', '1812', 'fe59'];

interface CharacteristicSelection {
  input: BleCharacteristic;
  output: BleCharacteristic | undefined;
  /** Set if `input` is the data characteristic of a known profile. */
  profile: BleProfile | undefined;
}

export function listDataCharacteristics(
  characteristics: readonly BleCharacteristic[],
): BleCharacteristic[] {
  return characteristics.filter(
    ({ canSubscribe, serviceUuid }) =>
      canSubscribe && !NON_DATA_SERVICE_UUIDS.includes(serviceUuid),
  );
}

function findProfileInput(
  profile: BleProfile,
  candidates: readonly BleCharacteristic[],
): BleCharacteristic | undefined {
  const inService = candidates.filter(({ serviceUuid }) => serviceUuid === profile.serviceUuid);
  return (
    inService.find(({ charUuid }) => charUuid === profile.subscribeUuid) ??
    inService.find(({ charUuid }) => charUuid === profile.writeUuid)
  );
}

function findOutput(
  characteristics: readonly BleCharacteristic[],
  input: BleCharacteristic,
  profile: BleProfile | undefined,
): BleCharacteristic | undefined {
  const writable = characteristics.filter(
    ({ serviceUuid, writeMode }) => writeMode !== null && serviceUuid === input.serviceUuid,
  );
  return (
    writable.find(({ charUuid }) => charUuid === profile?.writeUuid) ??
    (input.writeMode ? input : writable[0])
  );
}

function matchesUuid(configuredUuid: string | null, uuid: string): boolean {
  return configuredUuid === null || normalizeUuid(configuredUuid) === uuid;
}

/**
 * Among the characteristics that match the device's UUIDs, selects a known profile's or else the
 * only one. Returns `null` if there is none or the user must choose.
 */
export function selectCharacteristics(
  characteristics: readonly BleCharacteristic[],
  device: Pick<Device, 'serviceUuid' | 'charUuid'>,
): CharacteristicSelection | null {
  const candidates = listDataCharacteristics(characteristics).filter(
    ({ serviceUuid, charUuid }) =>
      matchesUuid(device.serviceUuid, serviceUuid) && matchesUuid(device.charUuid, charUuid),
  );
  for (const profile of BLE_PROFILES) {
    const input = findProfileInput(profile, candidates);
    if (input) return { input, output: findOutput(characteristics, input, profile), profile };
  }
  const [input] = candidates;
  if (!input || candidates.length > 1) return null;
  return { input, output: findOutput(characteristics, input, undefined), profile: undefined };
}
