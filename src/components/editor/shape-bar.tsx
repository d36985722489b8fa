import Blend from 'lucide-react-native/icons/blend';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Type from 'lucide-react-native/icons/type';
import { useState, type ReactElement } from 'react';
import type { Figure } from '../../geometry/figures/figure';
import { getFigureTitle } from '../../geometry/figures/figure-title';
import { isRegion } from '../../geometry/model/shape';
import { duplicateShape } from '../../store/editor/add-actions';
import { openPanel } from '../../store/editor/selection-actions';
import { deleteShape } from '../../store/editor/shape-actions';
import { useEditorStore } from '../canvas/editor-context';
import { ActionBar, type BarAction } from './action-bar';
import { LabelsSheet } from './labels-sheet';
import { useOpenSheetRoute } from './use-open-sheet-route';

export function ShapeBar({ figure }: { readonly figure: Figure }): ReactElement {
  const store = useEditorStore();
  const openSheetRoute = useOpenSheetRoute();
  const [isLabelsOpen, setIsLabelsOpen] = useState(false);
  const shapeId = figure.shape.id;

  const openCombine = (): void => openPanel(store, 'combine');
  const openParameters = (): void => openSheetRoute('parameters', { shapeId });
  const actions: BarAction[] = [
    {
      label: 'Edit',
      icon: SlidersHorizontal,
      onPress: isRegion(figure.shape) ? openCombine : openParameters,
    },
    { label: 'Duplicate', icon: Copy, onPress: () => duplicateShape(store, shapeId) },
    { label: 'Transform', icon: RotateCw, onPress: () => openSheetRoute('transform') },
    ...(isRegion(figure.shape) ? [] : [{ label: 'Combine', icon: Blend, onPress: openCombine }]),
    { label: 'Labels', icon: Type, onPress: () => setIsLabelsOpen(true) },
    {
      label: 'Delete',
      icon: Trash2,
      isDestructive: true,
      onPress: () => deleteShape(store, shapeId),
    },
  ];
  return (
    <>
      <ActionBar label={getFigureTitle(figure)} actions={actions} />
      {isLabelsOpen && <LabelsSheet figure={figure} onClose={() => setIsLabelsOpen(false)} />}
    </>
  );
}
