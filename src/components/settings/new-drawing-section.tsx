import { useState, type ReactElement } from 'react';
import type { Preferences } from '../../store/preferences/preferences';
import { BackgroundPicker } from '../options/background-picker';
import { BACKGROUND_LABELS } from '../options/option-labels';
import { UnitPicker } from '../options/unit-picker';
import { usePreferences, useUpdatePreferences } from '../shell/app-context';
import { ActionRow, ListSection } from '../ui/list';
import { Portal } from '../ui/portal';
import { Sheet } from '../ui/sheet';
import { ToggleRow } from '../ui/toggle';

const PICKER_TITLES = { background: 'Paper for new drawings', unit: 'Unit for new drawings' };

export function NewDrawingSection(): ReactElement {
  const { defaultBackground, defaultUnit, snap } = usePreferences((preferences) => preferences);
  const updatePreferences = useUpdatePreferences();
  const [openPicker, setOpenPicker] = useState<keyof typeof PICKER_TITLES | null>(null);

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
          onPress={() => setOpenPicker('background')}
        />
        <ActionRow
          label="Unit"
          valueText={defaultUnit === 'none' ? 'None' : defaultUnit}
          onPress={() => setOpenPicker('unit')}
        />
        <ToggleRow
          label="Snap"
          isOn={snap}
          onChange={(isOn) => updatePreferences({ snap: isOn })}
        />
      </ListSection>
      {openPicker !== null && (
        <Portal>
          <Sheet title={PICKER_TITLES[openPicker]} onClose={() => setOpenPicker(null)}>
            {openPicker === 'background' ? (
              <BackgroundPicker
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
