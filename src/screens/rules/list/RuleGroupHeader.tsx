import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { matchesUrlPattern } from '../../../core/rules/urlPattern';
import { Icon } from '../../../ui/Icon';
import { MonoValue } from '../../../ui/MonoValue';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useOpenPageUrl } from '../../common/useOpenPageUrl';

export const RuleGroupHeader = memo(function RuleGroupHeader({
  urlPattern,
}: {
  urlPattern: string;
}): ReactElement {
  const pageUrl = useOpenPageUrl();
  return (
    <View accessible role="heading" style={styles.header}>
      <Icon source={Link} size={14} color="textMuted" />
      <View style={styles.pattern}>
        <MonoValue
          value={urlPattern === '*' ? '* (every page)' : urlPattern}
          variant="monoCaption"
          color="textMuted"
        />
      </View>
      {pageUrl !== null && matchesUrlPattern(urlPattern, pageUrl) && (
        <View style={styles.match}>
          <Icon source={Check} size={14} color="success" />
          <Text variant="caption" color="success">
            Matches open page
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  match: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  pattern: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
});
