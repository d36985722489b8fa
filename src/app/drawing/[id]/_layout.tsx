import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DrawingLoader } from '../../../components/shell/drawing-loader';

export const unstable_settings = { anchor: 'index' };

export default function DrawingLayout(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DrawingLoader key={id} id={id} />;
}
