import { useMemo } from 'react';
import type { Figure } from '../../geometry/figures/figure';
import { findFigure } from '../../geometry/figures/resolve-figures';
import type { RegionOperation } from '../../geometry/model/shape';
import { getCombineParts } from '../../store/editor/combine-actions';
import { useEditor } from '../canvas/editor-context';

export interface PartFigure {
  readonly figure: Figure;
  readonly operation: RegionOperation;
}

/** The figures of the parts that the Combine panel edits. They do not change during a drag. */
export function usePartFigures(): readonly PartFigure[] {
  const parts = useEditor(getCombineParts);
  const shapes = useEditor((state) => state.drawing.shapes);
  return useMemo(
    () =>
      parts.flatMap(({ shapeId, operation }) => {
        const figure = findFigure(shapes, shapeId);
        return figure ? [{ figure, operation }] : [];
      }),
    [parts, shapes],
  );
}
