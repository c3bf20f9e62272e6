import { Mutex } from 'async-mutex';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { ShareSheet } from '../core/ports/share-sheet';
import { waitForDuration } from '../domain/wait-for-duration';

const MODAL_DISMISSAL_DELAY_MS = 500;

export function createShareSheet(): ShareSheet {
  const mutex = new Mutex();
  return {
    async shareFile({ uri, name, mimeType }) {
      // Android throws on an overlapping call.
      if (Platform.OS === 'android')
        return mutex.runExclusive(() => shareAsync(uri, { mimeType, dialogTitle: name }));
      // iOS presents the sheet on the topmost modal, so a progress dialog that is about to close would dismiss it.
      await waitForDuration(MODAL_DISMISSAL_DELAY_MS);
      // With a `mimeType`, iOS can share a renamed copy, which `deleteCachedFiles` would miss.
      await shareAsync(uri);
    },
    shareText: async (text) => void (await Share.share({ message: text })),
  };
}
