import { layoutMathLines } from '../../geometry/notation/line-breaking';
import type { MathBox } from '../../geometry/notation/math-box';
import { appendUnit } from '../../geometry/notation/math-builders';
import type { MathNode } from '../../geometry/notation/math-node';
import type { FontKey, MeasureText } from '../../geometry/scene/text-metrics';
import type { ColorName } from '../ui/theme';

/** Padding for italic overhang and antialiasing, which the advance widths exclude. */
export const MATH_PADDING = 2;
/** Notation shrinks by up to this factor before a root or fraction is written on one line. */
const MIN_SCALE = 0.8;

export interface MathContent {
  readonly node: MathNode;
  /** Points at the default system font scale. */
  readonly fontSize: number;
  readonly font?: FontKey;
  readonly color?: ColorName;
  readonly unitText?: string;
  /** Notation that is too wide shrinks down to this size before it breaks into lines. */
  readonly minFontSize?: number;
}

/** Typeset notation. `width` and `height` include the padding and the `scale`. */
export interface MathBlock {
  readonly box: MathBox;
  readonly color: ColorName;
  readonly scale: number;
  readonly width: number;
  readonly height: number;
}

export function layoutMathBlock(
  { node, fontSize, font, color = 'text', unitText = '', minFontSize = fontSize }: MathContent,
  maxWidth: number,
  fontScale: number,
  measureText: MeasureText,
): MathBlock {
  const box = layoutMathLines(
    appendUnit(node, unitText),
    { fontSize: fontSize * fontScale, font, measureText },
    (maxWidth * fontSize) / minFontSize - 2 * MATH_PADDING,
    MIN_SCALE,
  );
  const width = box.width + 2 * MATH_PADDING;
  const height = box.ascent + box.descent + 2 * MATH_PADDING;
  const scale = Math.min(1, maxWidth / width);
  return { box, color, scale, width: width * scale, height: height * scale };
}
