import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DrawingLoader } from '../../../components/shell/drawing-loader';

export const unstable_settings = { anchor: 'index' };

export default function DrawingLayout(): ReactElement {
  const { id, select } = useLocalSearchParams<{ id: string; select?: string }>();
  return <DrawingLoader key={id} id={id} initialShapeId={select} />;
}
