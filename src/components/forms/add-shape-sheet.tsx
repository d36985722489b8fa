import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHAPE_GROUPS } from '../../store/forms/shape-choices';
import type { FormShapeType } from '../../store/forms/shape-choices';
import { SectionTitle } from '../ui/list';
import { Sheet } from '../ui/sheet';
import { SPACING } from '../ui/tokens';
import { ShapeTile } from './shape-tile';
import { useFormLayout } from './use-form-layout';

const LANDSCAPE_COLUMN_COUNT = 5;
const TILE_MARGIN = SPACING.xs - 1;

interface AddShapeSheetProps {
  readonly onChoose: (type: FormShapeType) => void;
  readonly onClose: () => void;
}

export function AddShapeSheet({ onChoose, onClose }: AddShapeSheetProps): ReactElement {
  const { isKeypadBeside, maxColumnCount } = useFormLayout();
  const columnCount = isKeypadBeside ? LANDSCAPE_COLUMN_COUNT : maxColumnCount;
  return (
    <Sheet title="Add shape" onClose={onClose}>
      {SHAPE_GROUPS.map(({ title, types }) => (
        <View key={title}>
          <SectionTitle>{title}</SectionTitle>
          <View style={styles.grid}>
            {types.map((type) => (
              <View
                key={type}
                style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
              >
                <ShapeTile type={type} onPress={() => onChoose(type)} style={styles.tile} />
              </View>
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
  cell: { padding: TILE_MARGIN },
  tile: { flexGrow: 1 },
});
