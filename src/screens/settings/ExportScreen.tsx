import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ConfigurationError } from '../../core/configuration/ConfigurationError';
import { exportConfiguration } from '../../core/configuration/exportConfiguration';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useRuntime, useServices } from '../common/AppContext';
import { ConfigurationSummary } from './ConfigurationSummary';

const SHARE_FAILURE_TEXT = 'Check that this device has free storage, then try again.';

export function ExportScreen(): ReactElement {
  const { sharing, dialogs } = useServices();
  const configuration = useStore(useRuntime().configuration.store);
  const [isSharing, setIsSharing] = useState(false);

  async function shareFile(): Promise<void> {
    setIsSharing(true);
    try {
      await sharing.shareFile(exportConfiguration(configuration));
    } catch (error) {
      const message = error instanceof ConfigurationError ? error.message : SHARE_FAILURE_TEXT;
      void dialogs.showMessage({ title: 'Couldn’t export', message });
    }
    setIsSharing(false);
  }

  return (
    <DetailScreen
      title="Export"
      footer={<Button icon={Share} label="Share file" isBusy={isSharing} onPress={shareFile} />}
    >
      <Text color="textMuted">
        Save this setup as a file, then import it on your other phones and tablets.
      </Text>
      <ConfigurationSummary
        title="In the file"
        configuration={configuration}
        footer="The kiosk PIN, Bluetooth pairings and the scan log stay on this device."
      />
    </DetailScreen>
  );
}
