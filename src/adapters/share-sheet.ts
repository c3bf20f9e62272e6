import { Mutex } from 'async-mutex';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '../core/ports/share-sheet';

export function createShareSheet(): ShareSheet {
  // Android throws on an overlapping call.
  const mutex = new Mutex();
  return {
    shareFile: ({ uri, name, mimeType }) =>
      mutex.runExclusive(() => shareAsync(uri, { mimeType, dialogTitle: name })),
    shareText: async (text) => void (await Share.share({ message: text })),
  };
}
