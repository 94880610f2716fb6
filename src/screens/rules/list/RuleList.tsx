import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef, useReducedMotion } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import type { Rule } from '../../../core/configuration/schemas/ruleSchema';
import { findHidingRules } from '../../../core/rules/findHidingRules';
import { groupRules, moveRule } from '../../../core/rules/ruleOrder';
import { useListDetail } from '../../../ui/ListDetailContext';
import { useScrollEdge } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { MOTION_DURATION_MS, SPACING } from '../../../ui/tokens';
import { useRuntime } from '../../common/AppContext';
import { useRunAction } from '../../common/useRunAction';
import type { RulesParamList } from '../routes';
import { RuleGroupHeader } from './RuleGroupHeader';
import { RuleRow, type RuleRowProps } from './RuleRow';
import { useMountedCount } from './useMountedCount';

/** Headers are items of the one sortable list, so that a rule can be dragged past other groups. */
type ListItem = { key: string; urlPattern: string } | { key: string; row: RuleRowProps };

export function RuleList({ rules }: { rules: readonly Rule[] }): ReactElement {
  const { configuration } = useRuntime();
  const { selectedRoute } = useListDetail<RulesParamList>();
  const runAction = useRunAction();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollEdgeProps = useScrollEdge();
  const isMotionReduced = useReducedMotion();
  const [resetCount, setResetCount] = useState(0);

  const selectedRuleId = selectedRoute?.params.ruleId;
  const hidingRules = useMemo(() => findHidingRules(rules), [rules]);
  const items = groupRules(rules).flatMap((position): ListItem[] => {
    const { id, urlPattern } = position.rule;
    const row = { ...position, hidingRule: hidingRules.get(id), isSelected: id === selectedRuleId };
    const headers = position.isFirstInGroup ? [{ key: `header:${id}`, urlPattern }] : [];
    return [...headers, { key: id, row }];
  });
  const { mountedCount, recordScroll } = useMountedCount(items.length);

  async function saveDraggedOrder(drag: SortableGridDragEndParams<ListItem>): Promise<void> {
    if (drag.fromIndex === drag.toIndex) return;
    const ruleIndex = drag.data.slice(0, drag.toIndex).filter((item) => 'row' in item).length;
    const isSaved =
      rules[ruleIndex]?.id !== drag.key &&
      (await runAction(() => configuration.reorderRules(moveRule(rules, drag.key, ruleIndex))));
    // The grid keeps its own order until its keys change, so only a remount undoes a drag.
    if (!isSaved) setResetCount((count) => count + 1);
  }

  return (
    <Animated.ScrollView
      {...scrollEdgeProps}
      ref={scrollViewRef}
      testID="rule-list"
      onScroll={(event) => {
        scrollEdgeProps.onScroll?.(event);
        recordScroll(event.nativeEvent);
      }}
      contentContainerStyle={styles.content}
    >
      <Sortable.Grid
        key={resetCount}
        data={items.slice(0, mountedCount)}
        renderItem={renderListItem}
        onDragEnd={(drag) => void saveDraggedOrder(drag)}
        scrollableRef={scrollViewRef}
        customHandle
        overDrag="vertical"
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={isMotionReduced ? 1 : 1.02}
        inactiveItemOpacity={0.7}
        activationAnimationDuration={MOTION_DURATION_MS}
        dropAnimationDuration={MOTION_DURATION_MS}
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
      />
      <Text variant="caption" color="textMuted" style={styles.footer}>
        The first matching rule wins. Drag to change the order.
      </Text>
    </Animated.ScrollView>
  );
}

function renderListItem({ item }: { item: ListItem }): ReactElement {
  return 'row' in item ? (
    <RuleRow {...item.row} />
  ) : (
    <RuleGroupHeader urlPattern={item.urlPattern} />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  footer: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.md },
});
