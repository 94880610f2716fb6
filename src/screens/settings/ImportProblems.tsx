import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

export function ImportProblems({ problems }: { problems: readonly string[] }): ReactElement {
  return (
    <>
      <Banner
        tone="danger"
        icon={FileX}
        title="This file can’t be imported"
        message="Nothing was changed."
      />
      <Section title="What to fix">
        {problems.map((problem, index) => (
          <Text key={index} selectable style={styles.problem}>
            {problem}
          </Text>
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
