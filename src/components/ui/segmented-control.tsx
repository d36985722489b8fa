import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from './app-text';
import { createThemedStyles } from './theme';
import { MAX_FONT_SCALE, RADII, SHADOWS, SPACING } from './tokens';
import { Touchable } from './touchable';

export interface Option<T> {
  readonly value: T;
  readonly label: string;
}

interface SegmentedControlProps<T> {
  /** The group's accessible name. */
  readonly label: string;
  readonly options: readonly Option<T>[];
  readonly value: T;
  readonly onChange: (value: T) => void;
  /** For a control in a column. In a row, Yoga would widen it to the whole row. */
  readonly isStretched?: boolean;
  /** Less padding, for a narrow space. */
  readonly isDense?: boolean;
  readonly maxFontScale?: number;
  readonly style?: StyleProp<ViewStyle>;
}

/** As wide as its labels, or as its parent when `isStretched` is true. */
export function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
  isStretched = false,
  isDense = false,
  maxFontScale = MAX_FONT_SCALE,
  style,
}: SegmentedControlProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isStretched && styles.stretchedSegment,
              isDense && styles.denseSegment,
            ]}
          >
            {isSelected && <View style={styles.indicator} />}
            <AppText
              variant="captionMedium"
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={maxFontScale}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.xs,
  },
  stretchedSegment: { flexGrow: 1 },
  denseSegment: { paddingHorizontal: SPACING.sm + 1 },
  indicator: {
    position: 'absolute',
    inset: SPACING.xs,
    borderRadius: RADII.field - 3,
    backgroundColor: colors.raised,
    boxShadow: SHADOWS.control,
  },
  label: { textAlign: 'center' },
}));
