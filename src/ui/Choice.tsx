import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { ListRow } from './ListRow';
import { RowContent, useRowStyles } from './RowContent';
import { Section } from './Section';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconSource;
}

export interface ChoiceProps<Value> {
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A card of radio rows. */
export function ChoiceList<Value>({
  title,
  footer,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { title?: string; footer?: string }): ReactElement {
  const rowStyles = useRowStyles();
  return (
    <View role="radiogroup" aria-label={title}>
      <Section title={title} footer={footer}>
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={rowStyles.row}
            pressedStyle={rowStyles.pressed}
          >
            <RowContent title={option.label} subtitle={option.description} icon={option.icon} />
            {option.value === value && <Icon source={Check} color="accent" strokeWidth={2.5} />}
          </Touchable>
        ))}
      </Section>
    </View>
  );
}

interface ChoiceSheetProps<Value> extends ChoiceProps<Value> {
  title: string;
  footer?: string;
  isVisible: boolean;
  onClose(): void;
}

/** A sheet of options that closes when one is chosen. */
export function ChoiceSheet<Value>({
  title,
  isVisible,
  onClose,
  onChange,
  ...listProps
}: ChoiceSheetProps<Value>): ReactElement {
  function chooseValue(value: Value): void {
    onClose();
    onChange(value);
  }
  return (
    <Sheet title={title} isVisible={isVisible} onClose={onClose}>
      <ChoiceList {...listProps} onChange={chooseValue} />
    </Sheet>
  );
}

interface SelectRowProps<Value> extends ChoiceProps<Value> {
  title: string;
  footer?: string;
  /** Shown when no option has `value`. */
  placeholder?: string;
}

/** A row that shows the chosen option and opens the others in a sheet. */
export function SelectRow<Value>({
  placeholder,
  ...sheetProps
}: SelectRowProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { title, options, value } = sheetProps;
  const chosenOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow
        title={title}
        value={chosenOption?.label ?? placeholder}
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet
        {...sheetProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
