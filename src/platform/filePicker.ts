import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../core/common/systemServices';

export const filePicker: FilePicker = {
  async pickFile() {
    // No type filter: Android providers often report a .json file as application/octet-stream.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { fileName: asset.name, byteCount: file.size, readText: () => file.text() };
  },
};
