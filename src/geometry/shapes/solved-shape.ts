import type { Annotation, ShapeGeometry } from '../figures/figure';
import { createLazy } from '../figures/memoize';
import { getDefaultVertexName } from '../figures/vertex-names';
import { createValueGetter, getVariable } from '../formulas/find-figures';
import { createMeasurements } from '../formulas/measurements';
import type { Problem } from '../formulas/propagation';
import type { GetValue, ShapeParameters } from '../formulas/shape-parameters';
import { getDrawnFigure, solveInput } from '../formulas/solve-input';
import type { SolvedInput } from '../formulas/solve-input';
import type { Variables } from '../formulas/variable';
import { toStoredValue } from '../input/stored-value';
import type { Shape, StoredValue } from '../model/shape';
import { createText } from '../notation/math-builders';
import type { Outline, AnnotationLocation } from './outline';
import type { HandleDrag, ShapeDefinition } from './shape-definition';

interface SolvedShapeOptions {
  readonly title: string;
  readonly findSpecialCaseTitle?: ShapeDefinition['findSpecialCaseTitle'];
  readonly parameters: ShapeParameters;
  readonly isRegular?: boolean;
  /** The quantities that the figure always labels. */
  readonly labeledKeys: readonly string[];
  readonly buildOutline: (getValue: GetValue) => Outline;
  /** Returns the dragged value of the defining quantity `key`, or null when none is in range. */
  readonly getDraggedValue?: (key: string, drag: HandleDrag, getValue: GetValue) => string | null;
}

/** Defines a shape type whose figure is solved from its givens. */
export function defineSolvedShape(options: SolvedShapeOptions): ShapeDefinition {
  const { title, findSpecialCaseTitle, parameters, isRegular, getDraggedValue } = options;
  return {
    title,
    findSpecialCaseTitle,
    parameters,
    isRegular,
    buildGeometry: (shape) => buildGeometry(options, shape),
    moveHandle:
      getDraggedValue &&
      ((shape, key, drag) => {
        const solvedInput = solveInput(parameters, shape);
        const figure = getDrawnFigure(solvedInput, shape.solutionIndex);
        const value = getDraggedValue(key, drag, createValueGetter(figure));
        return value === null ? shape : replaceDefiningValue(shape, solvedInput, key, value);
      }),
  };
}

function buildGeometry(options: SolvedShapeOptions, shape: Shape): ShapeGeometry {
  const solvedInput = solveInput(options.parameters, shape);
  const outline = options.buildOutline(
    createValueGetter(getDrawnFigure(solvedInput, shape.solutionIndex)),
  );
  const getCenter = createLazy(outline.getCenter);
  const getHandles = createLazy(outline.getHandles);
  const getAnnotations = createLazy(() =>
    outline
      .getAnnotationLocations()
      .map((location) => createAnnotation(options, solvedInput.problem.getSymbolNode, location)),
  );
  return {
    contours: outline.contours,
    vertices: outline.vertexPositions.map((position, index) => ({
      name: getDefaultVertexName(index),
      position,
    })),
    get center() {
      return getCenter();
    },
    get annotations() {
      return getAnnotations();
    },
    get handles() {
      return getHandles();
    },
    isExample: solvedInput.resolution.kind !== 'solved',
    selfIntersection: null,
    getMeasurements: createLazy(() =>
      createMeasurements(
        options.parameters,
        getDeterminedVariables(solvedInput, shape.solutionIndex),
        Object.keys(shape.givens),
        shape.vertexNames,
      ),
    ),
  };
}

function getDeterminedVariables(solvedInput: SolvedInput, solutionIndex: number): Variables {
  const { resolution } = solvedInput;
  if (resolution.kind === 'solved') return getDrawnFigure(solvedInput, solutionIndex);
  return resolution.kind === 'underdetermined' ? resolution.known : {};
}

export function createAnnotation(
  { parameters, labeledKeys }: Pick<SolvedShapeOptions, 'parameters' | 'labeledKeys'>,
  getSymbolNode: Problem['getSymbolNode'],
  location: AnnotationLocation,
): Annotation {
  const quantity = parameters.quantities.find(({ key }) => key === location.key);
  return {
    ...location,
    symbol: quantity ? getSymbolNode(quantity.symbol) : createText(''),
    isPrimary: labeledKeys.includes(location.key),
  };
}

/** Restates `shape` by its defining quantities, of which an assumed one stays assumed. */
function replaceDefiningValue(
  shape: Shape,
  solvedInput: SolvedInput,
  key: string,
  value: string,
): Shape {
  const figure = getDrawnFigure(solvedInput, shape.solutionIndex);
  const determined = getDeterminedVariables(solvedInput, shape.solutionIndex);
  const givens: Record<string, StoredValue> = {};
  const assumedValues: Record<string, StoredValue> = {};
  for (const quantity of solvedInput.problem.system.definingQuantities) {
    const values = quantity.key === key || determined[quantity.symbol] ? givens : assumedValues;
    values[quantity.key] =
      quantity.key === key
        ? value
        : (shape.givens[quantity.key] ?? toStoredValue(getVariable(figure, quantity.symbol).value));
  }
  const convertedInputs = Object.fromEntries(
    Object.entries(shape.convertedInputs).filter(([name]) => name !== key && name in givens),
  );
  return { ...shape, givens, assumedValues, convertedInputs, solutionIndex: 0 };
}
