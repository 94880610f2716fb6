import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import type { KeystrokeBurst } from '../../core/browser/KeystrokeRecorder';
import { parseAddress } from '../../core/browser/parseAddress';
import { Button } from '../../ui/Button';
import { FieldMessage } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { VERBATIM_INPUT_PROPS } from '../../ui/TextField';
import { createThemedStyles, useColors } from '../../ui/theme';
import { MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../ui/tokens';
import { TEXT_STYLES } from '../../ui/typography';
import { useRuntime } from '../common/AppContext';
import { useKeystrokeBursts } from '../keyboard-scan/useKeystrokeBursts';
import { useReportKeyboardScan } from '../keyboard-scan/useReportKeyboardScan';

/** Without a terminator, a shorter burst is a person's overlapping key presses. */
const MIN_UNTERMINATED_SCAN_LENGTH = 6;

/** The address bar while it has the keyboard. A scanner's keys are a scan here, not an address. */
export function AddressEditor({ url }: { url: string | null }): ReactElement {
  const { browser } = useRuntime();
  const styles = useStyles();
  const colors = useColors();
  const [text, setText] = useState(url ?? '');
  const [hasError, setHasError] = useState(false);
  const reportScan = useReportKeyboardScan();
  const { recorder, recordChange } = useKeystrokeBursts((burst) => {
    if (burst.text.length >= MIN_UNTERMINATED_SCAN_LENGTH) divertScan(burst);
  });

  /** Reports `burst` and removes it from the field if it is a scan. Returns whether it was. */
  function divertScan(burst: KeystrokeBurst | null): boolean {
    if (!burst || !reportScan(burst)) return false;
    setText(recorder.removeBurst(burst));
    return true;
  }

  function handleChangeText(nextText: string): void {
    recordChange(nextText);
    setText(nextText);
    setHasError(false);
  }

  function handleSubmit(): void {
    if (divertScan(recorder.takeBurst())) return;
    const address = parseAddress(text);
    setHasError(address === null);
    if (address === null) return;
    closeEditor();
    browser.openUrl(address);
  }

  function handleBlur(): void {
    divertScan(recorder.takeBurst());
    browser.setEditingAddress(false);
  }

  function closeEditor(): void {
    Keyboard.dismiss();
    browser.setEditingAddress(false);
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={[styles.field, hasError && styles.invalidField]}>
          <Icon source={Globe} size={16} color="textMuted" />
          <TextInput
            {...VERBATIM_INPUT_PROPS}
            aria-label="Web address"
            placeholder="Enter a web address"
            placeholderTextColor={colors.textMuted}
            value={text}
            autoFocus
            selectTextOnFocus
            inputMode="url"
            enterKeyHint="go"
            clearButtonMode="while-editing"
            blurOnSubmit={false}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            onChangeText={handleChangeText}
            onSubmitEditing={handleSubmit}
            onBlur={handleBlur}
            style={styles.input}
          />
        </View>
        {url !== null && <Button label="Cancel" variant="plain" isCompact onPress={closeEditor} />}
      </View>
      {hasError && <FieldMessage tone="danger" text="Enter an address like wms.example.com." />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md - 2,
    paddingRight: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: RADIUS.control,
  },
  invalidField: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TARGET_SIZE,
    marginVertical: -2,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
}));
