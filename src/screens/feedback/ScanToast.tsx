import type { ReactElement } from 'react';
import { describeFailureCount, describeNotice } from '../../core/feedback/describeNotice';
import type { ScanNotice } from '../../core/feedback/ScanFeedback';
import { formatScanValue } from '../../core/scan-log/formatScanValue';
import { MonoValue } from '../../ui/MonoValue';
import { Text } from '../../ui/Text';
import { STATUS_APPEARANCES } from './statusAppearance';
import { MAX_TOAST_FONT_SCALE, ToastCard } from './ToastCard';

export function ScanToast({ notice }: { notice: ScanNotice }): ReactElement {
  const isFailure = notice.signal === 'failed';
  return (
    <ToastCard {...STATUS_APPEARANCES[notice.result.status]}>
      {isFailure && (
        <Text variant="label" color="danger" maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}>
          {describeFailureCount(notice)} · {notice.result.deviceName}
        </Text>
      )}
      <MonoValue value={formatScanValue(notice.result)} color="onToast" />
      <Text
        variant="caption"
        color={isFailure ? 'onToast' : 'onToastMuted'}
        numberOfLines={isFailure ? 4 : 1}
        maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
      >
        {describeNotice(notice)}
      </Text>
    </ToastCard>
  );
}
