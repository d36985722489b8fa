import { useMemo } from 'react';
import { getOverscan } from '../../geometry/editing/camera';
import type { SceneContext } from '../../geometry/scene/scene-context';
import { createViewport } from '../../geometry/scene/viewport';
import { getDisplayedView } from '../../store/editor/selectors';
import { usePainter } from '../shell/app-context';
import { useThemeScheme } from '../ui/theme';
import { useDisplayOptions, useEditor } from './editor-context';

/** Its identity is the key of every scene cache, so it changes only when one of its values does. */
export function useSceneContext(): SceneContext {
  const { measureText } = usePainter();
  const scheme = useThemeScheme();
  const displayOptions = useDisplayOptions();
  const view = useEditor(getDisplayedView);
  const baseScale = useEditor((state) => state.drawing.baseScale);
  const size = useEditor((state) => state.canvasSize);
  const labelVisibility = useEditor((state) => state.drawing.labelVisibility);
  return useMemo(
    () => ({
      viewport: createViewport(view, baseScale, size),
      overscan: getOverscan(size),
      scheme,
      measureText,
      displayOptions,
      labelVisibility,
    }),
    [view, baseScale, size, scheme, measureText, displayOptions, labelVisibility],
  );
}
