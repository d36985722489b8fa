import type { ReactElement } from 'react';
import { hasFailedSave } from '../../store/library/library';
import { saveDrawings } from '../../store/library/saving';
import { Banner } from '../ui/banner';
import { useLibrary, useLibraryState } from './app-context';

/** Shows while any drawing's last write has failed. */
export function SaveErrorBanner(): ReactElement | null {
  const library = useLibrary();
  const hasSaveError = useLibraryState(hasFailedSave);
  if (!hasSaveError) return null;
  return (
    <Banner
      tone="danger"
      message="Couldn’t save"
      action={{ label: 'Retry', onPress: () => void saveDrawings(library) }}
    />
  );
}
