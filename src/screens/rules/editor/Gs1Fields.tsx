import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_GS1_TARGETS, type Rule } from '../../../core/configuration/schemas/ruleSchema';
import { getAiFamily, NAMED_AIS } from '../../../core/rules/gs1/applicationIdentifiers';
import { ChoiceSheet } from '../../../ui/Choice';
import { CodeChip } from '../../../ui/CodeChip';
import { FormTextField } from '../../../ui/FormTextField';
import { IconButton } from '../../../ui/IconButton';
import { ActionRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { SelectorField } from './SelectorField';

const OTHER_AI_NAME = 'Other data';
const AI_OPTIONS = [
  ...NAMED_AIS.map(({ ai, name }) => ({ value: ai, label: name, description: `(${ai})` })),
  { value: '', label: OTHER_AI_NAME, description: 'Enter its application identifier' },
];

export function Gs1Fields(): ReactElement {
  const { control } = useFormContext<Rule>();
  const { fields, append, remove } = useFieldArray({ control, name: 'gs1Targets' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Section
        title="GS1 fields"
        footer="One GS1 barcode fills all of these. “Send to field” gets its product or container number."
      >
        {fields.map(({ id, ai }, index) => (
          <Gs1Target key={id} initialAi={ai} index={index} onRemove={() => remove(index)} />
        ))}
        <ActionRow
          title="Add GS1 field"
          icon={Plus}
          isDisabled={fields.length >= MAX_GS1_TARGETS}
          onPress={() => setIsSheetVisible(true)}
        />
      </Section>
      <ChoiceSheet<string | null>
        title="Add GS1 field"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={AI_OPTIONS}
        value={null}
        onChange={(ai) => append({ ai: ai ?? '', selector: '' }, { shouldFocus: false })}
      />
    </>
  );
}

interface Gs1TargetProps {
  initialAi: string;
  index: number;
  onRemove(): void;
}

function Gs1Target({ initialAi, index, onRemove }: Gs1TargetProps): ReactElement {
  const { control } = useFormContext<Rule>();
  const namedAi = NAMED_AIS.find(({ ai }) => ai === getAiFamily(initialAi));
  const name = namedAi?.name ?? OTHER_AI_NAME;
  return (
    <View style={styles.target}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text variant="bodyMedium">{name}</Text>
          {namedAi && <CodeChip text={namedAi.ai} color="textMuted" />}
        </View>
        <IconButton
          icon={X}
          iconSize={18}
          color="textMuted"
          label={`Remove ${name}`}
          onPress={onRemove}
        />
      </View>
      <View style={styles.inputs}>
        {!namedAi && (
          <FormTextField
            control={control}
            name={`gs1Targets.${index}.ai`}
            label="Application identifier"
            hint="The number in parentheses under the barcode."
            keyboardType="number-pad"
            isTechnical
          />
        )}
        <SelectorField
          name={`gs1Targets.${index}.selector`}
          label={`${name} field`}
          isLabelHidden={namedAi !== undefined}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { paddingLeft: SPACING.md, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  inputs: { gap: SPACING.md, paddingRight: SPACING.md },
});
