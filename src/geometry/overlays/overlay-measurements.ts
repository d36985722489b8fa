import { Real } from '../exact/real';
import { getCyclicItem } from '../figures/cyclic-list';
import type { Figure } from '../figures/figure';
import { createLazy } from '../figures/memoize';
import { getRealSquaredDistance } from '../figures/real-vector';
import { getDefaultVertexName } from '../figures/vertex-names';
import { createResultVariable, deriveVariable } from '../formulas/variable';
import type { Derivation, Variable } from '../formulas/variable';
import type { OverlayKey } from '../model/shape';
import { createSymbol, createText } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { measurePolygon } from '../polygons/polygon-measurements';
import { LazyMeasurement } from '../results/lazy-measurement';
import type { Measurement, UnavailableResult } from '../results/measurement';
import { createLookup } from '../results/measurement-lookup';
import { UNDETERMINED_RESULT } from '../results/unavailable-result';
import { attachWorldSteps } from '../results/world-steps';
import { getTriangleSideSymbol } from '../shapes/triangle';
import { getActiveOverlayKeys } from './availability';
import {
  getCornerVertex,
  getCornerVertices,
  getFigureCorners,
  getOverlayCornerIndexes,
  isTriangle,
} from './figure-triangle';
import {
  CIRCUMRADIUS_KEYS,
  INRADIUS_KEYS,
  findCircumcircle,
  getSpreadIndexes,
} from './polygon-circles';
import { getCevianKey } from './triangle-lines';
import type { CevianName } from './triangle-lines';

/** A formula input: the measurement that supplies it, and its symbol in the steps. */
type MeasuredInput = readonly [measurement: Measurement | undefined, symbol: MathNode];

/** In each formula, a is the side opposite the vertex. */
const CEVIANS = {
  median: {
    label: 'Median',
    letter: 'm',
    title: 'Use Apollonius’s theorem',
    formula: '√(2b² + 2c² − a²)/2',
  },
  bisector: {
    label: 'Bisector',
    letter: 't',
    title: 'Use the angle bisector length formula',
    formula: '√(b · c · ((b + c)² − a²))/(b + c)',
  },
};

/** The measurements that the active overlays add to the figure's own `measurements`. */
export function measureOverlays(
  figure: Figure,
  measurements: readonly Measurement[],
): Measurement[] {
  // A regular 3-gon, or a triangle with a straight or merged vertex, has no triangle results.
  const getOutlineMeasurements = createLazy(() =>
    isTriangle(figure) && !figure.isExample && !findByKeys(measurements, ['altitudeA'])
      ? measureCornerTriangle(figure)
      : measurements,
  );
  return getActiveOverlayKeys(figure)
    .flatMap((key) => measureOverlay(figure, key, getOutlineMeasurements()))
    .filter(({ key }) => !findByKeys(measurements, [key]));
}

function measureOverlay(
  figure: Figure,
  key: OverlayKey,
  measurements: readonly Measurement[],
): Measurement[] {
  const cornerIndexes = getOverlayCornerIndexes(figure, key);
  switch (key) {
    case 'altitudes':
      return cornerIndexes.flatMap(
        (index) => findByKeys(measurements, [getCevianKey('altitude', index)]) ?? [],
      );
    case 'medians':
      return cornerIndexes.map((index) => measureCevian(figure, 'median', index, measurements));
    case 'angleBisectors':
      return cornerIndexes.map((index) => measureCevian(figure, 'bisector', index, measurements));
    case 'incircle':
      return [findByKeys(measurements, INRADIUS_KEYS) ?? measureInradius(measurements)];
    case 'circumcircle':
      return [
        findByKeys(measurements, CIRCUMRADIUS_KEYS) ?? measureCircumradius(figure, measurements),
      ];
    default:
      return [];
  }
}

