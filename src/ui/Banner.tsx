import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { RADIUS, SPACING, TONES, type Tone } from './tokens';

interface BannerProps {
  tone: Tone;
  icon: IconSource;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, fill } = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon source={icon} size={22} color={foreground} />
      <View style={styles.content}>
        <Text variant="headline" color={foreground}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        )}
        {action && <Button {...action} isCompact tone={tone} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: 14, borderRadius: RADIUS.card },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: SPACING.xs, marginBottom: -SPACING.xs },
});
