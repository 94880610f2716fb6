import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { MIN_TARGET_SIZE, SPACING } from '../../../ui/tokens';
import { useRuntime } from '../../common/AppContext';
import { BluetoothBanner, isBluetoothUnavailable } from '../BluetoothBanner';

interface SearchSectionProps {
  title: string;
  /** What to check while nothing has been found. */
  hint: string;
  rows: ReactElement[];
}

/** Searches for Bluetooth devices while it is mounted, and shows the results that `rows` holds. */
export function SearchSection({ title, hint, rows }: SearchSectionProps): ReactElement {
  const { devices } = useRuntime();
  const { discovery } = devices;
  const colors = useColors();
  const isSearching = useStore(discovery.store, (state) => state.phase !== 'finished');
  const bluetooth = useStore(devices.store, (state) => state.bluetooth);

  useEffect(() => {
    void discovery.start();
    return () => discovery.stop();
  }, [discovery]);

  useEffect(
    () =>
      devices.store.subscribe((state, previous) => {
        const isRestored = state.bluetooth === 'on' && previous.bluetooth !== 'on';
        if (isRestored && discovery.store.getState().phase === 'finished') void discovery.start();
      }),
    [devices, discovery],
  );

  if (isBluetoothUnavailable(bluetooth)) return <BluetoothBanner />;
  const accessory = isSearching ? (
    <View style={styles.searching}>
      <ActivityIndicator size="small" color={colors.textMuted} />
      <Text variant="label" color="textMuted">
        Searching
      </Text>
    </View>
  ) : (
    <Button
      label="Search again"
      variant="plain"
      isCompact
      onPress={() => void discovery.start()}
      style={styles.searchButton}
    />
  );
  return (
    <Section title={title} accessory={accessory}>
      {rows.length > 0 ? (
        rows
      ) : (
        <ListRow
          icon={isSearching ? BluetoothSearching : SearchX}
          iconTone={isSearching ? 'accent' : 'neutral'}
          title={isSearching ? 'Looking nearby…' : 'Nothing found'}
          subtitle={
            !isSearching && Platform.OS === 'android' ? `${hint} Turn on Location too.` : hint
          }
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  // As high as the button that replaces it, so the rows do not move when the search ends.
  searching: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
  searchButton: { marginVertical: -SPACING.sm, marginRight: -14 },
});
