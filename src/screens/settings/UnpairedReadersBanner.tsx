import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ComponentProps, ReactElement } from 'react';
import { needsPairing } from '../../core/configuration/deviceTraits';
import type { Device } from '../../core/configuration/schemas/deviceSchema';
import { Banner } from '../../ui/Banner';
import { formatCount } from '../common/formatCount';
import { formatNames } from './settingDescriptions';

interface UnpairedReadersBannerProps extends Pick<ComponentProps<typeof Banner>, 'action'> {
  devices: readonly Device[];
}

/** A file carries no Bluetooth pairing, so these devices cannot connect yet. */
export function UnpairedReadersBanner({
  devices,
  action,
}: UnpairedReadersBannerProps): ReactElement | null {
  const unpairedDevices = devices.filter(needsPairing);
  if (unpairedDevices.length === 0) return null;
  return (
    <Banner
      tone="accent"
      icon={Bluetooth}
      title={`${formatCount(unpairedDevices.length, 'reader')} to pair in Devices`}
      message={formatNames(unpairedDevices)}
      action={action}
    />
  );
}
