import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { resolveColor, SWATCHES } from '../../geometry/scene/colors';
import { getActiveStyle } from '../../store/editor/selectors';
import { setStyle } from '../../store/editor/style-actions';
import {
  COLOR_LABELS,
  createColorChanges,
  getStyleColor,
  type ColorKey,
} from '../../store/editor/style-colors';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { AppText } from '../ui/app-text';
import { useThemeScheme } from '../ui/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { useLayoutWidth } from '../ui/use-layout-width';

const SWATCH_SIZE = 34;
const SINGLE_ROW_WIDTH = (SWATCHES.length + 1) * MIN_TOUCH_SIZE;
const WRAPPED_COLUMN_COUNT = 4;
const WHEEL_SWATCHES = SWATCHES.slice(1);

interface SwatchRowProps {
  readonly colorKey: ColorKey;
  /** When defined, the row has a heading and ends with the custom colour's button. */
  readonly onOpenCustomColor?: (colorKey: ColorKey) => void;
}

export function SwatchRow({ colorKey, onOpenCustomColor }: SwatchRowProps): ReactElement {
  const store = useEditorStore();
  const scheme = useThemeScheme();
  const selectedColor = useEditor((state) => getStyleColor(getActiveStyle(state), colorKey));
  const isCustom = !SWATCHES.some(({ color }) => color === selectedColor);
  const ringColor = resolveColor(selectedColor, scheme);
  const [width, handleLayout] = useLayoutWidth(SINGLE_ROW_WIDTH);
  const isWrapped = width < SINGLE_ROW_WIDTH;
  const wrappedGap = Math.floor(
    (width - WRAPPED_COLUMN_COUNT * MIN_TOUCH_SIZE) / WRAPPED_COLUMN_COUNT,
  );

  function selectColor(color: string): void {
    setStyle(store, createColorChanges(getActiveStyle(store.getState()), colorKey, color));
  }

  return (
    <View role="radiogroup" aria-label={COLOR_LABELS[colorKey]}>
      {onOpenCustomColor && (
        <AppText variant="captionMedium" color="textMuted" style={styles.heading}>
          {COLOR_LABELS[colorKey]}
        </AppText>
      )}
      <View
        onLayout={handleLayout}
        style={[styles.row, isWrapped && [styles.wrappedRow, { columnGap: wrappedGap }]]}
      >
        {SWATCHES.map(({ name, color }) => (
          <SwatchButton
            key={color}
            label={name}
            ringColor={color === selectedColor ? ringColor : null}
            onPress={() => selectColor(color)}
          >
            <View style={[styles.swatch, { backgroundColor: resolveColor(color, scheme) }]} />
          </SwatchButton>
        ))}
        {onOpenCustomColor && (
          <SwatchButton
            label="Custom colour"
            ringColor={isCustom ? ringColor : null}
            onPress={() => onOpenCustomColor(colorKey)}
          >
            <ColorWheel centerColor={isCustom ? ringColor : 'none'} />
          </SwatchButton>
        )}
        {isWrapped && !onOpenCustomColor && <View style={styles.emptyCell} />}
      </View>
    </View>
  );
}

interface SwatchButtonProps {
  readonly label: string;
  /** The colour of the ring around the selected swatch; null for the others. */
  readonly ringColor: string | null;
  readonly onPress: () => void;
  readonly children: ReactNode;
}

function SwatchButton({ label, ringColor, onPress, children }: SwatchButtonProps): ReactElement {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={ringColor !== null}
      onPress={onPress}
      style={[styles.button, { borderColor: ringColor ?? 'transparent' }]}
    >
      {children}
    </Touchable>
  );
}

/** A ring with one dash per hue. */
function ColorWheel({ centerColor }: { readonly centerColor: string }): ReactElement {
  const scheme = useThemeScheme();
  const radius = 13.5;
  const circumference = 2 * Math.PI * radius;
  const dashLength = circumference / WHEEL_SWATCHES.length;
  return (
    <Svg width={SWATCH_SIZE} height={SWATCH_SIZE} viewBox="-17 -17 34 34">
      {WHEEL_SWATCHES.map(({ color }, index) => (
        <Circle
          key={color}
          r={radius}
          fill="none"
          stroke={resolveColor(color, scheme)}
          strokeWidth={7}
          strokeDasharray={[dashLength, circumference - dashLength]}
          strokeDashoffset={index * dashLength}
        />
      ))}
      <Circle r={7.5} fill={centerColor} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.sm - 1,
    marginBottom: SPACING.sm,
  },
  button: {
    alignItems: 'center',
    width: MIN_TOUCH_SIZE,
    borderWidth: 2,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  wrappedRow: { paddingHorizontal: SPACING.xs },
  emptyCell: { width: MIN_TOUCH_SIZE },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SWATCH_SIZE / 2 },
});
