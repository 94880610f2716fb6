import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { describeAddress } from '../../core/browser/describeAddress';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { DetailScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/Switch';
import { useRuntime, useServices } from '../common/AppContext';
import { useRunAction } from '../common/useRunAction';
import { showNotice } from '../feedback/notices';
import type { SettingsParamList } from '../settings/routes';
import { IdleResetRow } from './IdleResetRow';
import { SystemLockSteps } from './SystemLockSteps';
import { usePinSetup } from './usePinSetup';

const EXIT_INSTRUCTIONS = 'To exit, tap the top-right corner five times.';

export function KioskSettingsScreen(): ReactElement {
  const { configuration, kiosk } = useRuntime();
  const { dialogs } = useServices();
  const navigation = useNavigation<NativeStackNavigationProp<SettingsParamList>>();
  const runAction = useRunAction();
  const { requestPinSetup, pinSetupPrompt } = usePinSetup();
  const startUrl = useStore(configuration.store, (state) => state.profile.startUrl);
  const hasPin = useStore(kiosk.store, (state) => state.hasPin);
  // This screen does not exist while locked, so kiosk mode is either paused or off.
  const isPaused = useStore(kiosk.store, (state) => state.isPaused);
  const startHost = startUrl === '' ? null : describeAddress(startUrl).host;

  async function offerStartPage(): Promise<void> {
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Set a start page first',
      message: 'It’s the page that kiosk mode opens and stays on.',
      confirmLabel: 'Set start page',
    });
    if (isConfirmed) navigation.navigate('StartPage');
  }

  async function enableKiosk(): Promise<void> {
    if (startHost === null) return offerStartPage();
    const isConfirmed = await dialogs.askConfirmation({
      title: `Lock to ${startHost}?`,
      message: `${EXIT_INSTRUCTIONS} You’ll need the PIN.`,
      confirmLabel: hasPin ? 'Lock' : 'Choose PIN',
    });
    if (isConfirmed && (hasPin || (await requestPinSetup())))
      await runAction(() => kiosk.enableKiosk());
  }

  async function editPin(): Promise<void> {
    if (await requestPinSetup()) showNotice({ tone: 'success', title: 'PIN saved' });
  }

  return (
    <DetailScreen title="Kiosk mode">
      <Section footer={EXIT_INSTRUCTIONS}>
        <SwitchRow
          title="Kiosk mode"
          subtitle={
            isPaused
              ? 'Paused. Locks again when the app restarts.'
              : 'Only your web app, full screen'
          }
          icon={Lock}
          value={isPaused}
          onChange={(isOn) => void (isOn ? enableKiosk() : runAction(() => kiosk.disableKiosk()))}
        />
      </Section>
      {isPaused && <Button label="Resume kiosk" icon={Lock} onPress={() => kiosk.resumeKiosk()} />}
      <Section title="Required">
        <ListRow
          title="Start page"
          subtitle={startHost ?? 'Not set'}
          icon={House}
          iconTone={startHost === null ? 'warning' : 'success'}
          onPress={() => navigation.navigate('StartPage')}
        />
        <ListRow
          title={hasPin ? 'Change PIN' : 'Set PIN'}
          subtitle={hasPin ? 'A PIN is set' : 'Not set'}
          icon={KeyRound}
          iconTone={hasPin ? 'success' : 'warning'}
          onPress={editPin}
        />
      </Section>
      <Section footer="Returns to the start page when nobody touches the screen or scans. Anything unsaved on the page is lost.">
        <IdleResetRow />
      </Section>
      <SystemLockSteps />
      {pinSetupPrompt}
    </DetailScreen>
  );
}
