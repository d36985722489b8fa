import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { PixelRatio, View, useWindowDimensions } from 'react-native';
import { clampNumber } from '../../geometry/figures/clamp';
import { addCheckerboard } from '../../geometry/scene/export/checkerboard';
import type { Scene } from '../../geometry/scene/scene-node';
import { usePainter } from '../shell/app-context';
import { createThemedStyles } from '../ui/theme';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../ui/tokens';

interface ExportPreviewProps {
  readonly scene: Scene;
  readonly isTransparent: boolean;
}

const HEIGHT_RATIO = 0.27;
const MIN_HEIGHT = 140;
const MAX_HEIGHT = 320;

/** The image as it will be exported, painted by the same renderer at the preview's resolution. */
export function ExportPreview({ scene, isTransparent }: ExportPreviewProps): ReactElement {
  const styles = useStyles();
  const painter = usePainter();
  const windowSize = useWindowDimensions();
  const height = clampNumber(HEIGHT_RATIO * windowSize.height, MIN_HEIGHT, MAX_HEIGHT);
  const width = Math.min(windowSize.width, MAX_CONTENT_WIDTH) - 2 * SPACING.screen;
  const scale = Math.min(
    (width - 2 * SPACING.sm) / scene.width,
    (height - 2 * SPACING.sm) / scene.height,
  );
  const uri = useMemo(() => {
    const shownScene = isTransparent ? addCheckerboard(scene, scale) : scene;
    const bytes = painter.renderPng(shownScene, scale * PixelRatio.get());
    return `data:image/png;base64,${fromByteArray(bytes)}`;
  }, [painter, scene, isTransparent, scale]);
  return (
    <View style={[styles.frame, { height }]}>
      <Image
        accessible
        accessibilityLabel="Preview of the exported image"
        source={{ uri }}
        cachePolicy="none"
        style={[styles.image, { width: scale * scene.width, height: scale * scene.height }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
  image: { borderRadius: RADII.card - SPACING.sm },
}));
