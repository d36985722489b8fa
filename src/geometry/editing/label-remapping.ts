import type { Annotation, Figure, RealPoint } from '../figures/figure';
import { mapRealPoint, type Matrix } from '../figures/matrix';
import { resolveFigure } from '../figures/resolve-figures';
import { getWorldMatrix } from '../figures/transform';
import { getVertexKey } from '../figures/vertex-names';
import type { LabelOverride, Shape } from '../model/shape';

/**
 * Label keys depend on the shape type and the vertex order. After an edit that changes either, this
 * keeps each override of `previousFigure` on the same side, angle or vertex of `shape`.
 */
export function remapLabelOverrides(previousFigure: Figure, shape: Shape): Shape {
  const previousOverrides = previousFigure.shape.labelOverrides;
  if (Object.keys(previousOverrides).length === 0) return shape;
  const keysByLocation = new Map(listLabelLocations(resolveFigure(shape)));
  const labelOverrides: Record<string, LabelOverride> = {};
  for (const [location, previousKey] of listLabelLocations(previousFigure)) {
    const key = keysByLocation.get(location);
    const override = previousOverrides[previousKey];
    if (key !== undefined && override !== undefined) labelOverrides[key] = override;
  }
  return { ...shape, labelOverrides };
}

function listLabelLocations({
  localGeometry,
  transform,
}: Figure): [location: string, key: string][] {
  const { annotations, vertices } = localGeometry;
  const matrix = getWorldMatrix(transform);
  return [
    ...annotations.map((annotation): [string, string] => [
      formatLocation(matrix, annotation),
      annotation.key,
    ]),
    ...vertices.map(({ position }, index): [string, string] => [
      formatPosition(matrix, position),
      getVertexKey(index),
    ]),
  ];
}

function formatLocation(matrix: Matrix, annotation: Annotation): string {
  switch (annotation.kind) {
    case 'angle':
      return `angle ${formatPosition(matrix, annotation.vertex)}`;
    case 'arc':
      return `arc ${formatPosition(matrix, annotation.arc.start)}`;
    default: {
      const ends = [annotation.start, annotation.end].map((end) => formatPosition(matrix, end));
      return `${annotation.kind} ${ends.sort().join()}`;
    }
  }
}

/** Rounds away floating-point noise, so that equal world positions give equal text. */
function formatPosition(matrix: Matrix, localPoint: RealPoint): string {
  const { x, y } = mapRealPoint(matrix, localPoint);
  return [x, y].map((coordinate) => Number(coordinate.toFixed(8))).join();
}
