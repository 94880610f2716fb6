import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACING } from './tokens';
import { Touchable } from './Touchable';

interface DisclosureProps {
  title: string;
  isInitiallyExpanded?: boolean;
  /** Expands the content while a field inside it has an error. */
  hasError?: boolean;
  children: ReactNode;
}

export function Disclosure({
  title,
  isInitiallyExpanded = false,
  hasError = false,
  children,
}: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  // Stored in state, so the content stays expanded after the user corrects the error.
  if (hasError && !isExpanded) setIsExpanded(true);
  return (
    <View>
      <Touchable
        role="button"
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="headline" color="accent">
          {title}
        </Text>
        <Icon source={isExpanded ? ChevronUp : ChevronDown} size={18} color="accent" />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  content: { gap: SPACING.lg, paddingTop: SPACING.xs },
});
