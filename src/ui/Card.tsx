import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';

interface CardProps {
  children: ReactNode;
  /** Adds padding and a gap between the children. Rows bring their own padding. */
  isPadded?: boolean;
}

export function Card({ children, isPadded = false }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded]}>{children}</View>;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
