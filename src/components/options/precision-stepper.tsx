import type { ReactElement } from 'react';
import { MAX_PRECISION } from '../../geometry/model/limits';
import { usePreferences, useUpdatePreferences } from '../shell/app-context';
import { Stepper } from '../ui/stepper';

export function PrecisionStepper(): ReactElement {
  const precision = usePreferences((preferences) => preferences.precision);
  const updatePreferences = useUpdatePreferences();
  return (
    <Stepper
      noun="decimal places"
      value={precision}
      min={0}
      max={MAX_PRECISION}
      onChange={(value) => updatePreferences({ precision: value })}
    />
  );
}
