import { memo, type ReactElement } from 'react';
import type { NumberFormat } from '../../geometry/model/display-options';
import { usePreferences, useUpdatePreferences } from '../shell/app-context';
import { SegmentedControl, type Option } from '../ui/segmented-control';

const OPTIONS: readonly Option<NumberFormat>[] = [
  { value: 'decimal', label: 'Decimal' },
  { value: 'fraction', label: 'Fraction' },
];

interface NumberFormatControlProps {
  readonly isStretched?: boolean;
  readonly isDense?: boolean;
  readonly maxFontScale?: number;
}

export const NumberFormatControl = memo(function NumberFormatControl(
  layoutProps: NumberFormatControlProps,
): ReactElement {
  const updatePreferences = useUpdatePreferences();
  return (
    <SegmentedControl
      label="Show results as"
      options={OPTIONS}
      value={usePreferences((preferences) => preferences.numberFormat)}
      onChange={(numberFormat) => updatePreferences({ numberFormat })}
      {...layoutProps}
    />
  );
});
