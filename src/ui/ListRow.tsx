import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { RowContent, useRowStyles, type RowContentProps } from './RowContent';
import { Text } from './Text';
import { MAX_BAR_FONT_SCALE } from './tokens';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  /** The current setting, shown at the end of the row. */
  value?: string;
  isValueMono?: boolean;
  /** Replaces the chevron. It must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  isSelected?: boolean;
}

export function ListRow({
  value,
  isValueMono = false,
  trailing,
  onPress,
  isSelected = false,
  ...contentProps
}: ListRowProps): ReactElement {
  const rowStyles = useRowStyles();
  // At large text sizes, a title and a value side by side would break inside words.
  const isStacked = useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE && !contentProps.subtitle;
  const content = (
    <>
      <RowContent {...contentProps} {...(isStacked && { subtitle: value })} />
      {value !== undefined && !isStacked && (
        <Text
          variant={isValueMono ? 'mono' : 'body'}
          color="textMuted"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon source={ChevronRight} size={18} color="textMuted" />)}
    </>
  );
  if (!onPress) return <View style={rowStyles.row}>{content}</View>;

  const { title, subtitle } = contentProps;
  const labelParts = [title, subtitle, value].filter((part) => typeof part === 'string');
  return (
    <Touchable
      role="button"
      aria-label={labelParts.join(', ')}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[rowStyles.row, isSelected && rowStyles.selected]}
      pressedStyle={rowStyles.pressed}
    >
      {content}
    </Touchable>
  );
}

interface ActionRowProps {
  title: string;
  icon: IconSource;
  onPress(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A row that runs a command instead of opening a screen. */
export function ActionRow({
  title,
  icon,
  onPress,
  isDestructive = false,
  isDisabled = false,
}: ActionRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const color = isDestructive ? 'danger' : 'accent';
  return (
    <Touchable
      role="button"
      aria-label={title}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyles.row}
      pressedStyle={rowStyles.pressed}
    >
      <Icon source={icon} color={color} />
      <RowContent title={title} titleColor={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '50%', textAlign: 'right' },
});
