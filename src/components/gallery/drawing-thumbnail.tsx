import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { loadThumbnailUri } from '../../store/library/thumbnails';
import type { IndexEntry } from '../../store/persistence/drawing-index';
import { useLibrary, usePainter } from '../shell/app-context';
import { createThemedStyles, useThemeScheme } from '../ui/theme';
import { RADII } from '../ui/tokens';

const ASPECT_RATIO = 172 / 152;

/** Blank until the image is ready, or when it cannot be made. */
export function DrawingThumbnail({ entry }: { readonly entry: IndexEntry }): ReactElement {
  const styles = useStyles();
  const uri = useThumbnailUri(entry);
  return (
    <View style={styles.frame}>
      {uri !== null && (
        <Image testID="thumbnail" source={{ uri }} cachePolicy="memory" style={styles.image} />
      )}
    </View>
  );
}

/** Waits for focus, because the Gallery stays mounted while a drawing is edited. */
function useThumbnailUri({ id, thumbnailFileName }: IndexEntry): string | null {
  const library = useLibrary();
  const painter = usePainter();
  const scheme = useThemeScheme();
  const isFocused = useIsFocused();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    if (!isFocused || thumbnailFileName === null) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    void loadThumbnailUri(library, painter, { id, thumbnailFileName, scheme, signal })
      .catch(() => null)
      .then((loadedUri) => {
        if (!signal.aborted) setUri(loadedUri);
      });
    return () => controller.abort();
  }, [library, painter, id, thumbnailFileName, scheme, isFocused]);
  return uri;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvasBackground,
  },
  image: { flex: 1 },
}));
