import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { formatTextAsSpeech } from '../../geometry/notation/speech';

/** Has the screen reader speak `message` on mount and on each change. iOS has no live regions. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(formatTextAsSpeech(message));
  }, [message]);
}
