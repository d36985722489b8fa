import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ShapeFormSheet } from '../../../components/forms/shape-form-sheet';

export default function ParametersRoute(): ReactElement {
  const { type, shapeId } = useLocalSearchParams<{ type?: string; shapeId?: string }>();
  return <ShapeFormSheet type={type} shapeId={shapeId} onClose={() => router.back()} />;
}
