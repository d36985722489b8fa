import { useEffect, useState } from 'react';
import type { SceneContext } from '../../geometry/scene/scene-context';
import {
  createWindowContext,
  extendLabelArea,
  followContext,
  isFullyLabeled,
  type WindowContext,
} from '../../geometry/scene/window-context';
import { useEditor } from './editor-context';
import { useSceneContext } from './use-scene-context';

/** Lets the previous stage be shown, and a touch be handled, before the next stage is labelled. */
const LABEL_STAGE_DELAY_MS = 32;

interface WindowState {
  readonly viewContext: SceneContext;
  readonly context: WindowContext;
}

/** The context of the canvas's layers. It keeps its page through a pan, and labels it in stages. */
export function useWindowContext(): WindowContext {
  const viewContext = useSceneContext();
  const shapeCount = useEditor((state) => state.drawing.shapes.length);
  const isDragging = useEditor((state) => state.drag !== null);
  const [state, setState] = useState<WindowState>(() => ({
    viewContext,
    context: createWindowContext(viewContext, shapeCount),
  }));
  if (state.viewContext !== viewContext) {
    setState({ viewContext, context: followContext(state.context, viewContext, shapeCount) });
  }
  useEffect(() => {
    if (isDragging || isFullyLabeled(state.context)) return;
    const timer = setTimeout(() => {
      setState((current) => ({ ...current, context: extendLabelArea(current.context) }));
    }, LABEL_STAGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state, isDragging]);
  return state.context;
}