function measureCevian(
  figure: Figure,
  name: Exclude<CevianName, 'altitude'>,
  cornerIndex: number,
  measurements: readonly Measurement[],
): Measurement {
  const { label, letter, title, formula } = CEVIANS[name];
  const names = getCornerVertices(figure).map((vertex) => vertex.name);
  const vertexName = getCyclicItem(names, cornerIndex);
  const getSide = (offset: number): MeasuredInput => {
    const index = (cornerIndex + offset) % 3;
    const side = findByKeys(measurements, [`side${getDefaultVertexName(index)}`]);
    return [side, getTriangleSideSymbol(index, names)];
  };
  const key = getCevianKey(name, cornerIndex);
  return new LazyMeasurement(key, `${label} from ${vertexName}`, 'length', () =>
    deriveFromMeasurements(
      { title, symbol: createSymbol(letter, vertexName), formula },
      { a: getSide(0), b: getSide(1), c: getSide(2) },
    ),
  );
}

function measureInradius(measurements: readonly Measurement[]): Measurement {
  return new LazyMeasurement('inradius', 'Inradius', 'length', () =>
    deriveFromMeasurements(
      {
        title: 'Every side touches the circle, so divide twice the area by the perimeter',
        symbol: createSymbol('r'),
        formula: '(2 · Area)/P',
      },
      {
        Area: [findByKeys(measurements, ['area']), createText('Area')],
        P: [findByKeys(measurements, ['perimeter']), createSymbol('P')],
      },
    ),
  );
}

function measureCircumradius(figure: Figure, measurements: readonly Measurement[]): Measurement {
  const diagonal = findByKeys(measurements, ['diagonal']);
  return new LazyMeasurement('circumradius', 'Circumradius', 'length', () => {
    if (diagonal === undefined) return measureThreePointRadius(figure);
    return deriveFromMeasurements(
      { title: 'A diagonal is a diameter', symbol: createSymbol('R'), formula: 'd/2' },
      { d: [diagonal, createSymbol('d')] },
    );
  });
}

/** The radius is approximate where the other corners are only within tolerance of the circle. */
function measureThreePointRadius(figure: Figure): Measurement['result'] {
  const vertices = getCornerVertices(figure);
  const triangle = measureCornerTriangle(figure);
  const result = findByKeys(triangle, CIRCUMRADIUS_KEYS)?.result;
  const circle = findCircumcircle(figure);
  if (figure.isExample || result?.status !== 'known' || !circle) return UNDETERMINED_RESULT;
  const isExactlyCyclic = vertices.every(({ position }) =>
    getRealSquaredDistance(circle.center, position).equals(circle.radius.square()),
  );
  if (isExactlyCyclic) return result;
  const value = Real.fromFloat(result.value.toNumber());
  return { ...result, value, getDisplayedValue: () => value, isApproximation: true };
}

/** Measures the triangle of three corners of `figure`; of a triangle, those are all its corners. */
function measureCornerTriangle(figure: Figure): readonly Measurement[] {
  const indexes = getSpreadIndexes(figure);
  const worldVertices = indexes.map((index) => getCornerVertex(figure, index));
  const localVertices = indexes.map((cornerIndex, index) => ({
    name: getCyclicItem(worldVertices, index).name,
    position: getCyclicItem(getFigureCorners(figure), cornerIndex).position,
  }));
  return attachWorldSteps(
    figure,
    measurePolygon(localVertices),
    createLookup(() => measurePolygon(worldVertices)),
  );
}

function deriveFromMeasurements(
  derivation: Pick<Derivation, 'title' | 'symbol' | 'formula'>,
  measuredInputs: Readonly<Record<string, MeasuredInput>>,
): Variable | UnavailableResult {
  const inputs: Record<string, Variable> = {};
  for (const [name, [measurement, symbol]] of Object.entries(measuredInputs)) {
    if (measurement?.result.status !== 'known') return UNDETERMINED_RESULT;
    const { dimension, result, label } = measurement;
    inputs[name] = createResultVariable(symbol, dimension, result, label);
  }
  return deriveVariable({ ...derivation, dimension: 'length', inputs });
}

function findByKeys(
  measurements: readonly Measurement[],
  keys: readonly string[],
): Measurement | undefined {
  return measurements.find(({ key }) => keys.includes(key));
}
