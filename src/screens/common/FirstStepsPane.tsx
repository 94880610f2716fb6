import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { StepList, type StepListProps } from '../../ui/StepList';
import { SPACING } from '../../ui/tokens';

const MAX_WIDTH = 480;

/** Fills a tablet's detail pane while the list beside it is empty and has nothing to select. */
export function FirstStepsPane(props: StepListProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StepList {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
});
