import { useCallback, useEffect, useMemo } from 'react';
import type { ReactElement, RefObject } from 'react';
import { getClipRectangle } from '../../geometry/scene/scene-context';
import type { LabelBox } from '../../geometry/scene/scene-node';
import { buildLiveNodes } from '../../store/editor/canvas-interaction';
import { buildLiveScenes, getScreenLabelBoxes } from '../../store/editor/canvas-scenes';
import { usePainter } from '../shell/app-context';
import { useEditor } from './editor-context';
import { SceneSurface } from './scene-surface';
import type { LayerProps } from './static-layer';

interface LiveLayerProps extends LayerProps {
  /** Receives the labels on screen, for hit testing. */
  readonly labelBoxesRef: RefObject<readonly LabelBox[]>;
}

/** The selected and dragged shapes with their handles: all that a drag frame paints. */
export function LiveLayer({ camera, context, labelBoxesRef }: LiveLayerProps): ReactElement {
  const painter = usePainter();
  const state = useEditor((editorState) => editorState);
  const scenes = useMemo(() => buildLiveScenes(state, context), [state, context]);
  const recordPicture = useCallback(() => {
    const nodes = buildLiveNodes(state, context, scenes);
    return nodes.length > 0 ? painter.recordPicture(nodes, getClipRectangle(context)) : null;
  }, [painter, state, context, scenes]);
  // No touch is tested against the labels during a drag.
  const idleScenes = state.drag === null ? scenes : null;
  useEffect(() => {
    if (idleScenes) labelBoxesRef.current = getScreenLabelBoxes(idleScenes, context);
  }, [labelBoxesRef, idleScenes, context]);
  return <SceneSurface camera={camera} viewport={context.viewport} recordPicture={recordPicture} />;
}
