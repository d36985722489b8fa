import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useCloseSheetRoute } from '../../../components/editor/use-close-sheet-route';
import { ShapeFormSheet } from '../../../components/forms/shape-form-sheet';

export default function ParametersRoute(): ReactElement {
  const { type, shapeId } = useLocalSearchParams<{ type?: string; shapeId?: string }>();
  const closeSheet = useCloseSheetRoute();
  return <ShapeFormSheet type={type} shapeId={shapeId} onClose={closeSheet} />;
}
