import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useItemContext } from 'react-native-sortables';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS } from '../../../ui/tokens';

interface RuleCardProps {
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  isSelected: boolean;
  children: ReactNode;
}

/** One row's part of its group's card. While dragged, it becomes a whole card. */
export function RuleCard({
  isFirstInGroup,
  isLastInGroup,
  isSelected,
  children,
}: RuleCardProps): ReactElement {
  const styles = useStyles();
  const { activationAnimationProgress } = useItemContext();
  const cornerStyle = useAnimatedStyle(() => {
    const innerRadius = RADIUS.card * activationAnimationProgress.get();
    const topRadius = isFirstInGroup ? RADIUS.card : innerRadius;
    const bottomRadius = isLastInGroup ? RADIUS.card : innerRadius;
    return {
      borderTopLeftRadius: topRadius,
      borderTopRightRadius: topRadius,
      borderBottomLeftRadius: bottomRadius,
      borderBottomRightRadius: bottomRadius,
    };
  });
  return (
    <Animated.View
      style={[
        styles.card,
        isFirstInGroup && styles.first,
        isSelected && styles.selected,
        cornerStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1 },
  selected: { backgroundColor: colors.accentFill },
}));
