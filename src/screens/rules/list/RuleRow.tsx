import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';
import type { Rule } from '../../../core/configuration/schemas/ruleSchema';
import type { RulePosition } from '../../../core/rules/ruleOrder';
import { isSourceForgotten } from '../../../core/rules/ruleSource';
import { Icon } from '../../../ui/Icon';
import { useListDetail } from '../../../ui/ListDetailContext';
import { Switch } from '../../../ui/Switch';
import { Text } from '../../../ui/Text';
import { MIN_TARGET_SIZE, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import type { RulesParamList } from '../routes';
import { describeHidingRule } from '../ruleTexts';
import { useDeleteRule } from '../useDeleteRule';
import { useSourceDevices } from '../useSourceDevices';
import { RuleCard } from './RuleCard';
import { RuleNote } from './RuleNote';
import { listSummaryParts, RuleSummary } from './RuleSummary';
import { useRuleActions } from './useRuleActions';

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'delete', label: 'Delete' },
];

export interface RuleRowProps extends RulePosition {
  hidingRule: Rule | undefined;
  isSelected: boolean;
}

export const RuleRow = memo(function RuleRow({
  rule,
  isFirstInGroup,
  isLastInGroup,
  hidingRule,
  isSelected,
}: RuleRowProps): ReactElement {
  const { openDetail } = useListDetail<RulesParamList>();
  const { setEnabled, moveByOffset, moveAbove } = useRuleActions(rule);
  const deleteRule = useDeleteRule();
  const devices = useSourceDevices();
  const device = rule.sourceDeviceId === null ? undefined : devices.get(rule.sourceDeviceId);
  const isDeviceForgotten = isSourceForgotten(rule, devices);
  const summaryParts = listSummaryParts(rule, device?.name);
  const openEditor = (): void => openDetail('RuleEditor', { ruleId: rule.id });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'moveUp') moveByOffset(-1);
    if (nativeEvent.actionName === 'moveDown') moveByOffset(1);
    if (nativeEvent.actionName === 'delete') void deleteRule(rule);
  }

  return (
    <RuleCard isFirstInGroup={isFirstInGroup} isLastInGroup={isLastInGroup} isSelected={isSelected}>
      <View style={styles.row}>
        <Sortable.Handle style={styles.handle}>
          <Icon source={GripVertical} size={18} color="textMuted" />
        </Sortable.Handle>
        <Touchable
          role="button"
          aria-label={`${rule.name}, ${summaryParts.map(({ text }) => text).join(' ')}`}
          aria-selected={isSelected}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={openEditor}
          style={styles.texts}
        >
          <Text variant="headline" color={rule.enabled ? 'text' : 'textMuted'} numberOfLines={3}>
            {rule.name}
          </Text>
          <RuleSummary parts={summaryParts} isMuted={!rule.enabled} />
        </Touchable>
        <Switch
          label={rule.name}
          value={rule.enabled}
          isDisabled={isDeviceForgotten}
          onChange={setEnabled}
        />
      </View>
      {hidingRule && (
        <RuleNote
          text={`Gets no scans: ${describeHidingRule(hidingRule)}`}
          actionLabel="Move up"
          actionDescription={`Move ${rule.name} above ${hidingRule.name}`}
          onPress={() => moveAbove(hidingRule)}
        />
      )}
      {isDeviceForgotten && (
        <RuleNote
          text="Switched off because its device was forgotten."
          actionLabel="Choose device"
          actionDescription={`Choose device for ${rule.name}`}
          onPress={openEditor}
        />
      )}
    </RuleCard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  handle: { width: MIN_TARGET_SIZE, height: 64, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md, paddingRight: SPACING.sm },
});
