import { useState, type ReactElement } from 'react';
import type { Preferences } from '../../store/preferences/preferences';
import { usePreferences, useUpdatePreferences } from '../shell/app-context';
import { ActionRow, ListSection } from '../ui/list';
import { Portal } from '../ui/portal';
import { Sheet } from '../ui/sheet';
import { ToggleRow } from '../ui/toggle';
import { BACKGROUND_LABELS } from './option-labels';
import { PaperPicker } from './paper-picker';
import { UnitPicker } from './unit-picker';

export function NewDrawingSection(): ReactElement {
  const { defaultBackground, defaultUnit, snap } = usePreferences((preferences) => preferences);
  const updatePreferences = useUpdatePreferences();
  const [openPicker, setOpenPicker] = useState<'Paper' | 'Unit' | null>(null);

  function chooseOption(changes: Partial<Preferences>): void {
    updatePreferences(changes);
    setOpenPicker(null);
  }

  return (
    <>
      <ListSection title="New drawings">
        <ActionRow
          label="Paper"
          valueText={BACKGROUND_LABELS[defaultBackground]}
          onPress={() => setOpenPicker('Paper')}
        />
        <ActionRow
          label="Unit"
          valueText={defaultUnit === 'none' ? 'None' : defaultUnit}
          onPress={() => setOpenPicker('Unit')}
        />
        <ToggleRow
          label="Snap"
          isOn={snap}
          onChange={(isOn) => updatePreferences({ snap: isOn })}
        />
      </ListSection>
      {openPicker !== null && (
        <Portal>
          <Sheet title={`${openPicker} for new drawings`} onClose={() => setOpenPicker(null)}>
            {openPicker === 'Paper' ? (
              <PaperPicker
                value={defaultBackground}
                onChange={(background) => chooseOption({ defaultBackground: background })}
              />
            ) : (
              <UnitPicker
                value={defaultUnit}
                onChange={(unit) => chooseOption({ defaultUnit: unit })}
              />
            )}
          </Sheet>
        </Portal>
      )}
    </>
  );
}
