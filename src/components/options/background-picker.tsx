import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BACKGROUNDS, type Background } from '../../geometry/model/drawing';
import { BackgroundSwatch } from '../scene/background-swatch';
import { AppText } from '../ui/app-text';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { BACKGROUND_LABELS } from './option-labels';

/** Larger than any tile, which crops it around its centre. */
const SWATCH_SIZE = 180;
const TILE_HEIGHT = 64;
/** Above this font scale, five labels no longer fit in one row. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.1;

interface BackgroundPickerProps {
  readonly value: Background;
  readonly onChange: (background: Background) => void;
}

export function BackgroundPicker({ value, onChange }: BackgroundPickerProps): ReactElement {
  const styles = useStyles();
  const isSingleRow = useWindowDimensions().fontScale <= MAX_SINGLE_ROW_FONT_SCALE;
  return (
    <View role="radiogroup" aria-label="Paper" style={styles.group}>
      {BACKGROUNDS.map((background) => {
        const isSelected = background === value;
        return (
          <Touchable
            key={background}
            role="radio"
            label={BACKGROUND_LABELS[background]}
            aria-checked={isSelected}
            onPress={() => onChange(background)}
            style={[styles.option, { width: isSingleRow ? '20%' : '50%' }]}
          >
            <View style={[styles.tile, isSelected && styles.selectedTile]}>
              <BackgroundSwatch background={background} size={SWATCH_SIZE} />
            </View>
            <AppText variant="small" color={isSelected ? 'accent' : 'text'} style={styles.label}>
              {BACKGROUND_LABELS[background]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.xs,
  },
  option: { gap: SPACING.sm },
  tile: {
    height: TILE_HEIGHT,
    marginHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvasBackground,
  },
  selectedTile: { borderWidth: 2, borderColor: colors.accent },
  label: { textAlign: 'center' },
}));
