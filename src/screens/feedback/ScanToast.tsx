import type { ReactElement } from 'react';
import { describeFailureCount, describeNotice } from '../../core/feedback/describeNotice';
import type { ScanNotice } from '../../core/feedback/ScanFeedback';
import { formatScanValue } from '../../core/scan-log/formatScanValue';
import { splitErrorText } from '../../core/scanning/failureOutcomes';
import { MonoValue } from '../../ui/MonoValue';
import { Text } from '../../ui/Text';
import { useIsWideLayout } from '../../ui/theme';
import { STATUS_APPEARANCES } from './statusAppearance';
import { MAX_TOAST_FONT_SCALE, ToastCard } from './ToastCard';

const TEXT_PROPS = { color: 'onToast', maxFontSizeMultiplier: MAX_TOAST_FONT_SCALE } as const;

export function ScanToast({ notice }: { notice: ScanNotice }): ReactElement {
  if (notice.signal === 'failed') return <FailureToast notice={notice} />;
  return (
    <ToastCard {...STATUS_APPEARANCES[notice.result.status]}>
      <ScanValue notice={notice} />
      <Text {...TEXT_PROPS} variant="caption" color="onToastMuted" numberOfLines={1}>
        {describeNotice(notice)}
      </Text>
    </ToastCard>
  );
}

function FailureToast({ notice }: { notice: ScanNotice }): ReactElement {
  const { cause, nextStep } = splitErrorText(describeNotice(notice));
  return (
    <ToastCard {...STATUS_APPEARANCES[notice.result.status]} isFailure>
      <Text {...TEXT_PROPS} variant="caption" numberOfLines={1}>
        {describeFailureCount(notice)} · {notice.result.deviceName}
      </Text>
      <ScanValue notice={notice} />
      <Text {...TEXT_PROPS} variant="headline" numberOfLines={3}>
        {cause}
      </Text>
      {nextStep !== null && (
        <Text {...TEXT_PROPS} variant="caption" numberOfLines={3}>
          {nextStep}
        </Text>
      )}
    </ToastCard>
  );
}

/** A tablet is usually mounted and read from further away than a phone. */
function ScanValue({ notice }: { notice: ScanNotice }): ReactElement {
  const variant = useIsWideLayout() ? 'monoLarge' : 'monoTitle';
  return <MonoValue {...TEXT_PROPS} variant={variant} value={formatScanValue(notice.result)} />;
}
