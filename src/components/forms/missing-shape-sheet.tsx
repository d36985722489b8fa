import type { ReactElement } from 'react';

import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';

/** Replaces a form whose link names no shape of this drawing. */
export function MissingShapeSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  return (
    <Sheet
      title="No shape selected"
      footer={<Button label="Back to the drawing" onPress={onClose} />}
      onClose={onClose}
    >
      <AppText color="textMuted">Tap a shape in the drawing, or add one.</AppText>
    </Sheet>
  );
}
