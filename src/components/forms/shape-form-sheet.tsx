import { useState, type ReactElement } from 'react';
import { createShape, type Shape } from '../../geometry/model/shape';
import { isVertexShapeType } from '../../geometry/model/vertex-shapes';
import { getShapeParameters } from '../../geometry/shapes/definitions';
import { FORM_SHAPE_TYPES } from '../../store/forms/shape-choices';
import { useEditorStore } from '../canvas/editor-context';
import { MissingShapeSheet } from './missing-shape-sheet';
import { ParameterSheet } from './parameter-sheet';
import { VertexSheet } from './vertex-sheet';

interface ShapeFormSheetProps {
  /** The type of a new shape. It comes from the route, so it can be any text. */
  readonly type: string | undefined;
  /** The id of the shape to edit. It takes precedence over `type`. */
  readonly shapeId: string | undefined;
  readonly onClose: () => void;
}

/** Opens the form that matches the type of a new or existing shape. */
export function ShapeFormSheet({ type, shapeId, onClose }: ShapeFormSheetProps): ReactElement {
  const store = useEditorStore();
  const isNew = shapeId === undefined;
  // Read once, so that the form does not reload from its own edit while it closes.
  const [shape] = useState(() =>
    isNew
      ? createBlankShape(type)
      : store.getState().drawing.shapes.find(({ id }) => id === shapeId),
  );
  if (shape && isVertexShapeType(shape.type)) {
    return <VertexSheet type={shape.type} editedShape={isNew ? null : shape} onClose={onClose} />;
  }
  const parameters = shape && getShapeParameters(shape.type);
  if (!parameters) return <MissingShapeSheet onClose={onClose} />;
  return (
    <ParameterSheet baseShape={shape} isNew={isNew} parameters={parameters} onClose={onClose} />
  );
}

function createBlankShape(typeName: string | undefined): Shape | undefined {
  const type = FORM_SHAPE_TYPES.find((candidate) => candidate === typeName);
  return type && createShape({ id: 'new', type });
}
