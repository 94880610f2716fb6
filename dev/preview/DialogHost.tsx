import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../src/ui/Button';
import { Text } from '../../src/ui/Text';
import { createThemedStyles } from '../../src/ui/theme';
import { RADIUS, SPACING } from '../../src/ui/tokens';
import type { FakeDialogs } from '../fakes/FakeDialogs';

/** Draws the system alerts, which `Alert.alert` does not show in a browser. */
export function DialogHost({ dialogs }: { dialogs: FakeDialogs }): ReactElement | null {
  const styles = useStyles();
  const dialog = useStore(dialogs.store, (state) => state.openDialogs[0]);
  if (!dialog) return null;
  return (
    <Modal transparent>
      <View style={styles.backdrop}>
        <View role="alertdialog" aria-label={dialog.title} style={styles.dialog}>
          <Text variant="title">{dialog.title}</Text>
          <Text color="textMuted">{dialog.message}</Text>
          <View style={styles.buttons}>
            {dialog.buttons.map(({ label, isDestructive }) => (
              <Button
                key={label}
                label={label}
                variant="tonal"
                tone={isDestructive ? 'danger' : 'accent'}
                onPress={() => dialogs.pressButton(label)}
                style={styles.button}
              />
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: SPACING.sm,
    padding: 20,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.md },
  button: { flexGrow: 1 },
}));
