import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

const GUIDED_ACCESS = {
  title: 'Block Home with Guided Access',
  steps: [
    'In the Settings app, open Accessibility, then Guided Access. Switch it on and set a passcode.',
    'Set Display Auto-Lock to Never.',
    'Come back, switch on kiosk mode, then triple-click the side, top or Home button.',
  ],
  footer: 'With device management, use Single App Mode instead.',
};

const LOCK_TASK_MODE = {
  title: 'Block Home with lock task mode',
  steps: [
    'Enroll this device in your device management as a dedicated device.',
    'Allow Scan Browser to use lock task mode.',
    'Start Scan Browser again. Android locks the device to it.',
  ],
  footer:
    'No device management? Switch on App pinning in Android’s security settings, then pin Scan Browser from the recent apps.',
};

/** Only the operating system can keep the operator from leaving the app. */
export function SystemLockSteps(): ReactElement {
  const styles = useStyles();
  const { title, steps, footer } = Platform.OS === 'android' ? LOCK_TASK_MODE : GUIDED_ACCESS;
  return (
    <Section title={title} footer={footer} isPadded>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="label" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  number: {
    minWidth: 24,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentFill,
  },
  text: { flex: 1 },
}));
