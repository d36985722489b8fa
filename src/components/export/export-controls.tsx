import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ExportOptions } from '../../store/export/export-options';
import { AppText } from '../ui/app-text';
import { ControlRow, List } from '../ui/list';
import { SegmentedControl } from '../ui/segmented-control';
import { ToggleRow } from '../ui/toggle';

interface ExportControlsProps {
  readonly options: ExportOptions;
  /** Without shapes there is nothing to frame or to caption. */
  readonly hasShapes: boolean;
  readonly onChange: (changes: Partial<ExportOptions>) => void;
}

const FORMAT_OPTIONS = [
  { value: 'png', label: 'PNG' },
  { value: 'svg', label: 'SVG' },
] as const;
const SCALE_OPTIONS = [
  { value: 1, label: '1×' },
  { value: 2, label: '2×' },
  { value: 4, label: '4×' },
] as const;
const BACKGROUND_OPTIONS = [
  { value: 'opaque', label: 'Paper' },
  { value: 'transparent', label: 'Transparent' },
] as const;
const AREA_OPTIONS = [
  { value: 'view', label: 'View' },
  { value: 'all', label: 'All shapes' },
] as const;

export function ExportControls({
  options,
  hasShapes,
  onChange,
}: ExportControlsProps): ReactElement {
  return (
    <View>
      <SegmentedControl
        label="Format"
        isStretched
        options={FORMAT_OPTIONS}
        value={options.format}
        onChange={(format) => onChange({ format })}
      />
      <List>
        <ControlRow label="Scale">
          {options.format === 'png' ? (
            <SegmentedControl
              label="Scale"
              options={SCALE_OPTIONS}
              value={options.scale}
              onChange={(scale) => onChange({ scale })}
            />
          ) : (
            <AppText color="textMuted">Sharp at any size</AppText>
          )}
        </ControlRow>
        <ControlRow label="Background">
          <SegmentedControl
            label="Background"
            options={BACKGROUND_OPTIONS}
            value={options.background}
            onChange={(background) => onChange({ background })}
          />
        </ControlRow>
        {hasShapes && (
          <ControlRow label="Area to export">
            <SegmentedControl
              label="Area to export"
              options={AREA_OPTIONS}
              value={options.area}
              onChange={(area) => onChange({ area })}
            />
          </ControlRow>
        )}
        {hasShapes && (
          <ToggleRow
            label="Results as a caption"
            isOn={options.hasCaption}
            onChange={(hasCaption) => onChange({ hasCaption })}
          />
        )}
      </List>
    </View>
  );
}
