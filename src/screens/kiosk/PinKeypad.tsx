import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_PIN_LENGTH, isValidPin } from '../../core/kiosk/pinHash';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
export const KEYPAD_ROW_COUNT = DIGIT_ROWS.length + 1;
export const KEYPAD_ROW_GAP = SPACING.md;
const MAX_DIGIT_FONT_SCALE = 1.3;

interface PinKeypadProps {
  pin: string;
  keySize: number;
  isDisabled: boolean;
  onChange(pin: string): void;
  onSubmit(): void;
}

/** A paired scanner hides the system keyboard and types like one, so the PIN has its own keys. */
export function PinKeypad({
  pin,
  keySize,
  isDisabled,
  onChange,
  onSubmit,
}: PinKeypadProps): ReactElement {
  const styles = useStyles();
  const keyStyle = [styles.key, { width: keySize, height: keySize }];

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        role="button"
        aria-label={digit}
        disabled={isDisabled}
        onPress={() => onChange((pin + digit).slice(0, MAX_PIN_LENGTH))}
        style={[keyStyle, styles.digitKey]}
        pressedStyle={styles.pressedKey}
      >
        <Text
          variant="bodyMedium"
          maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}
          style={styles.digit}
        >
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          role="button"
          aria-label="Delete last digit"
          disabled={isDisabled || pin === ''}
          onPress={() => onChange(pin.slice(0, -1))}
          style={keyStyle}
          pressedStyle={styles.pressedKey}
        >
          <Icon source={Delete} size={26} color="text" />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          role="button"
          aria-label="Confirm PIN"
          disabled={isDisabled || !isValidPin(pin)}
          onPress={() => onSubmit()}
          style={[keyStyle, styles.submitKey]}
        >
          <Icon source={Check} size={28} color="onAccent" strokeWidth={2.5} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypad: { gap: KEYPAD_ROW_GAP },
  row: { flexDirection: 'row', gap: 20 },
  key: { alignItems: 'center', borderRadius: RADIUS.full },
  digitKey: { backgroundColor: colors.border },
  pressedKey: { backgroundColor: colors.controlBorder },
  submitKey: { backgroundColor: colors.accent },
  digit: { fontSize: 30, lineHeight: 36 },
}));
