import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Device } from '../../../core/configuration/schemas/deviceSchema';
import type { DeviceStatus } from '../../../core/devices/DevicesState';
import { Button } from '../../../ui/Button';
import { Card, Divider } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { Text } from '../../../ui/Text';
import { SPACING, TONES } from '../../../ui/tokens';
import { useRuntime } from '../../common/AppContext';
import { BatteryLevel } from '../BatteryLevel';
import { getStatusAppearance, needsSetup } from '../connectionStatus';
import { getDeviceIcon, KIND_LABELS } from '../deviceLabels';
import { useProblemText } from '../useDeviceStatus';
import { useOpenSettings } from '../useOpenSettings';

interface ConnectionCardProps {
  device: Device;
  status: DeviceStatus;
  onChooseReader(): void;
}

export function ConnectionCard({
  device,
  status,
  onChooseReader,
}: ConnectionCardProps): ReactElement {
  const { devices } = useRuntime();
  const openSettings = useOpenSettings();
  const problemText = useProblemText(status);
  const { label, tone } = getStatusAppearance(device, status);
  const { state, failure, batteryPercent, nextRetryTimeMs } = status;
  const isKeyboard = device.kind === 'keyboard';
  // Covers the attempts too, so that the buttons stay in position between them.
  const isRetrying = nextRetryTimeMs !== null || (state === 'connecting' && status.isLost);
  const isOpen = state === 'connected' || (state === 'connecting' && !isRetrying);
  const needsPermission = failure === 'bluetoothDenied' || failure === 'localNetworkDenied';
  const connectDevice = (): void => devices.connectDevice(device.id);
  const disconnectDevice = (): void => devices.disconnectDevice(device.id);

  return (
    <Card isPadded>
      <View style={styles.row}>
        <IconTile icon={getDeviceIcon(device)} tone={isOpen || isKeyboard ? 'accent' : 'neutral'} />
        <View style={styles.texts}>
          <Text aria-live="polite" variant="headline" color={TONES[tone].foreground}>
            {label}
          </Text>
          {batteryPercent === null ? (
            <Text variant="caption" color="textMuted">
              {isKeyboard ? 'Pair or plug in the scanner as a keyboard.' : KIND_LABELS[device.kind]}
            </Text>
          ) : (
            <BatteryLevel percent={batteryPercent} />
          )}
        </View>
        {!isKeyboard && !needsSetup(status) && (
          <Button
            isCompact
            label={isOpen ? 'Disconnect' : 'Connect'}
            variant={isOpen ? 'tonal' : 'filled'}
            isDisabled={isRetrying && state === 'connecting'}
            onPress={isOpen ? disconnectDevice : connectDevice}
            style={styles.button}
          />
        )}
      </View>
      {problemText !== null && (
        <>
          <Divider />
          <Text variant="caption" color="textMuted">
            {problemText}
          </Text>
        </>
      )}
      {failure === 'needsPairing' && <Button label="Choose reader" onPress={onChooseReader} />}
      {(needsPermission || isRetrying) && (
        <View style={styles.row}>
          {needsPermission && (
            <Button
              isCompact
              label="Open settings"
              variant="tonal"
              onPress={openSettings}
              style={styles.button}
            />
          )}
          {isRetrying && (
            <Button
              isCompact
              label="Stop retrying"
              variant="tonal"
              tone="neutral"
              onPress={disconnectDevice}
              style={styles.button}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  // The button wraps below the status when less than this width would remain.
  texts: { flexGrow: 1000, flexBasis: 110, alignItems: 'flex-start', gap: 1 },
  button: { flexGrow: 1, marginVertical: -SPACING.xs },
});
