import type { Drawing } from '../../geometry/model/drawing';
import {
  MAX_DRAWING_VERTEX_COUNT,
  MAX_POLYGON_VERTEX_COUNT,
  MAX_REGION_PART_COUNT,
  MAX_SHAPE_COUNT,
} from '../../geometry/model/limits';

/** Returns the message for the first limit that `drawing` exceeds. */
export function findExceededLimit(drawing: Drawing, previousDrawing: Drawing): string | null {
  if (drawing.shapes === previousDrawing.shapes) return null;
  if (drawing.shapes.length > MAX_SHAPE_COUNT) return 'A drawing holds at most 500 shapes.';
  let vertexCount = 0;
  for (const shape of drawing.shapes) {
    if (shape.vertices.length > MAX_POLYGON_VERTEX_COUNT)
      return 'A polygon has at most 1,000 vertices.';
    if (shape.parts.length > MAX_REGION_PART_COUNT) return 'A region has at most 20 parts.';
    vertexCount += shape.vertices.length;
  }
  return vertexCount > MAX_DRAWING_VERTEX_COUNT ? 'A drawing holds at most 10,000 vertices.' : null;
}
