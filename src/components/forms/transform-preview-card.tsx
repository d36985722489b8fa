import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Figure } from '../../geometry/figures/figure';
import { buildTransformScene } from '../../geometry/scene/transform-scene';
import { SceneView } from '../scene/scene-view';
import { usePainter } from '../shell/app-context';
import { useThemeScheme } from '../ui/theme';
import { useLayoutWidth } from '../ui/use-layout-width';
import { PreviewCard } from './preview-card';
import { useFormLayout } from './use-form-layout';

interface TransformPreviewCardProps {
  readonly originals: readonly Figure[];
  readonly images: readonly Figure[];
}

export function TransformPreviewCard({
  originals,
  images,
}: TransformPreviewCardProps): ReactElement {
  const { measureText } = usePainter();
  const scheme = useThemeScheme();
  const height = useFormLayout().tallPreviewHeight;
  const [width, handleLayout] = useLayoutWidth(0);
  const options = { size: { width, height }, scheme, measureText };
  return (
    <PreviewCard>
      <View onLayout={handleLayout} style={{ height }}>
        {width > 0 && <SceneView scene={buildTransformScene(originals, images, options)} />}
      </View>
    </PreviewCard>
  );
}
