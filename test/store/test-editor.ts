import type { Figure } from '../../src/geometry/figures/figure';
import { toStoredPoint } from '../../src/geometry/figures/real-vector';
import type { Drawing } from '../../src/geometry/model/drawing';
import { createShape, type Shape, type ShapeType } from '../../src/geometry/model/shape';
import { getRectangleCenter } from '../../src/geometry/scene/rectangle';
import type { LabelBox } from '../../src/geometry/scene/scene-node';
import { toScreenPoint, type ScreenPoint } from '../../src/geometry/scene/viewport';
import { buildLiveScenes } from '../../src/store/editor/canvas-scenes';
import { beginDrag, endDrag, updateDrag } from '../../src/store/editor/drag-actions';
import type { EditorState } from '../../src/store/editor/editor-state';
import { createEditorStore, type EditorStore } from '../../src/store/editor/editor-store';
import { selectShape } from '../../src/store/editor/selection-actions';
import { getDisplayedViewport, getSelectedFigure } from '../../src/store/editor/selectors';
import { tapCanvas } from '../../src/store/editor/tap-actions';
import { createTransform, getResultTexts, parseStoredPoints } from '../geometry/figure-fixtures';
import { createTestContext } from '../geometry/scene-fixtures';
import { createTestDrawing } from './stored-drawings';

export type Coordinates = readonly [x: number, y: number];

/** `coordinates` lists exact points as "0,0 4,0 0,3". */
export function createFreePolygon(id: string, coordinates: string): Shape {
  return createShape({
    id,
    type: 'polygon',
    mode: 'free',
    vertices: parseStoredPoints(coordinates),
  });
}

/** A parametric shape whose id is its type, with its origin at (`x`, `y`). */
export function createParametricShape(
  type: ShapeType,
  givens: Shape['givens'],
  x = '0',
  y = '0',
): Shape {
  return createShape({ id: type, type, givens, transform: createTransform(x, y) });
}

/** An editor store on a Cartesian background, with touches in world coordinates. */
export class TestEditor {
  readonly store: EditorStore;
  readonly triggerHaptic = jest.fn();
  isSnapEnabled = true;
  private idCount = 0;

  /** The first of `shapes` starts selected. */
  constructor(shapes: readonly Shape[] = [], fields: Partial<Drawing> = {}) {
    const drawing = createTestDrawing({ background: 'cartesian', shapes, ...fields });
    this.store = createEditorStore(drawing, {
      createId: () => `shape-${++this.idCount}`,
      isSnapEnabled: () => this.isSnapEnabled,
      triggerHaptic: this.triggerHaptic,
    });
    selectShape(this.store, shapes[0]?.id ?? null);
  }

  get state(): EditorState {
    return this.store.getState();
  }

  get shapes(): readonly Shape[] {
    return this.state.drawing.shapes;
  }

  get figure(): Figure {
    const figure = getSelectedFigure(this.state);
    if (figure === null) throw new Error('selectedShapeId is null.');
    return figure;
  }

  /** The selected figure's results in fraction form, by key. */
  get results(): Record<string, string> {
    return getResultTexts(this.figure);
  }

  /** The selected figure's world vertices as "0,0 4,0 0,3". */
  get vertexText(): string {
    return this.figure.vertices
      .map(({ position }) => Object.values(toStoredPoint(position)).join())
      .join(' ');
  }

  /** The selected figure's width on the screen, in points. */
  get figureScreenWidth(): number {
    const { minX, maxX } = this.figure.bounds;
    return (maxX - minX) * getDisplayedViewport(this.state).pointsPerUnit;
  }

  get labelBoxes(): readonly LabelBox[] {
    const context = createTestContext(getDisplayedViewport(this.state));
    return buildLiveScenes(this.state, context).flatMap((scene) => scene.labelBoxes);
  }

  getLabelCenter(key: string): ScreenPoint {
    const box = this.labelBoxes.find((candidate) => candidate.key === key);
    if (box === undefined) throw new Error(`labelBoxes has no box with the key "${key}".`);
    const { x, y } = getRectangleCenter(box);
    return { screenX: x, screenY: y };
  }

  toScreenPoint([x, y]: Coordinates): ScreenPoint {
    return toScreenPoint(getDisplayedViewport(this.state), { x, y });
  }

  tap(...points: readonly Coordinates[]): void {
    for (const point of points) tapCanvas(this.store, this.toScreenPoint(point), this.labelBoxes);
  }

  dragWithoutRelease(start: Coordinates, end: Coordinates): void {
    beginDrag(this.store, this.toScreenPoint(start), this.labelBoxes);
    this.moveTo(end);
  }

  moveTo(point: Coordinates): void {
    updateDrag(this.store, this.toScreenPoint(point));
  }

  drag(start: Coordinates, end: Coordinates): void {
    this.dragWithoutRelease(start, end);
    endDrag(this.store);
  }
}
