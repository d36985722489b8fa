import type { Figure } from '../../geometry/figures/figure';
import { getVertexKey, parseVertexKey } from '../../geometry/figures/vertex-names';
import { findMeasurement, getFigureMeasurements } from '../../geometry/results/figure-measurements';

/** A label that a figure can show. */
export interface FigureLabel {
  /** The key in `shape.labelOverrides`. */
  readonly key: string;
  readonly title: string;
  /** The vertex that the label names, or null for a measurement's label. */
  readonly vertexIndex: number | null;
}

export function describeLabel(figure: Figure, key: string): FigureLabel {
  const vertexIndex = parseVertexKey(key);
  if (vertexIndex === null) {
    return { key, title: findMeasurement(figure, key)?.label ?? 'Label', vertexIndex: null };
  }

  return { key, title: `Vertex ${figure.vertices[vertexIndex]?.name ?? ''}`, vertexIndex };
}

/** The keys of the figure's labels, hidden ones included: measurements first, then vertices. */
export function getLabelKeys(figure: Figure): readonly string[] {
  const { givens, labelOverrides } = figure.shape;
  const annotationKeys = new Set(
    figure.localGeometry.annotations
      .filter(({ key, isPrimary }) => isPrimary || key in givens || key in labelOverrides)
      .map(({ key }) => key),
  );
  const measurementKeys = getFigureMeasurements(figure)
    .map(({ key }) => key)
    .filter((key) => annotationKeys.has(key));
  const vertexKeys = figure.vertices.map((_, index) => getVertexKey(index));
  return [...measurementKeys, ...vertexKeys];
}

/** The name of the edge that starts at vertex `index`, such as "Side AB". */
export function getSideTitle({ vertices }: Figure, index: number): string {
  return `Side ${vertices[index]?.name ?? ''}${vertices[(index + 1) % vertices.length]?.name ?? ''}`;
}
