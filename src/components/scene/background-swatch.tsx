import { useMemo, type ReactElement } from 'react';
import type { Background } from '../../geometry/model/drawing';
import { buildSwatchScene } from '../../geometry/scene/thumbnail';
import { useThemeScheme } from '../ui/theme';
import { SceneView } from './scene-view';

interface BackgroundSwatchProps {
  readonly background: Background;
  readonly size: number;
}

export function BackgroundSwatch({ background, size }: BackgroundSwatchProps): ReactElement {
  const scheme = useThemeScheme();
  const scene = useMemo(
    () => buildSwatchScene(background, size, scheme),
    [background, size, scheme],
  );
  return <SceneView scene={scene} />;
}
