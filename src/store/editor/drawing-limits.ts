import { getPosition } from '../../geometry/editing/shape-transforms';
import { resolveFigure } from '../../geometry/figures/resolve-figures';
import { solveShape } from '../../geometry/formulas/solve-shape';
import type { Drawing } from '../../geometry/model/drawing';
import {
  MAX_DRAWING_VERTEX_COUNT,
  MAX_LENGTH,
  MAX_POLYGON_VERTEX_COUNT,
  MAX_REGION_PART_COUNT,
  MAX_SHAPE_COUNT,
} from '../../geometry/model/limits';
import type { Shape } from '../../geometry/model/shape';
import { countVertices } from '../../geometry/model/vertex-shapes';
import { getShapeParameters } from '../../geometry/shapes/definitions';
import { isDrawingTooLarge } from '../persistence/drawing-size';
import { shapeSchema } from '../persistence/shape-schema';

export const VERTEX_LIMIT_MESSAGE = 'A polygon has at most 1,000 vertices';
export const COORDINATE_LIMIT_MESSAGE = 'Coordinates must be between −10⁶ and 10⁶';

/** Returns the user's message for the first limit that an edit of `previousDrawing` exceeds. */
export function findExceededLimit(drawing: Drawing, previousDrawing: Drawing): string | null {
  const { shapes } = drawing;
  if (shapes.length > MAX_SHAPE_COUNT) return `A drawing holds at most ${MAX_SHAPE_COUNT} shapes`;
  const previousShapes = new Map(previousDrawing.shapes.map((shape) => [shape.id, shape]));
  const changedShapes = shapes.filter((shape) => shape !== previousShapes.get(shape.id));
  if (changedShapes.length === 0) return null;
  for (const shape of changedShapes) {
    const message = findShapeError(shape, previousShapes.get(shape.id));
    if (message !== null) return message;
  }
  if (countVertices(shapes) > MAX_DRAWING_VERTEX_COUNT)
    return 'A drawing holds at most 10,000 vertices';
  return isDrawingTooLarge(drawing) ? 'A drawing holds at most 1.5 MB' : null;
}

/** The message for an invalid shape. One without an error can be resolved to a figure. */
export function findShapeError(shape: Shape, previousShape?: Shape): string | null {
  if (shape.vertices.length > MAX_POLYGON_VERTEX_COUNT) return VERTEX_LIMIT_MESSAGE;
  if (shape.parts.length > MAX_REGION_PART_COUNT) {
    return `A region has at most ${MAX_REGION_PART_COUNT} parts`;
  }
  // A shape that the stored format rejects would make the whole drawing unreadable.
  if (!shapeSchema.safeParse(shape).success) return 'This change can’t be saved';
  const givensError = shape.givens === previousShape?.givens ? null : findGivensError(shape);
  if (givensError !== null) return givensError;
  return getLargestCoordinate(shape) > MAX_LENGTH ? COORDINATE_LIMIT_MESSAGE : null;
}

function findGivensError(shape: Shape): string | null {
  if (getShapeParameters(shape.type) === null) return null;
  const outcome = solveShape(shape);
  if (outcome.status === 'empty') return outcome.statusText;
  return outcome.status === 'invalid' ? outcome.message : null;
}

/** A parametric shape has only its position as coordinates; its lengths have their own limit. */
function getLargestCoordinate(shape: Shape): number {
  if (shape.vertices.length === 0) {
    const { x, y } = getPosition(shape);
    return Math.max(Math.abs(x.float), Math.abs(y.float));
  }
  const { minX, minY, maxX, maxY } = resolveFigure(shape).bounds;
  return Math.max(-minX, -minY, maxX, maxY);
}
