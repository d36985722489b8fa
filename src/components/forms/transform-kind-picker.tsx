import type { LucideIcon } from 'lucide-react-native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Move from 'lucide-react-native/icons/move';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scaling from 'lucide-react-native/icons/scaling';
import Mirror from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TypedTransform } from '../../geometry/editing/typed-transform';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import type { Option } from '../ui/segmented-control';
import { createThemedStyles } from '../ui/theme';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

type TransformKind = TypedTransform['kind'];

const OPTIONS: readonly (Option<TransformKind> & { readonly icon: LucideIcon })[] = [
  { value: 'translate', label: 'Translate', icon: Move },
  { value: 'rotate', label: 'Rotate', icon: RotateCcw },
  { value: 'reflect', label: 'Reflect', icon: Mirror },
  { value: 'scale', label: 'Scale', icon: Scaling },
  { value: 'position', label: 'Position', icon: LocateFixed },
];

interface TransformKindPickerProps {
  readonly value: TransformKind;
  readonly onChange: (kind: TransformKind) => void;
}

export function TransformKindPicker({ value, onChange }: TransformKindPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Transformation" style={styles.row}>
      {OPTIONS.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon icon={option.icon} color={color} size={20} />
            <AppText variant="small" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} color={color}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
}));
