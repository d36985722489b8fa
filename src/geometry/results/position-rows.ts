import { getPointPairRows } from '../coordinates/point-pair-rows';
import type { Figure } from '../figures/figure';
import type { DisplayOptions } from '../model/display-options';
import type { Background } from '../model/drawing';
import { getEnabledCenters, getTriangleCenters } from '../overlays/figure-triangle';
import { createCoordinatesRow, createEquationDisplay, createPointDisplay } from './composite-rows';
import { findConicEquation } from './conic-equation';
import { LazyMeasurement } from './lazy-measurement';
import type { ResultRow } from './result-row';

/** The rows of a point or a line segment that depend on where it is. */
export function getVertexRows(figure: Figure, options: DisplayOptions): ResultRow[] {
  const { vertices, contours } = figure.localGeometry;
  const [first, second] = vertices.length > 2 ? [] : figure.vertices;
  if (first === undefined) return [];
  if (second === undefined) {
    const getDisplay: ResultRow['getDisplay'] = () =>
      createPointDisplay(first.position, options, () => []);
    const row = { key: 'coordinates', label: 'Coordinates', isGiven: true, getDisplay };
    return contours.length === 0 ? [row] : [];
  }
  const isStraight = contours.every(({ edges }) => edges.every(({ kind }) => kind === 'line'));
  if (!isStraight) return [];
  const rows = getPointPairRows(first.position, second.position, options);
  return rows.filter(({ key }) => key !== 'distance');
}

/** The coordinates of the triangle centres that overlays mark, when the axes are visible. */
export function getCenterRows(
  figure: Figure,
  options: DisplayOptions,
  background: Background,
): ResultRow[] {
  const hasAxes = background === 'cartesian' || figure.shape.overlays.includes('grid');
  const hasTypedCoordinates = figure.shape.vertices.length > 0;
  if (figure.isExample || !(hasAxes || hasTypedCoordinates)) return [];
  return getEnabledCenters(figure).map(({ name, label }) => {
    const key = `center${name}`;
    const getCenter = getTriangleCenters(figure)[name];
    const xMeasurement = new LazyMeasurement(key, label, 'length', () => getCenter().x);
    const yMeasurement = new LazyMeasurement(key, label, 'length', () => getCenter().y);
    return createCoordinatesRow(key, `${label} ${name}`, [xMeasurement, yMeasurement], options);
  });
}

export function getEquationRows(
  figure: Figure,
  options: DisplayOptions,
  background: Background,
): ResultRow[] {
  const equation = background === 'cartesian' ? findConicEquation(figure) : null;
  if (equation === null) return [];
  const getDisplay: ResultRow['getDisplay'] = () => createEquationDisplay(equation, options);
  return [{ key: 'equation', label: 'Equation', isGiven: false, getDisplay }];
}
