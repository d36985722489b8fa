import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RealPoint } from '../../geometry/figures/figure';
import { createRow, createSymbol } from '../../geometry/notation/math-builders';
import { formatMathAsSpeech } from '../../geometry/notation/speech';
import { formatPoint } from '../../geometry/results/value-format';
import { useDisplayOptions } from '../canvas/editor-context';
import { WrappingMathView } from '../math/wrapping-math-view';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

const MIN_SLOT_WIDTH = 132;
const VALUE_FONT_SIZE = 19;

interface PickSlotProps {
  readonly label: string;
  readonly point: { readonly name: string; readonly position: RealPoint } | null;
  /** Whether the next pick fills this slot. */
  readonly isActive: boolean;
  readonly onPress: () => void;
}

/** One of the two points of the Coordinates panel. */
export function PickSlot({ label, point, isActive, onPress }: PickSlotProps): ReactElement {
  const styles = useStyles();
  const options = useDisplayOptions();
  const node = point && createRow(createSymbol(point.name), formatPoint(point.position, options));
  return (
    <Touchable
      label={`${label}, ${node ? formatMathAsSpeech(node) : 'no point yet'}`}
      accessibilityHint={isActive ? 'Lists the points' : 'Makes this the point to pick'}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.slot, isActive && styles.activeSlot]}
    >
      <View style={styles.heading}>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        {isActive && <Icon icon={ChevronDown} color="accent" size={16} />}
      </View>
      {node ? (
        <WrappingMathView node={node} fontSize={VALUE_FONT_SIZE} />
      ) : (
        <AppText color="textMuted">Pick a point</AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: {
    flexGrow: 1,
    flexBasis: MIN_SLOT_WIDTH,
    justifyContent: 'flex-start',
    minHeight: 58,
    paddingHorizontal: SPACING.md - 2,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  activeSlot: { borderColor: colors.accent },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
