import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { SPACING, type Tone } from './tokens';

const MAX_TEXT_WIDTH = 360;

interface EmptyStateProps {
  icon: IconSource;
  tone?: Tone;
  title: string;
  message?: string;
  /** Technical text for an administrator, such as an error code. */
  detail?: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

/** Fills the free space of its parent with a centered explanation. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  detail,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.texts}>
        <Text role="heading" variant="title" style={styles.centered}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" style={styles.centered}>
            {message}
          </Text>
        )}
        {detail !== undefined && (
          <Text
            selectable
            variant="monoCaption"
            color="textMuted"
            numberOfLines={6}
            style={styles.centered}
          >
            {detail}
          </Text>
        )}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  texts: { width: '100%', maxWidth: MAX_TEXT_WIDTH, gap: SPACING.sm },
  centered: { textAlign: 'center' },
  actions: { alignItems: 'center', gap: SPACING.sm },
});
