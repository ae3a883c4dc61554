import type { Sharing } from '@core/services/device';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const shareSheet: Sharing = {
  shareText: async (message) => void (await Share.share({ message })),
  async shareFile({ name, mimeType, uti, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: uti });
  },
};
