import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import type { ExportOutcome } from '../../store/export/export-actions';
import { useServices } from '../shell/app-context';
import { Banner } from '../ui/banner';

const FAILURE_MESSAGES = {
  renderFailed: 'Couldn’t create the image. Try a smaller scale.',
  shareFailed: 'Couldn’t share the image. Check your free space and try again.',
  saveFailed: 'Couldn’t save to Photos. Try again, or share it instead.',
} as const;

/** Sharing has no success message, because the system reports a cancelled share as done. */
export function OutcomeBanner({
  outcome,
}: {
  readonly outcome: ExportOutcome;
}): ReactElement | null {
  const { openSystemSettings } = useServices();
  switch (outcome) {
    case 'shared':
      return null;
    case 'saved':
      return <Banner tone="info" icon={CircleCheck} message="Saved to Photos." />;
    case 'denied':
      return (
        <Banner
          tone="warning"
          icon={ImageOff}
          message={'Photo access is off.\nYou can still share.'}
          action={{ label: 'Settings', onPress: openSystemSettings }}
        />
      );
    default:
      return <Banner tone="danger" message={FAILURE_MESSAGES[outcome]} />;
  }
}
