import type { Configuration } from './Configuration';
import { getKeyboardDevice } from './keyboardDevice';
import { formatProblem, formatRecordLabel, quoteText } from './problemText';

/** Returns a line for each problem that involves several records, which no record's schema sees. */
export function findConflicts(configuration: Configuration): string[] {
  return [
    ...findDuplicateIds('Device', configuration.devices),
    ...findDuplicateIds('Rule', configuration.rules),
    ...findKeyboardConflicts(configuration),
    ...findMissingDevices(configuration),
  ];
}

function findDuplicateIds(
  noun: 'Device' | 'Rule',
  records: readonly { id: string; name: string }[],
): string[] {
  const seenIds = new Set<string>();
  return records.flatMap(({ id, name }, index) => {
    if (!seenIds.has(id)) {
      seenIds.add(id);
      return [];
    }
    const message = `${quoteText(id)} is used twice. Change it or leave it out`;
    return formatProblem(formatRecordLabel(noun, index, name), 'id', message);
  });
}

function findKeyboardConflicts(configuration: Configuration): string[] {
  const keyboardDevice = getKeyboardDevice(configuration);
  const isSaved = configuration.devices.includes(keyboardDevice);
  return configuration.devices.flatMap((device, index) => {
    const label = formatRecordLabel('Device', index, device.name);
    if (device.kind === 'keyboard' && device !== keyboardDevice) {
      return formatProblem(label, 'kind', 'Keyboard-mode scanners share one device. Keep only one');
    }
    if (!isSaved && device.id === keyboardDevice.id) {
      const message = `${quoteText(device.id)} belongs to the keyboard-mode scanner. Change it`;
      return formatProblem(label, 'id', message);
    }
    return [];
  });
}

/** A disabled rule may name a missing device, since forgetting a device leaves its rules so. */
function findMissingDevices(configuration: Configuration): string[] {
  const deviceIds = new Set(configuration.devices.map((device) => device.id));
  deviceIds.add(getKeyboardDevice(configuration).id);
  return configuration.rules.flatMap(({ name, enabled, sourceDeviceId }, index) => {
    if (!enabled || sourceDeviceId === null || deviceIds.has(sourceDeviceId)) return [];
    const message = `No device has the id ${quoteText(sourceDeviceId)}. Choose another device`;
    return formatProblem(formatRecordLabel('Rule', index, name), 'sourceDeviceId', message);
  });
}
