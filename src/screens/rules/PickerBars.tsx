import Ban from 'lucide-react-native/icons/ban';
import Crosshair from 'lucide-react-native/icons/crosshair';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { PickedField } from '../../core/bridge/messages/inspectionMessages';
import type { PickingState } from '../../core/rules/PageInspector';
import { Button } from '../../ui/Button';
import { CodeChip } from '../../ui/CodeChip';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { RowContent } from '../../ui/RowContent';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';
import { useRuntime } from '../common/AppContext';
import { formatCount } from '../common/formatCount';
import { useAnnouncement } from '../common/useAnnouncement';

const QUALITY_TEXTS: Record<PickedField['quality'], string> = {
  stable: 'matches this field',
  positional: 'may stop matching if the page’s layout changes',
  ambiguous: 'matches an identical field first, so scans would go there',
};

const BLOCKED_FRAME_TEXT =
  'It comes from another site, so scans can’t reach it. Open that site’s own address and pick the field there.';

/** Replaces the Browser's toolbar during Pick on page. */
export function PickerHeader(): ReactElement {
  const styles = useStyles();
  const { inspector } = useRuntime();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left + SPACING.lg,
          paddingRight: insets.right + SPACING.xs,
        },
      ]}
    >
      <Icon source={Crosshair} color="onAccent" />
      <Text
        role="heading"
        variant="headline"
        color="onAccent"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        Tap the field that gets the scan
      </Text>
      <IconButton
        icon={X}
        color="onAccent"
        label="Cancel picking"
        onPress={() => inspector.cancelPicking()}
      />
    </View>
  );
}

export function PickerFooter(): ReactElement | null {
  const styles = useStyles();
  const { inspector } = useRuntime();
  const insets = useSafeAreaInsets();
  const picking = useStore(inspector.store, (state) => state.picking);
  const selection = picking?.selection ?? null;
  useAnnouncement(selection && describeSelection(selection));
  if (!picking) return null;
  return (
    <View style={[styles.footerBar, { paddingBottom: insets.bottom }]}>
      <View style={styles.footer}>
        <View accessible style={styles.status}>
          <PickingStatus {...picking} />
        </View>
        <Button
          label="Use this field"
          isDisabled={selection === null || selection === 'blockedFrame'}
          onPress={() => inspector.confirmPicking()}
        />
      </View>
    </View>
  );
}

function PickingStatus({ selection, fieldCount, hasBlockedFrame }: PickingState): ReactElement {
  const styles = useStyles();
  if (selection === 'blockedFrame' || (!selection && fieldCount === 0 && hasBlockedFrame)) {
    return (
      <RowContent
        icon={Ban}
        iconTone="warning"
        title={describeSelection('blockedFrame')}
        subtitle={BLOCKED_FRAME_TEXT}
      />
    );
  }
  if (!selection) {
    return (
      <RowContent
        icon={TextCursorInput}
        iconTone="neutral"
        title={formatFieldCount(fieldCount)}
        subtitle="Links and buttons still work."
      />
    );
  }
  const isStable = selection.quality === 'stable';
  return (
    <RowContent
      icon={TextCursorInput}
      iconTone={isStable ? 'accent' : 'warning'}
      title={describeSelection(selection)}
      subtitle={
        <View style={styles.selector}>
          <CodeChip text={selection.selector} />
          <Text variant="caption" color={isStable ? 'textMuted' : 'warning'}>
            {QUALITY_TEXTS[selection.quality]}
          </Text>
        </View>
      }
    />
  );
}

function describeSelection(selection: PickedField | 'blockedFrame'): string {
  if (selection === 'blockedFrame') return 'This form is in a blocked frame';
  return selection.label ?? 'Field without a label';
}

function formatFieldCount(fieldCount: number | null): string {
  if (fieldCount === null) return 'Waiting for the page';
  if (fieldCount === 0) return 'No fields on this page';
  return `${formatCount(fieldCount, 'field')} outlined`;
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.xs,
    backgroundColor: colors.accent,
  },
  title: { flex: 1 },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footer: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  status: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  selector: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
}));
