import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactNode } from 'react';
import type { NdefErrorCode } from '../../../core/devices/ndef/NdefError';
import { Banner } from '../../../ui/Banner';
import { useAnnouncement } from '../../common/useAnnouncement';
import { LabeledValue } from './LabeledValue';
import type { NdefOutcome } from './useNdefOperation';

const RECOVERY_HINTS: Partial<Record<NdefErrorCode, string>> = {
  readOnly: 'It is locked and can’t be changed. Use another tag.',
  tooLarge: 'Nothing was written. Shorten it, or use a larger tag.',
  writeFailed: 'The tag may be empty now. Write it again.',
  readFailed: 'Keep it still on the reader and try again.',
  notNdef: 'Use an NDEF tag, such as an NTAG213.',
  malformed: 'Read it again, or write it again.',
  readerUnavailable: 'Check that it’s on and connected.',
};

function describeOutcome(outcome: NdefOutcome): string {
  if (outcome.phase === 'failed') return outcome.error.message;
  if (outcome.phase === 'written') return 'Tag written';
  return outcome.records.map(({ payload }) => payload).join(', ') || 'No text or link on this tag';
}

export function NdefOutcomeView({ outcome }: { outcome: NdefOutcome }): ReactNode {
  const title = describeOutcome(outcome);
  useAnnouncement(title);
  if (outcome.phase === 'failed') {
    const hint = RECOVERY_HINTS[outcome.error.code];
    return <Banner tone="danger" icon={CircleAlert} title={title} message={hint} />;
  }
  if (outcome.phase === 'written') {
    return (
      <Banner
        tone="success"
        icon={CircleCheck}
        title={title}
        message="It was read back and matches."
      />
    );
  }
  if (outcome.records.length === 0) {
    return (
      <Banner
        tone="neutral"
        icon={Nfc}
        title={title}
        message="Write one below, or use Test read to see its ID."
      />
    );
  }
  return outcome.records.map(({ kind, payload }, index) => (
    <LabeledValue
      key={index}
      label={kind === 'text' ? 'Text on the tag' : 'Link on the tag'}
      value={payload}
    />
  ));
}
