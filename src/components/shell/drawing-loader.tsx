import { router } from 'expo-router';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import { useEffect, useState, type ReactElement } from 'react';

import { readDrawing } from '../../store/library/library';
import type { ReadResult } from '../../store/persistence/drawing-repository';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { useLibrary } from './app-context';
import { DrawingStack } from './drawing-stack';
import { LoadingView } from './loading-view';
import { StatusMessage } from './status-message';

const FAILURE_MESSAGES: Readonly<Record<Exclude<ReadResult['status'], 'valid'>, string>> = {
  missing: 'It isn’t on this device. It may have been deleted.',
  unreadable: 'It couldn’t be read from this device. Nothing has been changed.',
  corrupt: 'It is damaged. It stays on this device, unchanged.',
  unknownVersion: 'It was made by a newer version of Apothem. Update the app to open it.',
};

interface DrawingLoaderProps {
  readonly id: string;
  /** The shape to select on opening. */
  readonly initialShapeId?: string;
}

/** Reads the drawing `id` once and opens it, or says why it cannot be opened. */
export function DrawingLoader({ id, initialShapeId }: DrawingLoaderProps): ReactElement {
  const library = useLibrary();
  const [result, setResult] = useState<ReadResult | null>(null);
  useEffect(() => {
    if (result === null) void readDrawing(library, id).then(setResult);
  }, [library, id, result]);

  if (result === null) return <LoadingView label="Opening the drawing" />;
  const exitButton = (
    <Button label="Back to drawings" variant="secondary" onPress={() => router.dismissTo('/')} />
  );
  if (result.status === 'valid') {
    return (
      <DrawingStack
        initialDrawing={result.drawing}
        initialShapeId={initialShapeId}
        exitButton={exitButton}
      />
    );
  }
  return (
    <StatusMessage
      illustration={<Icon icon={FileWarning} color="textMuted" size={48} />}
      title="Couldn’t open this drawing"
      message={FAILURE_MESSAGES[result.status]}
    >
      {result.status === 'unreadable' && <Button label="Retry" onPress={() => setResult(null)} />}
      {exitButton}
    </StatusMessage>
  );
}
