import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { FieldMessage } from '../../../ui/Field';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';

/** The button wraps below the message when less than this width would remain. */
const MIN_MESSAGE_WIDTH = 160;

interface RuleNoteProps {
  text: string;
  actionLabel: string;
  /** Names the rule for screen readers, since several notes can share `actionLabel`. */
  actionDescription: string;
  onPress(): void;
}

/** A warning under a rule that receives no scans, with the action that corrects it. */
export function RuleNote({
  text,
  actionLabel,
  actionDescription,
  onPress,
}: RuleNoteProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.note}>
      <View style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <FieldMessage text={text} tone="warning" />
      </View>
      <Button
        label={actionLabel}
        accessibilityLabel={actionDescription}
        variant="plain"
        tone="warning"
        isCompact
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    margin: SPACING.sm,
    marginTop: 0,
    borderRadius: RADIUS.control,
    backgroundColor: colors.warningFill,
  },
  message: { flexGrow: 1, flexShrink: 1, padding: SPACING.sm },
}));
