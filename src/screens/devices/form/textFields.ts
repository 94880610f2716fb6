import type { Device } from '../../../core/configuration/schemas/deviceSchema';
import type { TextFieldProps } from '../../../ui/TextField';

export const TEXT_FIELDS = {
  name: { label: 'Name', autoCapitalize: 'sentences' },
  host: {
    label: 'Host',
    hint: 'The adapter’s IP address or name, such as 10.0.4.21.',
    isTechnical: true,
    keyboardType: 'url',
  },
  port: {
    label: 'Port',
    hint: 'Often 4001 (Moxa), 10001 (Lantronix) or 8899 (USR).',
    isTechnical: true,
    keyboardType: 'number-pad',
  },
  stripPrefix: { label: 'Remove prefix', placeholder: 'None', isTechnical: true },
  stripSuffix: {
    label: 'Remove suffix',
    placeholder: 'None',
    hint: 'Each is removed once. Type \\t for Tab, or \\x02 for a character code.',
    isTechnical: true,
  },
  pollCommand: {
    label: 'Poll command',
    placeholder: 'None',
    hint: 'Sent once a second to a scale or sensor that only answers requests, such as SI.',
    isTechnical: true,
  },
  serviceUuid: { label: 'Service UUID', placeholder: 'Automatic', isTechnical: true },
  charUuid: {
    label: 'Characteristic UUID',
    placeholder: 'Automatic',
    hint: 'Short or full form, such as FFE1. Leave both empty to detect them.',
    isTechnical: true,
  },
  beaconIdPrefix: {
    label: 'Tag ID starts with',
    hint: 'Type it, or tap a nearby tag below. Other tags are ignored.',
    isTechnical: true,
  },
  minRssiDbm: {
    label: 'Weakest signal (dBm)',
    hint: '-50 is about arm’s length, and -80 across a room.',
    isTechnical: true,
    // Android ignores this type and shows its text keyboard. Both have a minus sign.
    keyboardType: 'numbers-and-punctuation',
  },
  maxKeyIntervalMs: {
    label: 'Time between keys (ms)',
    hint: 'Faster keys are a scan, and slower keys are typing.',
    isTechnical: true,
    keyboardType: 'number-pad',
  },
} satisfies Partial<Record<keyof Device, TextFieldProps>>;

export type TextFieldName = keyof typeof TEXT_FIELDS;
