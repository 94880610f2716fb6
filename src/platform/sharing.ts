import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Sharing } from '../core/common/systemServices';

export const sharing: Sharing = {
  async shareUrl(url) {
    // Android ignores `url`, and iOS shares `message` as plain text instead of a link.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },

  async shareFile({ fileName, mimeType, text }) {
    // The file stays in the cache: on Android the receiver may read it after `shareAsync` resolves.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
