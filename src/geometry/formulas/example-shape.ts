import { toStoredValue } from '../input/stored-value';
import { createShape } from '../model/shape';
import type { Shape, ShapeType } from '../model/shape';
import { getShapeParameters } from '../shapes/definitions';
import { getSystem } from './compile-system';
import { createValueGetter } from './find-figures';
import { getDrawnFigure, solveInput } from './solve-input';

/** Returns a typical shape of a type that has `ShapeParameters`. */
export function createExampleShape(type: ShapeType, variant: string | null = null): Shape {
  const parameters = getShapeParameters(type);
  if (!parameters) throw new Error(`A shape of type "${type}" has no givens`);
  const givens = getSystem(parameters, variant).equations.exampleGivens;
  return applyInitialPose(createShape({ id: `example-${type}`, type, variant, givens }));
}

/** Rotates a new shape to the way that a textbook draws it, such as a segment on its chord. */
export function applyInitialPose(shape: Shape): Shape {
  const parameters = getShapeParameters(shape.type);
  if (!parameters?.getInitialRotation) return shape;
  const figure = getDrawnFigure(solveInput(parameters, shape), shape.solutionIndex);
  const rotation = toStoredValue(parameters.getInitialRotation(createValueGetter(figure)));
  return { ...shape, transform: { ...shape.transform, rotation } };
}
