import Check from 'lucide-react-native/icons/check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Rainbow from 'lucide-react-native/icons/rainbow';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import type { Figure } from '../../geometry/figures/figure';
import { getRealDistance, toStoredPoint } from '../../geometry/figures/real-vector';
import { toStoredValue } from '../../geometry/input/stored-value';
import { getSideTitle } from '../../store/editor/figure-labels';
import { selectElement } from '../../store/editor/selection-actions';
import { addSemicircle } from '../../store/editor/setup-actions';
import {
  deleteVertex,
  insertVertex,
  listElementActions,
  setEdgeLength,
  setVertexPosition,
  type ElementAction,
} from '../../store/editor/vertex-actions';
import { useEditorStore } from '../canvas/editor-context';
import { LengthSheet, PointSheet } from '../forms/value-sheet';
import { ActionBar, type BarAction } from './action-bar';

interface OutlineElementBarProps {
  readonly figure: Figure;
  readonly kind: 'vertex' | 'edge';
  readonly index: number;
}

/** The actions of the selected vertex or edge. */
export function OutlineElementBar({
  figure,
  kind,
  index,
}: OutlineElementBarProps): ReactElement | null {
  const store = useEditorStore();
  const availableActions = listElementActions(figure, { kind, index });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const start = figure.vertices[index];
  const end = figure.vertices[(index + 1) % figure.vertices.length];
  if (start === undefined || end === undefined) return null;

  const title = kind === 'vertex' ? `Vertex ${start.name}` : getSideTitle(figure, index);
  const openSheet = (): void => setIsSheetOpen(true);
  const closeSheet = (): void => setIsSheetOpen(false);
  const actionsByName: Partial<Record<ElementAction, BarAction>> = {
    setVertexPosition: { label: 'Type coordinates', icon: Crosshair, onPress: openSheet },
    deleteVertex: {
      label: 'Delete vertex',
      icon: Trash2,
      isDestructive: true,
      onPress: () => deleteVertex(store, index),
    },
    setEdgeLength: { label: 'Type length', icon: Ruler, onPress: openSheet },
    insertVertex: {
      label: 'Insert vertex',
      icon: CirclePlus,
      onPress: () => insertVertex(store, index),
    },
    addSemicircle: {
      label: 'Semicircle',
      icon: Rainbow,
      onPress: () => addSemicircle(store, figure.shape.id, index, 'outside'),
    },
  };
  const actions: BarAction[] = [
    ...availableActions.flatMap((name) => actionsByName[name] ?? []),
    { label: 'Done', icon: Check, onPress: () => selectElement(store, null) },
  ];

  return (
    <>
      <ActionBar label={title} actions={actions} />
      {isSheetOpen && kind === 'vertex' && (
        <PointSheet
          title={title}
          initialPoint={toStoredPoint(start.position)}
          onSubmit={(point) => setVertexPosition(store, index, point)}
          onClose={closeSheet}
        />
      )}
      {isSheetOpen && kind === 'edge' && (
        <LengthSheet
          title={title}
          label="Length"
          initialValue={toStoredValue(getRealDistance(start.position, end.position))}
          onSubmit={(length) => setEdgeLength(store, index, length)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
