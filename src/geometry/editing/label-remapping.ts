import type { Annotation, Figure, RealPoint } from '../figures/figure';
import { resolveFigure } from '../figures/resolve-figures';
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

function listLabelLocations({ annotations, vertices }: Figure): [location: string, key: string][] {
  return [
    ...annotations.map((annotation): [string, string] => [
      formatLocation(annotation),
      annotation.key,
    ]),
    ...vertices.map(({ position }, index): [string, string] => [
      formatPosition(position),
      getVertexKey(index),
    ]),
  ];
}

function formatLocation(annotation: Annotation): string {
  switch (annotation.kind) {
    case 'angle':
      return `angle ${formatPosition(annotation.vertex)}`;
    case 'arc':
      return `arc ${formatPosition(annotation.arc.start)}`;
    default:
      return `${annotation.kind} ${[annotation.start, annotation.end].map(formatPosition).sort().join()}`;
  }
}

/** Rounds away floating-point noise, so that equal positions give equal text. */
function formatPosition({ x, y }: RealPoint): string {
  return [x, y].map(({ float }) => Number(float.toFixed(8))).join();
}
