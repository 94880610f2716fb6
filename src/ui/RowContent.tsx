import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { SPACING, type ColorName, type Tone } from './tokens';

export interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  icon?: IconSource;
  iconTone?: Tone;
}

/** The leading part that all rows share: an icon tile, a title and a subtitle. */
export function RowContent({
  title,
  titleColor,
  subtitle,
  icon,
  iconTone,
}: RowContentProps): ReactElement {
  const styles = useRowStyles();
  return (
    <>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.texts}>
        <Text variant="bodyMedium" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
    </>
  );
}

export const useRowStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
  pressed: { backgroundColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.accentFill },
}));
