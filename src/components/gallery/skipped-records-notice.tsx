import type { ReactElement } from 'react';
import { loadLibrary } from '../../store/library/library';
import type { SkipReason } from '../../store/persistence/drawing-repository';
import { useLibrary, useLibraryState } from '../shell/app-context';
import { useHint } from '../shell/use-hint';
import { Banner } from '../ui/banner';
import { formatCount } from '../ui/format-count';

const EXPLANATIONS: Readonly<Record<SkipReason, string>> = {
  corrupt: 'damaged, but kept on this device',
  unknownVersion: 'made by another version of Apothem. Try updating the app',
  unreadable: 'couldn’t be read from this device',
};

/** Says how many stored drawings the Gallery leaves out for `reason`. */
export function SkippedRecordsNotice({
  reason,
}: {
  readonly reason: SkipReason;
}): ReactElement | null {
  const library = useLibrary();
  const count = useLibraryState(({ status, skipReasons }) =>
    status === 'ready' ? skipReasons.filter((candidate) => candidate === reason).length : 0,
  );
  // The count is part of the key, so a further skipped record shows the notice again.
  const hint = useHint(`skipped:${reason}:${count}`);
  if (count === 0 || !hint.isVisible) return null;
  const recovery =
    reason === 'unreadable'
      ? { action: { label: 'Retry', onPress: () => void loadLibrary(library) } }
      : { onDismiss: hint.dismiss };
  return (
    <Banner
      tone="warning"
      message={`${formatCount(count, 'drawing')} not shown: ${EXPLANATIONS[reason]}.`}
      {...recovery}
    />
  );
}
