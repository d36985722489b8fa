import type { Shape } from './shape';

export const SCHEMA_VERSION = 1;

export const BACKGROUNDS = ['plain', 'grid', 'dot', 'isometric', 'cartesian'] as const;
export type Background = (typeof BACKGROUNDS)[number];

export const UNITS = ['none', 'mm', 'cm', 'm', 'km', 'in', 'ft', 'yd'] as const;
export type Unit = (typeof UNITS)[number];

export const PI_VALUES = ['pi', '3.14', '22/7'] as const;
export type PiValue = (typeof PI_VALUES)[number];

/** `answers` is `all`, with the value after each text that replaces one: "x = 10 cm". */
export const LABEL_VISIBILITIES = ['all', 'givens', 'answers', 'none'] as const;
export type LabelVisibility = (typeof LABEL_VISIBILITIES)[number];

export interface View {
  /** 1 is 100% of the drawing's base scale. */
  readonly zoom: number;
  /** World coordinates of the canvas centre. */
  readonly panX: number;
  readonly panY: number;
}

/** The undoable part of a drawing. */
export interface DrawingContent {
  readonly shapes: readonly Shape[];
  readonly background: Background;
  readonly unit: Unit;
  readonly piValue: PiValue;
  readonly labelVisibility: LabelVisibility;
}

export interface Drawing extends DrawingContent {
  readonly schemaVersion: typeof SCHEMA_VERSION;
  readonly id: string;
  readonly title: string;
  /** ISO 8601 timestamps. */
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly view: View;
  /** World units per grid cell at 100% zoom: 1, 2 or 5 times a power of ten. */
  readonly baseScale: number;
  readonly thumbnailFileName: string | null;
}

export const DEFAULT_VIEW: View = { zoom: 1, panX: 0, panY: 0 };

export function createDrawing(
  fields: Pick<Drawing, 'id' | 'title' | 'createdAt'> & Partial<Drawing>,
): Drawing {
  return {
    schemaVersion: SCHEMA_VERSION,
    updatedAt: fields.createdAt,
    view: DEFAULT_VIEW,
    baseScale: 1,
    thumbnailFileName: null,
    shapes: [],
    background: 'grid',
    unit: 'none',
    piValue: 'pi',
    labelVisibility: 'all',
    ...fields,
  };
}
