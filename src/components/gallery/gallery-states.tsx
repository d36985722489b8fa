import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { addExampleDrawing, EXAMPLE_SHAPE_ID } from '../../store/library/example-drawing';
import { loadLibrary } from '../../store/library/library';
import { useLibrary } from '../shell/app-context';
import { StatusMessage } from '../shell/status-message';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { HexagonFigure } from './hexagon-figure';

export function EmptyGallery({
  onNewDrawing,
}: {
  readonly onNewDrawing: () => void;
}): ReactElement {
  const library = useLibrary();
  const exampleId = useRef<string>(null);
  function openExample(): void {
    // The button stays until the drawing is saved, so a double tap reaches it twice.
    exampleId.current ??= addExampleDrawing(library);
    router.navigate(`/drawing/${exampleId.current}?select=${EXAMPLE_SHAPE_ID}`);
  }
  return (
    <StatusMessage
      illustration={<HexagonFigure />}
      title="No drawings yet"
      message={'Type what you know about a shape.\nSee it to scale, with the steps.'}
    >
      <Button label="New drawing" icon={Plus} onPress={onNewDrawing} />
      <Button label="Open a worked example" variant="plain" isCompact onPress={openExample} />
    </StatusMessage>
  );
}

export function GalleryLoadFailure(): ReactElement {
  const library = useLibrary();
  return (
    <StatusMessage
      illustration={<Icon icon={CircleAlert} color="danger" size={48} />}
      title="Couldn’t load your drawings"
      message="This device’s storage couldn’t be read. Nothing has been changed."
    >
      <Button label="Retry" onPress={() => void loadLibrary(library)} />
    </StatusMessage>
  );
}

export function NoSearchMatches({ query }: { readonly query: string }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <StatusMessage
        illustration={<Icon icon={SearchX} color="textMuted" size={48} />}
        title="No matches"
        message={`No title contains “${query.trim()}”.\nTry fewer or shorter words.`}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
