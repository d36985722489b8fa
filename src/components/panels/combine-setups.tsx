import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Rainbow from 'lucide-react-native/icons/rainbow';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRegion } from '../../geometry/model/shape';
import { findApplicableSetups } from '../../store/editor/applicable-setups';
import { addCircleOf } from '../../store/editor/setup-actions';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { useOpenSheetRoute } from '../editor/use-open-sheet-route';
import { Chip } from '../ui/chip';
import { SPACING } from '../ui/tokens';
import { PartListSheet, SemicircleSheet } from './combine-sheets';
import type { PartFigure } from './use-part-figures';

/** The controls that add the next part. */
export function CombineSetups({ parts }: { readonly parts: readonly PartFigure[] }): ReactElement {
  const store = useEditorStore();
  const openSheetRoute = useOpenSheetRoute();
  const hasOtherShapes = useEditor(
    ({ drawing }) => drawing.shapes.filter((shape) => !isRegion(shape)).length > parts.length,
  );
  const [openSheet, setOpenSheet] = useState<'parts' | 'semicircle' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { incircle, circumcircle, semicircle } = findApplicableSetups(
    parts.map(({ figure }) => figure),
  );

  return (
    <View style={styles.chips}>
      {hasOtherShapes && (
        <Chip label="From a list" icon={List} onPress={() => setOpenSheet('parts')} />
      )}
      {incircle && (
        <Chip
          label="Incircle"
          icon={CircleDot}
          onPress={() => addCircleOf(store, incircle.shape.id, 'incircle')}
        />
      )}
      {circumcircle && (
        <Chip
          label="Circumcircle"
          icon={Circle}
          onPress={() => addCircleOf(store, circumcircle.shape.id, 'circumcircle')}
        />
      )}
      {semicircle && (
        <Chip label="Semicircle" icon={Rainbow} onPress={() => setOpenSheet('semicircle')} />
      )}
      <Chip label="New shape" icon={Plus} onPress={() => openSheetRoute('add-shape')} />
      {openSheet === 'parts' && <PartListSheet parts={parts} onClose={closeSheet} />}
      {openSheet === 'semicircle' && semicircle && (
        <SemicircleSheet figure={semicircle} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
