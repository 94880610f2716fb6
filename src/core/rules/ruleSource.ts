import type { Device } from '../configuration/schemas/deviceSchema';
import type { Rule } from '../configuration/schemas/ruleSchema';

type DevicesById = ReadonlyMap<string, Device>;

export function isSourceForgotten({ sourceDeviceId }: Rule, devices: DevicesById): boolean {
  return sourceDeviceId !== null && !devices.has(sourceDeviceId);
}

/** A rule that was disabled by forgetting its device is enabled again when it gets another. */
export function shouldEnableOnSave(
  editedRule: Rule,
  savedRule: Rule | undefined,
  devices: DevicesById,
): boolean {
  if (isSourceForgotten(editedRule, devices)) return false;
  return savedRule === undefined || savedRule.enabled || isSourceForgotten(savedRule, devices);
}
