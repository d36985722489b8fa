import type { FontKey } from '../scene/text-metrics';

/** Text whose baseline starts at (`x`, `y`). */
interface MathRun {
  readonly text: string;
  readonly x: number;
  readonly y: number;
  readonly font: FontKey;
  readonly fontSize: number;
  readonly isEmphasized: boolean;
  readonly isMuted: boolean;
}

/** A polyline with round joins: a fraction bar, a radical or a tall delimiter. */
export interface MathStroke {
  readonly points: readonly (readonly [x: number, y: number])[];
  readonly width: number;
  readonly isEmphasized: boolean;
}

/** Typeset notation. The origin is the left end of the first baseline, and y points down. */
export interface MathBox {
  readonly width: number;
  readonly ascent: number;
  readonly descent: number;
  readonly runs: readonly MathRun[];
  readonly strokes: readonly MathStroke[];
}

export interface PositionedBox {
  readonly box: MathBox;
  readonly x: number;
  readonly y: number;
}

/** Returns the box that encloses `items`, each translated to its position. */
export function mergeBoxes(items: readonly PositionedBox[]): MathBox {
  const runs: MathRun[] = [];
  const strokes: MathStroke[] = [];
  let width = 0;
  let ascent = 0;
  let descent = 0;
  for (const { box, x, y } of items) {
    width = Math.max(width, x + box.width);
    ascent = Math.max(ascent, box.ascent - y);
    descent = Math.max(descent, box.descent + y);
    for (const run of box.runs) runs.push(x === 0 && y === 0 ? run : translateRun(run, x, y));
    for (const stroke of box.strokes) {
      strokes.push({
        ...stroke,
        points: stroke.points.map((point) => [point[0] + x, point[1] + y]),
      });
    }
  }
  return { width, ascent, descent, runs, strokes };
}

function translateRun(run: MathRun, x: number, y: number): MathRun {
  const { text, font, fontSize, isEmphasized, isMuted } = run;
  return { text, x: run.x + x, y: run.y + y, font, fontSize, isEmphasized, isMuted };
}

/** Sets `boxes` side by side on one baseline. */
export function concatenateBoxes(boxes: readonly MathBox[]): MathBox {
  let x = 0;
  const items = boxes.map((box) => {
    const item = { box, x, y: 0 };
    x += box.width;
    return item;
  });
  return mergeBoxes(items);
}
