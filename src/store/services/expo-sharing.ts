import { Asset, MediaLibrary } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createTaskQueue } from '../persistence/task-queue';
import { writeTemporaryFile } from './expo-files';
import { MIME_TYPES, type FileType, type Photos, type Sharing } from './services';

const UNIFORM_TYPE_IDENTIFIERS: Readonly<Record<FileType, string>> = {
  png: 'public.png',
  svg: 'public.svg-image',
  json: 'public.json',
};

/** Android rejects a share request while another is in progress. */
const enqueueShare = createTaskQueue();

export const expoSharing: Sharing = {
  shareFile: ({ fileName, type, content }) =>
    enqueueShare(async () => {
      // The receiving app can read the file after the call resolves, so it is not deleted.
      const file = await writeTemporaryFile(fileName, content);
      await shareAsync(file.uri, {
        mimeType: MIME_TYPES[type],
        UTI: UNIFORM_TYPE_IDENTIFIERS[type],
      });
    }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};

export const expoPhotos: Photos = {
  async requestPermission() {
    const isWriteOnly = true;
    const { granted } = await MediaLibrary.requestPermissions(isWriteOnly, []);
    return granted;
  },
  async savePng(fileName, bytes) {
    const file = await writeTemporaryFile(fileName, bytes);
    await Asset.create(file.uri);
  },
};
