import type { ReactElement } from 'react';

import { useCloseSheetRoute } from '../../../components/editor/use-close-sheet-route';
import { TransformSheet } from '../../../components/forms/transform-sheet';

export default function TransformRoute(): ReactElement {
  const closeSheet = useCloseSheetRoute();
  return <TransformSheet onClose={closeSheet} />;
}
