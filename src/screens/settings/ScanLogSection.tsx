import History from 'lucide-react-native/icons/history';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/Switch';
import { useRuntime } from '../common/AppContext';
import { formatCount } from '../common/formatCount';
import { useRunAction } from '../common/useRunAction';
import { useClearLog } from '../scan-log/useClearLog';
import { PageRow } from './PageRow';

/** Its own component, so that a scan renders these two rows and not the whole list. */
export function ScanLogSection(): ReactElement {
  const { configuration, scanLog } = useRuntime();
  const clearLog = useClearLog();
  const runAction = useRunAction();
  const isLogEnabled = useStore(configuration.store, (state) => state.profile.logEnabled);
  const eventCount = useStore(scanLog.store, (state) => state.events.length);

  async function setLogEnabled(logEnabled: boolean): Promise<void> {
    const isSaved = await runAction(() => configuration.updateProfile({ logEnabled }));
    if (!isSaved || logEnabled || eventCount === 0) return;
    await clearLog({
      title: 'Clear the log too?',
      message: `New scans are no longer logged. The log still holds ${formatCount(eventCount, 'event')}.`,
      cancelLabel: 'Keep events',
    });
  }

  return (
    <Section title="Log">
      <PageRow
        page="ScanLog"
        icon={List}
        title="Scan log"
        subtitle={formatCount(eventCount, 'event')}
      />
      <SwitchRow
        icon={History}
        title="Keep a log"
        subtitle="Stored on this device"
        value={isLogEnabled}
        onChange={setLogEnabled}
      />
    </Section>
  );
}
