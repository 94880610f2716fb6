import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from '../../ui/Icon';
import { ColorSchemeOverride, createThemedStyles } from '../../ui/theme';
import { PALETTES, RADIUS, SPACING, TONES, type Tone } from '../../ui/tokens';

const MAX_TOAST_WIDTH = 520;
/** Keeps a toast from covering the page at the largest text sizes. */
export const MAX_TOAST_FONT_SCALE = 1.6;
export const TOAST_SHADOW = '0 4px 16px #00000052';

interface ToastCardProps {
  icon: IconSource;
  tone: Tone;
  /** Fills the card with red, which is reserved for a scan that failed. */
  isFailure?: boolean;
  children: ReactNode;
}

/** The surface of a toast. It is dark in both color schemes, so its content uses the dark one. */
export function ToastCard({
  icon,
  tone,
  isFailure = false,
  children,
}: ToastCardProps): ReactElement {
  const styles = useStyles();
  const badgeColor = PALETTES.dark[isFailure ? 'onToast' : TONES[tone].foreground];
  return (
    <View style={[styles.card, isFailure && styles.failureCard]}>
      <ColorSchemeOverride value="dark">
        <View style={[styles.badge, { backgroundColor: badgeColor }]}>
          <Icon
            source={icon}
            size={22}
            color={isFailure ? 'failureToast' : 'onAccent'}
            strokeWidth={2.5}
          />
        </View>
        <View style={styles.texts}>{children}</View>
      </ColorSchemeOverride>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: '100%',
    maxWidth: MAX_TOAST_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.toast,
    boxShadow: TOAST_SHADOW,
  },
  failureCard: { backgroundColor: colors.failureToast },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  texts: { flex: 1 },
}));
