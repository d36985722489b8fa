import type { FontKey } from './text-metrics';
import type { Size } from './viewport';

/**
 * An SVG path command in absolute screen points. `R` is not SVG's: it is a whole rounded rectangle
 * or circle, which the GPU draws much faster than the same curves.
 */
export type PathCommand =
  | readonly ['M' | 'L', x: number, y: number]
  | readonly ['C', x1: number, y1: number, x2: number, y2: number, x: number, y: number]
  | readonly ['R', left: number, top: number, width: number, height: number, radius: number]
  | readonly ['Z'];

export interface Fill {
  readonly color: string;
  readonly opacity?: number;
}

/** Every stroke has round caps and joins, so a dash of length 0 is a dot. */
export interface Stroke extends Fill {
  readonly width: number;
  /** Alternating dash and gap lengths. The pattern restarts at each `M` command. */
  readonly dash?: readonly number[];
}

/** The fill uses the even-odd rule and is drawn under the stroke. */
export interface PathNode {
  readonly kind: 'path';
  readonly commands: readonly PathCommand[];
  readonly fill?: Fill;
  readonly stroke?: Stroke;
}

/** One line of text whose baseline starts at (`x`, `y`). */
export interface TextNode {
  readonly kind: 'text';
  readonly text: string;
  readonly x: number;
  readonly y: number;
  readonly font: FontKey;
  readonly fontSize: number;
  readonly color: string;
}

export type SceneNode = PathNode | TextNode;

export interface Scene extends Size {
  readonly nodes: readonly SceneNode[];
  /** A band from `top` to the bottom edge, at which `nodes` are cut off. */
  readonly caption?: { readonly top: number; readonly nodes: readonly SceneNode[] };
}

/** An axis-aligned rectangle in screen points. */
export interface Rectangle {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

/** Where a label is drawn, for hit testing. */
export interface LabelBox extends Rectangle {
  readonly shapeId: string;
  /** The label's key in `Shape.labelOverrides`. */
  readonly key: string;
  readonly text: string;
}

/** Returns the value of an SVG `d` attribute, rounded to 0.01 points. */
export function formatPathData(commands: readonly PathCommand[]): string {
  return commands.map(formatCommand).join('');
}

function formatCommand(command: PathCommand): string {
  if (command[0] !== 'R') {
    const [verb, ...coordinates] = command;
    return verb + coordinates.map(roundCoordinate).join(' ');
  }
  const [, left, top, width, height, radius] = command;
  const sideX = roundCoordinate(width - 2 * radius);
  const sideY = roundCoordinate(height - 2 * radius);
  const r = roundCoordinate(radius);
  const arc = `a${r} ${r} 0 0 1 `;
  return (
    formatCommand(['M', left + radius, top]) +
    `h${sideX}${arc}${r} ${r}v${sideY}${arc}${-r} ${r}` +
    `h${-sideX}${arc}${-r} ${-r}v${-sideY}${arc}${r} ${-r}Z`
  );
}

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}
