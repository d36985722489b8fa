import { useMemo } from 'react';
import { getOverscan } from '../../geometry/editing/camera';
import { memoizeByIdentity } from '../../geometry/figures/memoize';
import {
  hasCoordinateGrid,
  hasNumberedAxes,
  type BackgroundOptions,
} from '../../geometry/scene/background';
import type { SceneContext } from '../../geometry/scene/scene-context';
import { createViewport } from '../../geometry/scene/viewport';
import { getDisplayedView } from '../../store/editor/selectors';
import { usePainter } from '../shell/app-context';
import { useThemeScheme } from '../ui/theme';
import { useDisplayOptions, useEditor } from './editor-context';

const hasGridOverlay = memoizeByIdentity(hasCoordinateGrid);

export function useBackgroundOptions(): BackgroundOptions {
  const background = useEditor((state) => state.drawing.background);
  const baseScale = useEditor((state) => state.drawing.baseScale);
  const hasGrid = useEditor((state) => hasGridOverlay(state.drawing.shapes));
  return useMemo(
    () => ({ background, baseScale, hasCoordinateGrid: hasGrid }),
    [background, baseScale, hasGrid],
  );
}

/** The context of the displayed view. Its identity changes only when one of its values does. */
export function useSceneContext(): SceneContext {
  const { measureText } = usePainter();
  const scheme = useThemeScheme();
  const displayOptions = useDisplayOptions();
  const view = useEditor(getDisplayedView);
  const size = useEditor((state) => state.canvasSize);
  const labelVisibility = useEditor((state) => state.drawing.labelVisibility);
  const backgroundOptions = useBackgroundOptions();
  return useMemo(
    () => ({
      viewport: createViewport(view, backgroundOptions.baseScale, size),
      overscan: getOverscan(size),
      scheme,
      measureText,
      displayOptions,
      labelVisibility,
      hasNumberedAxes: hasNumberedAxes(backgroundOptions),
    }),
    [view, backgroundOptions, size, scheme, measureText, displayOptions, labelVisibility],
  );
}
