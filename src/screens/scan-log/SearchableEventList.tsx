import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  groupEventsByFilter,
  searchEvents,
  type StatusFilter,
} from '../../core/scan-log/filterEvents';
import type { ScanEvent } from '../../core/scan-log/ScanEvent';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FilterChips } from '../../ui/FilterChips';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { SPACING } from '../../ui/tokens';
import { EventDetail } from './EventDetail';
import { EventList } from './EventList';

const STATUS_FILTERS: { value: StatusFilter; name: string }[] = [
  { value: 'all', name: 'All' },
  { value: 'posted', name: 'Posted' },
  { value: 'failed', name: 'Failed' },
  { value: 'duplicate', name: 'Duplicate' },
];

interface SearchableEventListProps {
  events: readonly ScanEvent[];
  /** Scrolls with the events, so it cannot fill a short screen. */
  header: ReactElement;
}

export function SearchableEventList({ events, header }: SearchableEventListProps): ReactElement {
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  // The event outlives the sheet's closing animation, and its own eviction from the log.
  const [selectedEvent, setSelectedEvent] = useState<ScanEvent | null>(null);
  const [isDetailVisible, setIsDetailVisible] = useState(false);
  const deferredQuery = useDeferredValue(query);
  const eventsByFilter = useMemo(
    () => groupEventsByFilter(searchEvents(events, deferredQuery)),
    [events, deferredQuery],
  );

  const openDetail = useCallback((event: ScanEvent) => {
    setSelectedEvent(event);
    setIsDetailVisible(true);
  }, []);

  function resetFilters(): void {
    setQuery('');
    setStatusFilter('all');
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField label="Search scans" value={query} onChangeText={setQuery} />
        <FilterChips
          label="Status"
          options={STATUS_FILTERS.map(({ value, name }) => ({
            value,
            label: `${name} ${eventsByFilter[value].length}`,
          }))}
          value={statusFilter}
          onChange={setStatusFilter}
        />
      </View>
      {eventsByFilter[statusFilter].length > 0 ? (
        // A new key starts each result list at its top.
        <EventList
          key={`${statusFilter}:${deferredQuery}`}
          events={eventsByFilter[statusFilter]}
          header={header}
          onSelectEvent={openDetail}
        />
      ) : (
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.noMatch}
        >
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No matching scans"
            message="Try another status, or search for a value, device or rule."
          >
            <Button variant="tonal" label="Show all scans" onPress={resetFilters} />
          </EmptyState>
        </ScrollView>
      )}
      <Sheet
        title="Scan details"
        isVisible={isDetailVisible}
        onClose={() => setIsDetailVisible(false)}
      >
        {selectedEvent && <EventDetail event={selectedEvent} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Centers the message in the upper part, which the keyboard leaves visible.
  noMatch: { minHeight: '70%' },
  controls: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
