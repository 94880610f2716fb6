import CirclePause from 'lucide-react-native/icons/circle-pause';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createCsvFile } from '../../core/scan-log/createCsvFile';
import { MAX_SCAN_EVENT_COUNT } from '../../core/scan-log/retention';
import type { ScanEvent } from '../../core/scan-log/ScanEvent';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { DetailScreen } from '../../ui/Screen';
import { SPACING } from '../../ui/tokens';
import { useRuntime, useServices } from '../common/AppContext';
import { useOpenTab } from '../common/routes';
import { useRunAction } from '../common/useRunAction';
import { LOG_FAILURE_NOTICE } from '../feedback/notices';
import { SearchableEventList } from './SearchableEventList';
import { useClearLog } from './useClearLog';
import { useLiveEvents } from './useLiveEvents';

const LOG_OFF_CONTENT = {
  icon: CirclePause,
  title: 'The scan log is off',
  message: 'Scans still reach the page, but none are recorded.',
};

const CLEAR_QUESTION = {
  title: 'Clear the scan log?',
  message: 'Every scan in the log is deleted from this device. You can’t undo this.',
};

export function ScanLogScreen(): ReactElement {
  const { scanLog, configuration } = useRuntime();
  const runAction = useRunAction();
  const openTab = useOpenTab();
  const events = useLiveEvents();
  const hasWriteFailure = useStore(scanLog.store, (state) => state.hasWriteFailure);
  const isLogEnabled = useStore(configuration.store, (state) => state.profile.logEnabled);
  const hasEvents = events.length > 0;

  const enableAction = {
    label: 'Turn on',
    onPress: () => runAction(() => configuration.updateProfile({ logEnabled: true })),
  };

  const banners = (
    <View style={styles.banners}>
      {hasWriteFailure && <Banner {...LOG_FAILURE_NOTICE} icon={TriangleAlert} />}
      {!isLogEnabled && <Banner {...LOG_OFF_CONTENT} tone="accent" action={enableAction} />}
    </View>
  );

  return (
    <DetailScreen
      title="Scan log"
      actions={hasEvents && <LogActions events={events} />}
      isScrollable={!hasEvents}
    >
      {hasEvents && <SearchableEventList events={events} header={banners} />}
      {!hasEvents && !isLogEnabled && (
        <EmptyState {...LOG_OFF_CONTENT} tone="neutral">
          <Button {...enableAction} />
        </EmptyState>
      )}
      {!hasEvents && isLogEnabled && (
        <EmptyState
          icon={ScrollText}
          title="No scans yet"
          message={`Your last ${MAX_SCAN_EVENT_COUNT} scans appear here, with what happened to each.`}
        >
          <Button variant="tonal" label="Open Browser" onPress={() => openTab('Browser')} />
        </EmptyState>
      )}
    </DetailScreen>
  );
}

function LogActions({ events }: { events: readonly ScanEvent[] }): ReactElement {
  const { clock, sharing } = useServices();
  const clearLog = useClearLog();
  const runAction = useRunAction();

  async function exportLog(): Promise<void> {
    await runAction(() => sharing.shareFile(createCsvFile(events, clock.getWallTimeMs())), {
      title: 'Couldn’t export the log',
      message: 'Check that this device has free storage, then try again.',
    });
  }

  return (
    <View style={styles.actions}>
      <IconButton icon={Share} color="accent" label="Export as CSV" onPress={exportLog} />
      <IconButton
        icon={Trash2}
        color="accent"
        label="Clear log"
        onPress={() => clearLog(CLEAR_QUESTION)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -SPACING.sm },
  banners: { gap: SPACING.sm },
});
