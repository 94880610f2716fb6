import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { ScanNotice } from '../../core/feedback/ScanFeedback';
import type { IconSource } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/tokens';
import { ScanToast } from './ScanToast';
import { MAX_TOAST_FONT_SCALE, ToastCard } from './ToastCard';

const TONE_ICONS: Record<Tone, IconSource> = {
  neutral: Info,
  accent: Info,
  success: Check,
  warning: TriangleAlert,
  danger: X,
};

export interface Notice {
  tone: Tone;
  title: string;
  message?: string;
  /** Draws this scan's toast. `title` and `message` are then only announced. */
  scanNotice?: ScanNotice;
}

export function NoticeToast({ notice }: { notice: Notice }): ReactElement {
  if (notice.scanNotice) return <ScanToast notice={notice.scanNotice} />;
  return (
    <ToastCard icon={TONE_ICONS[notice.tone]} tone={notice.tone}>
      <Text variant="headline" color="onToast" maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}>
        {notice.title}
      </Text>
      {notice.message !== undefined && (
        <Text
          variant="caption"
          color="onToastMuted"
          numberOfLines={4}
          maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
        >
          {notice.message}
        </Text>
      )}
    </ToastCard>
  );
}
