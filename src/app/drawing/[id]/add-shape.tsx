import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddShapeSheet } from '../../../components/forms/add-shape-sheet';

export default function AddShapeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AddShapeSheet
      onChoose={(type) =>
        router.replace({ pathname: '/drawing/[id]/parameters', params: { id, type } })
      }
      onClose={() => router.back()}
    />
  );
}
