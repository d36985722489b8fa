import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useCloseSheetRoute } from '../../../components/editor/use-close-sheet-route';
import { AddShapeSheet } from '../../../components/forms/add-shape-sheet';

export default function AddShapeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const closeSheet = useCloseSheetRoute();
  return (
    <AddShapeSheet
      onChoose={(type) =>
        router.replace({ pathname: '/drawing/[id]/parameters', params: { id, type } })
      }
      onClose={closeSheet}
    />
  );
}
