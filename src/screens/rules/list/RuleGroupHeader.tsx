import Link from 'lucide-react-native/icons/link';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { matchesUrlPattern } from '../../../core/rules/urlPattern';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useOpenPageUrl } from '../useOpenPageUrl';

export const RuleGroupHeader = memo(function RuleGroupHeader({
  urlPattern,
}: {
  urlPattern: string;
}): ReactElement {
  const pageUrl = useOpenPageUrl();
  return (
    <View accessible role="heading" style={styles.header}>
      <Icon source={Link} size={14} color="textMuted" />
      <Text variant="monoCaption" color="textMuted" numberOfLines={2} style={styles.pattern}>
        {urlPattern === '*' ? '* (every page)' : urlPattern}
      </Text>
      {pageUrl !== null && matchesUrlPattern(urlPattern, pageUrl) && (
        <Text variant="caption" color="success">
          Matches open page
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  pattern: { flex: 1 },
});
