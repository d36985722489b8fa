import type { ReactElement } from 'react';
import { useEditor, useCommittedFigure } from '../canvas/editor-context';
import { LabelBar } from './label-bar';
import { OutlineElementBar } from './outline-element-bar';
import { ShapeBar } from './shape-bar';

/** The actions of the selected vertex, edge or label, or else those of the selected shape. */
export function SelectionBar(): ReactElement | null {
  const figure = useCommittedFigure();
  const element = useEditor((state) => state.selectedElement);
  if (figure === null) return null;
  if (element === null) return <ShapeBar key={figure.shape.id} figure={figure} />;
  if (element.kind === 'label') return <LabelBar figure={figure} labelKey={element.key} />;
  return <OutlineElementBar figure={figure} kind={element.kind} index={element.index} />;
}
