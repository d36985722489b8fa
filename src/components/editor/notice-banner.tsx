import { useEffect } from 'react';
import type { ReactElement } from 'react';

import { dismissNotice } from '../../store/editor/selection-actions';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { Banner } from '../ui/banner';

const MIN_NOTICE_DURATION_MS = 2000;
const READING_DURATION_PER_CHARACTER_MS = 100;

/** Shows the store's notice for long enough to read it. */
export function NoticeBanner(): ReactElement | null {
  const store = useEditorStore();
  const notice = useEditor((state) => state.notice);

  useEffect(() => {
    if (notice === null) return undefined;
    const durationMs = MIN_NOTICE_DURATION_MS + notice.length * READING_DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => dismissNotice(store), durationMs);
    return () => clearTimeout(timer);
  }, [store, notice]);

  if (notice === null) return null;
  return <Banner tone="info" message={notice} onDismiss={() => dismissNotice(store)} />;
}
