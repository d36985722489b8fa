import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pointer from 'lucide-react-native/icons/pointer';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAnchor } from '../../geometry/editing/typed-transform';
import { getFigureTitle } from '../../geometry/figures/figure-title';
import {
  areRealPointsEqual,
  parseStoredPoint,
  toStoredPoint,
} from '../../geometry/figures/real-vector';
import {
  moveRegionPart,
  setPartOperation,
  toggleRegionPart,
} from '../../store/editor/combine-actions';
import { closePanel } from '../../store/editor/selection-actions';
import { centerShapeOn, moveShapeAnchor } from '../../store/editor/setup-actions';
import { revealShape } from '../../store/editor/view-actions';
import { useEditorStore } from '../canvas/editor-context';
import { FigureIcon } from '../editor/shape-row';
import { PointSheet } from '../forms/value-sheet';
import { ActionMenu } from '../ui/action-menu';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import type { ActionRowProps } from '../ui/list';
import { SegmentedControl } from '../ui/segmented-control';
import { TextButton } from '../ui/text-button';
import { SPACING } from '../ui/tokens';
import type { PartFigure } from './use-part-figures';

const OPERATION_OPTIONS = [
  { value: 'add', label: 'Add' },
  { value: 'subtract', label: 'Subtract' },
  { value: 'intersect', label: 'Intersect' },
] as const;

interface PartProps {
  readonly part: PartFigure;
  readonly index: number;
  readonly parts: readonly PartFigure[];
}

export function CombinePartRow(props: PartProps): ReactElement {
  const { part, index, parts } = props;
  const store = useEditorStore();
  const [openSheet, setOpenSheet] = useState<'menu' | 'position' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const title = getFigureTitle(part.figure);
  const firstFigure = (parts[0] ?? part).figure;
  const isCentered = areRealPointsEqual(getAnchor(part.figure), getAnchor(firstFigure));
  return (
    <View style={styles.part}>
      <View style={styles.row}>
        <FigureIcon figure={part.figure} />
        <AppText variant="bodyMedium" numberOfLines={2} style={styles.title}>
          {index === 0 && <AppText color="textMuted">Start with </AppText>}
          {title}
        </AppText>
        {!isCentered && (
          <TextButton
            style={styles.option}
            label={`Centre ${title} on ${getFigureTitle(firstFigure)}`}
            text="Centre"
            icon={LocateFixed}
            onPress={() => centerShapeOn(store, part.figure.shape.id, firstFigure.shape.id)}
          />
        )}
        <IconButton
          icon={Ellipsis}
          color="textMuted"
          label={`Options for ${title}`}
          onPress={() => setOpenSheet('menu')}
          style={styles.menuButton}
        />
      </View>
      {index > 0 && (
        <SegmentedControl
          label={`Operation for ${title}`}
          isStretched
          isDense
          options={OPERATION_OPTIONS}
          value={part.operation}
          onChange={(operation) => setPartOperation(store, index, operation)}
          style={styles.operation}
        />
      )}
      {openSheet === 'menu' && (
        <PartMenu {...props} onTypePosition={() => setOpenSheet('position')} onClose={closeSheet} />
      )}
      {openSheet === 'position' && (
        <PointSheet
          title={`Centre of ${title}`}
          initialPoint={toStoredPoint(getAnchor(part.figure))}
          onSubmit={(point) =>
            moveShapeAnchor(store, part.figure.shape.id, parseStoredPoint(point))
          }
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

interface PartMenuProps extends PartProps {
  readonly onTypePosition: () => void;
  readonly onClose: () => void;
}

function PartMenu({ part, index, parts, onTypePosition, onClose }: PartMenuProps): ReactElement {
  const store = useEditorStore();
  const shapeId = part.figure.shape.id;
  const actions: ActionRowProps[] = [
    {
      label: 'Type its position',
      description: 'The coordinates of its centre',
      icon: Crosshair,
      onPress: onTypePosition,
    },
    {
      label: 'Move up the list',
      icon: ArrowUp,
      isDisabled: index === 0,
      onPress: () => moveRegionPart(store, index, index - 1),
    },
    {
      label: 'Move down the list',
      icon: ArrowDown,
      isDisabled: index === parts.length - 1,
      onPress: () => moveRegionPart(store, index, index + 1),
    },
    {
      label: 'Select this shape',
      description: 'Edit or move it, and the region follows',
      icon: Pointer,
      onPress: () => {
        closePanel(store);
        revealShape(store, shapeId);
      },
    },
    {
      label: 'Remove from the region',
      description: 'The shape stays on the canvas',
      icon: X,
      isDestructive: true,
      onPress: () => toggleRegionPart(store, shapeId),
    },
  ];
  return <ActionMenu title={getFigureTitle(part.figure)} actions={actions} onClose={onClose} />;
}

const styles = StyleSheet.create({
  part: { paddingVertical: 2 },
  option: { justifyContent: 'flex-end', maxWidth: '45%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  menuButton: { marginRight: -SPACING.md },
  operation: { marginBottom: SPACING.sm },
});
