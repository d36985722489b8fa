import { useMemo } from 'react';
import type { ReactElement } from 'react';

import type { Background } from '../../geometry/model/drawing';
import { buildSwatchScene } from '../../geometry/scene/thumbnail';
import { useThemeScheme } from '../ui/theme';
import { SceneView } from './scene-view';

interface PaperSwatchProps {
  readonly background: Background;
  readonly size: number;
}

export function PaperSwatch({ background, size }: PaperSwatchProps): ReactElement {
  const scheme = useThemeScheme();
  const scene = useMemo(
    () => buildSwatchScene(background, size, scheme),
    [background, size, scheme],
  );
  return <SceneView scene={scene} />;
}
