import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TransformSheet } from '../../../components/forms/transform-sheet';

export default function TransformRoute(): ReactElement {
  return <TransformSheet onClose={() => router.back()} />;
}
