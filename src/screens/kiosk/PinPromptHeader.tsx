import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_PIN_LENGTH } from '../../core/kiosk/pinHash';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { formatCount } from '../common/formatCount';

interface PinPromptHeaderProps {
  title: string;
  hint: string;
  errorText: string | null;
  lockoutSeconds: number;
  digitCount: number;
  hasIcon: boolean;
}

export function PinPromptHeader(props: PinPromptHeaderProps): ReactElement {
  const { title, hint, errorText, lockoutSeconds, digitCount, hasIcon } = props;
  const styles = useStyles();
  const isLockedOut = lockoutSeconds > 0;
  const secondsText = formatCount(lockoutSeconds, 'second');
  const message = isLockedOut ? `Try again in ${secondsText}.` : (errorText ?? hint);
  const messageColor = errorText === null ? 'textMuted' : 'danger';

  return (
    <View style={styles.header}>
      {hasIcon && (
        <View style={styles.icon}>
          <IconTile
            size="large"
            icon={isLockedOut ? Timer : Lock}
            tone={isLockedOut ? 'warning' : 'accent'}
          />
        </View>
      )}
      <Text role="heading" variant="title" style={styles.text}>
        {isLockedOut ? 'Too many wrong tries' : title}
      </Text>
      <Text color={isLockedOut ? 'warning' : messageColor} style={[styles.text, styles.message]}>
        {message}
      </Text>
      <View accessible role="img" aria-label={`Digits entered: ${digitCount}`} style={styles.dots}>
        {Array.from({ length: Math.max(digitCount, MIN_PIN_LENGTH) }, (_, index) => (
          <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { alignItems: 'center', gap: SPACING.xs },
  icon: { marginBottom: SPACING.md },
  text: { textAlign: 'center' },
  // Digits of equal width keep the countdown from shifting each second.
  message: { fontVariant: ['tabular-nums'] },
  dots: { flexDirection: 'row', gap: 14, marginTop: SPACING.lg },
  dot: {
    width: 14,
    height: 14,
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  filledDot: { borderColor: colors.text, backgroundColor: colors.text },
}));
