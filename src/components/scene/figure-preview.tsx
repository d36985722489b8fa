import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Figure } from '../../geometry/figures/figure';
import { buildPreviewScene } from '../../geometry/scene/preview-scene';
import { usePainter } from '../shell/app-context';
import { useColors, useThemeScheme } from '../ui/theme';
import { useLayoutWidth } from '../ui/use-layout-width';
import { SceneView } from './scene-view';

interface FigurePreviewProps {
  readonly figure: Figure | null;
  readonly height: number;
  readonly focusedKey?: string | null;
  readonly invalidKeys?: readonly string[];
  /** Draws a grey placeholder, for a form whose values give no figure. */
  readonly isMuted?: boolean;
}

/** A figure labelled with its symbols, fitted to the parent's width. */
export function FigurePreview({
  figure,
  height,
  focusedKey = null,
  invalidKeys = [],
  isMuted = false,
}: FigurePreviewProps): ReactElement {
  const [width, handleLayout] = useLayoutWidth(0);
  const { measureText } = usePainter();
  const scheme = useThemeScheme();
  const backgroundColor = useColors().canvasBackground;
  const options = {
    size: { width, height },
    scheme,
    measureText,
    focusedKey,
    invalidKeys,
    isMuted,
  };
  return (
    <View style={{ height, backgroundColor, overflow: 'hidden' }} onLayout={handleLayout}>
      {figure && width > 0 && <SceneView scene={buildPreviewScene(figure, options)} />}
    </View>
  );
}
