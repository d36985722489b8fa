import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FORM_SHAPE_TYPES, type FormShapeType } from '../../store/forms/shape-choices';
import { ShapeTile, Tile } from '../forms/shape-tile';
import { Icon } from '../ui/icon';
import { SPACING } from '../ui/tokens';

/** The most used types come first, because only about four tiles are visible. */
const TYPES = [
  ...new Set<FormShapeType>(['triangle', 'circle', 'regularPolygon', ...FORM_SHAPE_TYPES]),
];

interface StartingShapePickerProps {
  readonly value: FormShapeType | null;
  readonly onChange: (type: FormShapeType | null) => void;
}

export function StartingShapePicker({ value, onChange }: StartingShapePickerProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Start with"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      <Tile
        label="None"
        isSelected={value === null}
        onPress={() => onChange(null)}
        style={styles.tile}
      >
        <Icon icon={Ban} color="textMuted" />
      </Tile>
      {TYPES.map((type) => (
        <ShapeTile
          key={type}
          type={type}
          isSelected={type === value}
          onPress={() => onChange(type)}
          style={styles.tile}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SPACING.screen },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  tile: { minWidth: 72, paddingHorizontal: SPACING.xs },
});
