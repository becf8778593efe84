import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { FileSharing } from './services';

export const nativeFileSharing: FileSharing = {
  async pickFile() {
    // No type filter: providers report CSV files under many different MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  async shareFile({ name, mimeType, bytes }) {
    // The receiving app may read the file after the sheet closes, so the next share deletes it.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    file.create();
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
