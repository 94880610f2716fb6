import type { Device } from '../../../core/configuration/schemas/deviceSchema';
import { useRuntime, useServices } from '../../common/AppContext';
import { useRunAction } from '../../common/useRunAction';

const MAX_LISTED_RULE_COUNT = 5;

function describeConsequences(device: Device, ruleNames: string[]): string {
  const deviceText =
    device.kind === 'keyboard'
      ? 'Keyboard-mode scanners keep working, with the default setup.'
      : 'It stops sending readings until you add it again.';
  if (ruleNames.length === 0) return deviceText;

  const lines = ruleNames.slice(0, MAX_LISTED_RULE_COUNT).map((name) => `• ${name}`);
  if (ruleNames.length > lines.length) lines.push(`and ${ruleNames.length - lines.length} more`);
  const subject = ruleNames.length === 1 ? 'This rule' : `These ${ruleNames.length} rules`;
  return `${deviceText} ${subject} will be switched off:\n\n${lines.join('\n')}`;
}

/** Returns a function that asks for confirmation, naming the affected rules, and forgets `device`. */
export function useForgetDevice(device: Device): () => Promise<void> {
  const { configuration } = useRuntime();
  const { dialogs } = useServices();
  const runAction = useRunAction();
  return async () => {
    const ruleNames = configuration.store
      .getState()
      .rules.filter((rule) => rule.enabled && rule.sourceDeviceId === device.id)
      .map((rule) => rule.name);
    const isConfirmed = await dialogs.askConfirmation({
      title: `Forget “${device.name}”?`,
      message: describeConsequences(device, ruleNames),
      confirmLabel: 'Forget',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => configuration.forgetDevice(device.id));
  };
}
