import FileDown from 'lucide-react-native/icons/file-down';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { DetailScreen } from '../../ui/Screen';
import { usePinSetup } from '../kiosk/usePinSetup';
import { ImportProblems } from './ImportProblems';
import { ImportResult } from './ImportResult';
import { ImportReview } from './ImportReview';
import { useConfigurationImport } from './useConfigurationImport';

export function ImportScreen(): ReactElement {
  const { requestPinSetup, pinSetupPrompt } = usePinSetup();
  const { step, isBusy, chooseFile, applyImport } = useConfigurationImport(requestPinSetup);

  function renderContent(): ReactElement {
    switch (step.name) {
      case 'choosing':
        return (
          <EmptyState
            icon={FileDown}
            title="Import a configuration"
            message="Choose a file that was exported from Scan Browser. You’ll see a summary before anything changes."
          >
            <Button icon={FolderOpen} label="Choose file" isBusy={isBusy} onPress={chooseFile} />
          </EmptyState>
        );
      case 'refused':
        return <ImportProblems problems={step.problems} />;
      case 'reviewing':
        return <ImportReview fileName={step.fileName} imported={step.imported} />;
      case 'finished':
        return <ImportResult imported={step.imported} isKioskSkipped={step.isKioskSkipped} />;
    }
  }

  function renderFooter(): ReactNode {
    if (step.name === 'refused') {
      return (
        <Button
          icon={FolderOpen}
          label="Choose another file"
          isBusy={isBusy}
          onPress={chooseFile}
        />
      );
    }
    if (step.name === 'reviewing') {
      return (
        <Button
          label="Replace configuration"
          isBusy={isBusy}
          onPress={() => applyImport(step.imported)}
        />
      );
    }
    return null;
  }

  return (
    <>
      <DetailScreen
        title="Import"
        actions={
          step.name === 'reviewing' && (
            <Button
              isCompact
              variant="tonal"
              label="Change file"
              isDisabled={isBusy}
              onPress={chooseFile}
            />
          )
        }
        footer={renderFooter()}
      >
        {renderContent()}
      </DetailScreen>
      {pinSetupPrompt}
    </>
  );
}
