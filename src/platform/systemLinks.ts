import { Linking } from 'react-native';
import type { SystemLinks } from '../core/common/systemServices';

export const systemLinks: SystemLinks = {
  openAppSettings: () => Linking.openSettings(),
  async openExternalUrl(url) {
    await Linking.openURL(url);
  },
};
