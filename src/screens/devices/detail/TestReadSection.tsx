import { useFocusEffect } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Timer from 'lucide-react-native/icons/timer';
import { useCallback, useRef, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../../../core/configuration/schemas/deviceSchema';
import type { DeviceStatus } from '../../../core/devices/DevicesState';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useRuntime } from '../../common/AppContext';
import { KeyboardScanInput } from '../../keyboard-scan/KeyboardScanInput';
import { getDeviceRole } from '../deviceLabels';
import { WaitingPanel } from '../WaitingPanel';
import { TestReadResult } from './TestReadResult';

interface TestReadSectionProps {
  device: Device;
  status: DeviceStatus;
  /** Starts one test by itself, as soon as the reader is connected. */
  shouldStart: boolean;
}

export function TestReadSection({
  device,
  status,
  shouldStart,
}: TestReadSectionProps): ReactElement {
  const { devices } = useRuntime();
  const testRead = useStore(devices.store, (state) =>
    state.testRead?.deviceId === device.id ? state.testRead : null,
  );
  const isKeyboard = device.kind === 'keyboard';
  const isReady = isKeyboard || status.state === 'connected';
  const isWaiting = testRead?.phase === 'waiting';

  // A test that outlived this screen would consume a scan that was meant for the page.
  useFocusEffect(useCallback(() => () => devices.stopTestRead(), [devices]));

  const hasStartedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      // An NFC test can open the system's sheet, which must follow a tap.
      if (!shouldStart || !isReady || hasStartedRef.current || device.kind === 'builtinNfc') return;
      hasStartedRef.current = true;
      devices.startTestRead(device.id);
    }, [devices, device.id, device.kind, isReady, shouldStart]),
  );

  return (
    <Section isPadded title="Test read">
      {testRead === null && (
        <Text variant="caption" color="textMuted">
          {isReady
            ? 'See what the reader sends. The test reading doesn’t go to the page.'
            : 'Connect the reader to see what it sends.'}
        </Text>
      )}
      {isWaiting && (
        <WaitingPanel title="Waiting for a reading" message={getDeviceRole(device).prompt} />
      )}
      {testRead?.phase === 'timedOut' && (
        <Banner
          tone="warning"
          icon={Timer}
          title="Nothing arrived"
          message={
            isKeyboard
              ? 'Check that the scanner is paired and in keyboard (HID) mode.'
              : 'Check the reader and its setup below, then test again.'
          }
        />
      )}
      {testRead?.reading && (
        <TestReadResult device={device} reading={testRead.reading} testRead={testRead} />
      )}
      {isWaiting ? (
        <Button
          label="Cancel"
          accessibilityLabel="Cancel test read"
          variant="tonal"
          tone="neutral"
          onPress={() => devices.stopTestRead()}
        />
      ) : (
        <Button
          label={testRead ? 'Test again' : 'Test read'}
          icon={ScanLine}
          variant="tonal"
          isDisabled={!isReady}
          onPress={() => devices.startTestRead(device.id)}
        />
      )}
      {isWaiting && isKeyboard && (
        <KeyboardScanInput
          onScan={(burst) => devices.handleKeyboardScan({ isIncomplete: false, ...burst })}
        />
      )}
    </Section>
  );
}
