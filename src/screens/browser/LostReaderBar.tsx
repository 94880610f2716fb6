import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useRuntime } from '../common/AppContext';
import { useAnnouncement } from '../common/useAnnouncement';
import { useReaders } from './useReaders';

/** Tells a kiosk's operator about lost readers. It sits above the page, so it hides no field. */
export function LostReaderBar(): ReactElement | null {
  const { devices } = useRuntime();
  const styles = useStyles();
  const colors = useColors();
  const lostReaders = useReaders().filter(({ status }) => status.isLost);
  const [firstReader] = lostReaders;
  const subject =
    lostReaders.length > 1 ? `${lostReaders.length} readers` : firstReader?.device.name;
  useAnnouncement(firstReader ? `${subject} disconnected` : null);
  if (!firstReader) return null;

  const isReconnecting = lostReaders.every(({ status }) => status.state === 'connecting');
  const hint = isReconnecting ? 'Reconnecting…' : 'Tap to reconnect';
  const textProps = {
    color: 'onAccent',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  } as const;
  return (
    <View style={styles.bar}>
      <Touchable
        role="button"
        aria-label={`${subject} disconnected. ${hint}`}
        onPress={() => lostReaders.forEach(({ device }) => devices.connectDevice(device.id))}
        style={styles.pill}
      >
        {isReconnecting ? (
          <ActivityIndicator size="small" color={colors.onAccent} />
        ) : (
          <Icon source={Unplug} color="onAccent" />
        )}
        <View style={styles.texts}>
          <Text {...textProps} variant="label" ellipsizeMode="middle">
            {subject} disconnected
          </Text>
          <Text {...textProps} variant="caption">
            {hint}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { alignItems: 'center', paddingVertical: 6, paddingHorizontal: SPACING.lg },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: 20,
    borderRadius: RADIUS.full,
    backgroundColor: colors.danger,
  },
  texts: { flexShrink: 1 },
}));
