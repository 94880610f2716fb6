import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rule } from '../../../core/configuration/schemas/ruleSchema';
import { getAiName } from '../../../core/rules/gs1/applicationIdentifiers';
import { CodeChip } from '../../../ui/CodeChip';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { AFTER_ACTION_LABELS } from '../ruleTexts';

interface SummaryPart {
  kind: 'code' | 'words' | 'arrow';
  /** For an arrow, what a screen reader says. */
  text: string;
}

const ARROW: SummaryPart = { kind: 'arrow', text: 'then' };

export function listSummaryParts(rule: Rule, deviceName: string | undefined): SummaryPart[] {
  const { selector, gs1Targets, valueRegex, afterAction, nextSelector } = rule;
  const parts: SummaryPart[] = [{ kind: 'code', text: selector }];
  if (gs1Targets.length > 0) {
    parts.push({
      kind: 'words',
      text: `+ ${gs1Targets.map(({ ai }) => getAiName(ai)).join(', ')}`,
    });
  }
  if (deviceName !== undefined) parts.push({ kind: 'words', text: `from ${deviceName}` });
  if (valueRegex !== null) {
    parts.push({ kind: 'words', text: 'if it matches' }, { kind: 'code', text: valueRegex });
  }
  if (afterAction !== 'none') {
    parts.push(ARROW, { kind: 'words', text: AFTER_ACTION_LABELS[afterAction] });
  }
  if (afterAction === 'tab' && nextSelector !== null) {
    parts.push(ARROW, { kind: 'code', text: nextSelector });
  }
  return parts;
}

export function RuleSummary({
  parts,
  isMuted,
}: {
  parts: SummaryPart[];
  isMuted: boolean;
}): ReactElement {
  return (
    <View style={styles.summary}>
      {parts.map(({ kind, text }, index) => {
        if (kind === 'arrow') {
          return <Icon key={index} source={ArrowRight} size={13} color="textMuted" />;
        }
        return kind === 'code' ? (
          <CodeChip key={index} text={text} color={isMuted ? 'textMuted' : 'text'} />
        ) : (
          <Text key={index} variant="caption" color="textMuted" numberOfLines={2}>
            {text}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: SPACING.xs,
  },
});
