/** A string is an exact expression with a decimal point; a number is an approximate value. */
export type StoredValue = string | number;

export interface StoredPoint {
  readonly x: StoredValue;
  readonly y: StoredValue;
}

export const SHAPE_TYPES = [
  'triangle',
  'rectangle',
  'square',
  'parallelogram',
  'rhombus',
  'trapezoid',
  'kite',
  'regularPolygon',
  'polygon',
  'circle',
  'ellipse',
  'sector',
  'arc',
  'segment',
  'annulus',
  'point',
  'lineSegment',
  'region',
] as const;
export type ShapeType = (typeof SHAPE_TYPES)[number];

export const SHAPE_MODES = ['parameter', 'free'] as const;
export type ShapeMode = (typeof SHAPE_MODES)[number];

export const OVERLAY_KEYS = [
  'altitudes',
  'medians',
  'angleBisectors',
  'perpBisectors',
  'incircle',
  'circumcircle',
  'symmetryAxes',
  'grid',
] as const;
export type OverlayKey = (typeof OVERLAY_KEYS)[number];

export const REGION_OPERATIONS = ['add', 'subtract', 'intersect'] as const;
export type RegionOperation = (typeof REGION_OPERATIONS)[number];

export interface RegionPart {
  readonly shapeId: string;
  readonly operation: RegionOperation;
}

/** Maps local to world coordinates: reflect across the local x axis, rotate, then translate. */
export interface ShapeTransform {
  readonly position: StoredPoint;
  /** Degrees, counterclockwise. */
  readonly rotation: StoredValue;
  readonly isReflected: boolean;
}

/** Colours are `#RRGGBB` values for the light theme; widths and sizes are in points. */
export interface ShapeStyle {
  readonly strokeColor: string;
  readonly strokeWidth: number;
  readonly isDashed: boolean;
  readonly fillColor: string | null;
  readonly overlayColor: string;
  readonly overlayWidth: number;
  readonly annotationColor: string;
  readonly annotationWidth: number;
  readonly annotationSize: number;
}

export interface LabelOverride {
  /** Displacement from the automatic position, in screen points. */
  readonly offset?: { readonly x: number; readonly y: number };
  readonly isHidden?: boolean;
  /** Replaces the value, for example "x". */
  readonly text?: string;
}

export interface Shape {
  readonly id: string;
  readonly type: ShapeType;
  readonly mode: ShapeMode;
  /** The name that the user gave the shape, or null for the derived title. */
  readonly label: string | null;
  /** Quantity key to value, in the drawing's unit and in degrees. */
  readonly givens: Readonly<Record<string, StoredValue>>;
  /** Quantity key to the original text of a given that was typed in another unit ("15 mm"). */
  readonly convertedInputs: Readonly<Record<string, string>>;
  /** A constraint that the shape's definition offers, such as an isosceles trapezoid. */
  readonly variant: string | null;
  /** The chosen solution when the givens have two. */
  readonly solutionIndex: number;
  /** Values that complete an example figure. They are never shown as results. */
  readonly assumedValues: Readonly<Record<string, StoredValue>>;
  /** Local coordinates of a polygon, line segment or point; empty for the other types. */
  readonly vertices: readonly StoredPoint[];
  /** One name per vertex, or null for A, B, C and so on. */
  readonly vertexNames: readonly string[] | null;
  /** A region's parts, applied in order; empty for the other types. */
  readonly parts: readonly RegionPart[];
  readonly transform: ShapeTransform;
  readonly style: ShapeStyle;
  readonly overlays: readonly OverlayKey[];
  /** Limits an overlay to one vertex, or to the side opposite that vertex. */
  readonly overlayVertexIndexes: Readonly<Partial<Record<OverlayKey, number>>>;
  /** Label key to override. */
  readonly labelOverrides: Readonly<Record<string, LabelOverride>>;
}

export const IDENTITY_TRANSFORM: ShapeTransform = {
  position: { x: '0', y: '0' },
  rotation: '0',
  isReflected: false,
};

export const DEFAULT_STYLE: ShapeStyle = {
  strokeColor: '#2450D8',
  strokeWidth: 2.5,
  isDashed: false,
  fillColor: '#2450D8',
  overlayColor: '#C2410C',
  overlayWidth: 1.5,
  annotationColor: '#171B26',
  annotationWidth: 1,
  annotationSize: 14,
};

export function createShape(fields: Pick<Shape, 'id' | 'type'> & Partial<Shape>): Shape {
  return {
    mode: 'parameter',
    label: null,
    givens: {},
    convertedInputs: {},
    variant: null,
    solutionIndex: 0,
    assumedValues: {},
    vertices: [],
    vertexNames: null,
    parts: [],
    transform: IDENTITY_TRANSFORM,
    style: DEFAULT_STYLE,
    overlays: [],
    overlayVertexIndexes: {},
    labelOverrides: {},
    ...fields,
  };
}

export function isRegion(shape: Shape): boolean {
  return shape.type === 'region';
}
