import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { subscribeToAppState } from './app-state';
import { expoThumbnails, pickExpoFile, readFileBytes } from './expo-files';
import { expoPhotos, expoSharing } from './expo-sharing';
import type { Services } from './services';
import { loadScenePainter } from './skia/load-scene-painter';

export function createExpoServices(): Services {
  return {
    storage: AsyncStorage,
    thumbnails: expoThumbnails,
    sharing: expoSharing,
    photos: expoPhotos,
    clipboard: {
      async copyText(text) {
        await setStringAsync(text);
      },
      readText: () => getStringAsync(),
    },
    decimalSeparator: getLocales()[0].decimalSeparator === ',' ? ',' : '.',
    pickFile: pickExpoFile,
    // A device without a haptic engine rejects the call.
    triggerHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
    createId: randomUUID,
    openSystemSettings: () => void Linking.openSettings(),
    subscribeToAppState,
    loadPainter: () => loadScenePainter(readFileBytes),
  };
}
