import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupEventsByDay } from '../../core/scan-log/groupEventsByDay';
import type { ScanEvent } from '../../core/scan-log/ScanEvent';
import { SectionHeader } from '../../ui/Section';
import { SPACING } from '../../ui/tokens';
import { useServices } from '../common/AppContext';
import { formatDay } from '../common/formatDay';
import { EventRow } from './EventRow';

type ListItem =
  | { type: 'day'; key: string; title: string }
  | { type: 'event'; key: string; event: ScanEvent; isFirst: boolean; isLast: boolean };

interface EventListProps {
  events: readonly ScanEvent[];
  header: ReactElement;
  onSelectEvent(event: ScanEvent): void;
}

export function EventList({ events, header, onSelectEvent }: EventListProps): ReactElement {
  const { clock } = useServices();
  const items = useMemo(() => createListItems(events, clock.getWallTimeMs()), [clock, events]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'day') {
      return (
        <View style={styles.dayHeader}>
          <SectionHeader title={item.title} />
        </View>
      );
    }
    const { event, isFirst, isLast } = item;
    return <EventRow event={event} isFirst={isFirst} isLast={isLast} onPress={onSelectEvent} />;
  }

  return (
    <FlashList
      data={items}
      ListHeaderComponent={header}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function createListItems(events: readonly ScanEvent[], nowMs: number): ListItem[] {
  return groupEventsByDay(events).flatMap((day, dayIndex): ListItem[] => [
    // FlashList holds the first visible key in place. The top header keeps its key, so new scans
    // appear below it, while a list that is scrolled down does not move.
    { type: 'day', key: `day-${dayIndex}`, title: formatDay(day.startTimeMs, nowMs) },
    ...day.events.map((event, index): ListItem => ({
      type: 'event',
      // A duplicate that moves to the top gets a new key, or the list would scroll along with it.
      key: `${event.id}-${event.sequenceNumber}`,
      event,
      isFirst: index === 0,
      isLast: index === day.events.length - 1,
    })),
  ]);
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  dayHeader: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
