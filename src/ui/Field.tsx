import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACING, TONES } from './tokens';

const MESSAGE_ICONS = {
  neutral: null,
  success: Check,
  warning: TriangleAlert,
  danger: CircleAlert,
};

type MessageTone = keyof typeof MESSAGE_ICONS;

export function FieldMessage({
  text,
  tone = 'neutral',
}: {
  text: string;
  tone?: MessageTone;
}): ReactElement {
  const icon = MESSAGE_ICONS[tone];
  const color = TONES[tone].foreground;
  // iOS has no live regions. The queue keeps one error of a form from cutting off another.
  useEffect(() => {
    if (tone === 'danger' && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text, tone]);
  return (
    <View
      accessible
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={styles.message}
    >
      {icon && (
        <View style={styles.messageIcon}>
          <Icon source={icon} size={14} color={color} />
        </View>
      )}
      <Text variant="caption" color={color} style={styles.messageText}>
        {text}
      </Text>
    </View>
  );
}

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Replaces `hint` while it is set. */
  error?: string;
  hint?: string;
  hintTone?: MessageTone;
}

/** Places a label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  error,
  hint,
  hintTone,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
      {message ? <FieldMessage text={message} tone={error ? 'danger' : hintTone} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { paddingHorizontal: 2 },
  message: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: 2 },
  messageIcon: { paddingTop: 2 },
  messageText: { flex: 1 },
});
