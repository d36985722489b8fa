import type { FontKey, MeasureText } from '../scene/text-metrics';
import { concatenateBoxes, mergeBoxes } from './math-box';
import type { MathBox, MathStroke } from './math-box';
import type { MathNode } from './math-node';

export interface MathStyle {
  readonly fontSize: number;
  readonly measureText: MeasureText;
  /** The font of digits, operators and words. Symbols are always italic. Default: `serif`. */
  readonly font?: FontKey;
  readonly isEmphasized?: boolean;
}

// Lengths in em.
const TEXT_ASCENT = 0.72;
const TEXT_DESCENT = 0.2;
const AXIS_HEIGHT = 0.26;
const RULE_WIDTH = 0.055;
const OPERATOR_SPACE = 0.24;
const THIN_SPACE = 0.12;
const NESTED_BAR_OVERHANG = 0.8;
const FRACTION_GAP = 0.14;
const RADICAL_WIDTH = 0.58;
const RADICAL_GAP = 0.12;
const DELIMITER_WIDTH = 0.36;
const SCRIPT_SCALE = 0.7;
const UNIT_SCALE = 0.62;
const FRACTION_SCALE = 0.92;
/** Content up to this height fits between the font's own parentheses. */
const MAX_GLYPH_DELIMITER_HEIGHT = 1.25;
const PARENTHESIS_SEGMENT_COUNT = 12;

/** STIX Two Text lacks these glyphs. */
const SANS_ONLY_PATTERN = /[≈√]/;
const NO_STROKES: readonly MathStroke[] = [];

/** Typesets `node` on one line. */
export function layoutMath(node: MathNode, style: MathStyle): MathBox {
  switch (node.kind) {
    case 'number':
    case 'text':
      return layoutText(node.text, style);
    case 'mark':
      return layoutText(node.symbol, style);
    case 'unit':
      return layoutUnit(node.text, style);
    case 'symbol':
      return layoutSymbol(node.name, node.subscript, style);
    case 'operator':
      return padBox(layoutText(node.symbol, style), OPERATOR_SPACE, OPERATOR_SPACE, style);
    case 'separator':
      return padBox(layoutText(node.symbol, style), 0, OPERATOR_SPACE, style);
    case 'row':
      return layoutRow(node.children, style);
    case 'fraction':
      return layoutFraction(node.numerator, node.denominator, style);
    case 'root':
      return layoutRoot(layoutMath(node.radicand, style), style);
    case 'square':
      return layoutSquare(layoutMath(node.base, style), style);
    case 'parentheses':
      return layoutParentheses(layoutMath(node.content, style), style);
    case 'absolute':
      return layoutAbsolute(layoutMath(node.content, style), style);
    case 'emphasis':
      return layoutMath(node.content, { ...style, isEmphasized: true });
  }
}

/** A leading operator, as in "≈ 1.5" or on a continuation line, has no space before it. */
function layoutRow(children: readonly MathNode[], style: MathStyle): MathBox {
  return concatenateBoxes(
    children.map((child, index) =>
      index === 0 && child.kind === 'operator'
        ? padBox(layoutText(child.symbol, style), 0, OPERATOR_SPACE, style)
        : layoutMath(child, style),
    ),
  );
}

function layoutText(
  text: string,
  style: MathStyle,
  requestedFont = style.font ?? 'serif',
): MathBox {
  const { fontSize, measureText, isEmphasized = false } = style;
  const font = requestedFont === 'serif' && SANS_ONLY_PATTERN.test(text) ? 'sans' : requestedFont;
  return {
    width: measureText(text, font, fontSize),
    ascent: TEXT_ASCENT * fontSize,
    descent: TEXT_DESCENT * fontSize,
    runs: [{ text, x: 0, y: 0, font, fontSize, isEmphasized, isMuted: false }],
    strokes: NO_STROKES,
  };
}

function layoutUnit(text: string, style: MathStyle): MathBox {
  const box = layoutText(text, scaleStyle(style, UNIT_SCALE), 'sans');
  const runs = box.runs.map((run) => ({ ...run, isMuted: true }));
  return padBox({ ...box, runs }, OPERATOR_SPACE, 0, style);
}

function layoutSymbol(name: string, subscript: string | undefined, style: MathStyle): MathBox {
  const base = layoutText(name, style, 'serifItalic');
  if (subscript === undefined) return base;
  const font = /^\d+$/.test(subscript) ? 'serif' : 'serifItalic';
  const script = layoutText(subscript, scaleStyle(style, SCRIPT_SCALE), font);
  return mergeBoxes([
    { box: base, x: 0, y: 0 },
    { box: script, x: base.width, y: 0.18 * style.fontSize },
  ]);
}

function layoutSquare(base: MathBox, style: MathStyle): MathBox {
  const exponent = layoutText('2', scaleStyle(style, SCRIPT_SCALE));
  return mergeBoxes([
    { box: base, x: 0, y: 0 },
    {
      box: exponent,
      x: base.width + 0.04 * style.fontSize,
      y: 0.36 * style.fontSize - base.ascent,
    },
  ]);
}

function layoutFraction(
  numeratorNode: MathNode,
  denominatorNode: MathNode,
  style: MathStyle,
): MathBox {
  const { fontSize } = style;
  const partStyle = scaleStyle(style, FRACTION_SCALE);
  const numerator = layoutMath(numeratorNode, partStyle);
  const denominator = layoutMath(denominatorNode, partStyle);
  // Only a longer main bar tells (7/4)/2 from 7/(4/2).
  const isNested = numeratorNode.kind === 'fraction' || denominatorNode.kind === 'fraction';
  const overhang = (isNested ? NESTED_BAR_OVERHANG : THIN_SPACE) * fontSize;
  const width = Math.max(numerator.width, denominator.width) + overhang;
  const barY = -AXIS_HEIGHT * fontSize;
  const gap = FRACTION_GAP * fontSize;
  const bar = createStrokeBox(
    width,
    [
      [0, barY],
      [width, barY],
    ],
    style,
  );
  const fraction = mergeBoxes([
    { box: bar, x: 0, y: 0 },
    { box: numerator, x: (width - numerator.width) / 2, y: barY - gap / 2 - numerator.descent },
    { box: denominator, x: (width - denominator.width) / 2, y: barY + gap + denominator.ascent },
  ]);
  return padBox(fraction, THIN_SPACE / 2, THIN_SPACE / 2, style);
}

function layoutRoot(radicand: MathBox, style: MathStyle): MathBox {
  const { fontSize } = style;
  const signWidth = RADICAL_WIDTH * fontSize;
  const top = -radicand.ascent - RADICAL_GAP * fontSize;
  const bottom = radicand.descent - 0.08 * fontSize;
  const hookY = bottom - 0.46 * fontSize;
  const width = signWidth + radicand.width + THIN_SPACE * fontSize;
  const radical = createStrokeBox(
    width,
    [
      [0.1 * signWidth, hookY + 0.08 * fontSize],
      [0.28 * signWidth, hookY],
      [0.56 * signWidth, bottom],
      [signWidth, top],
      [width - 0.03 * fontSize, top],
    ],
    style,
  );
  return mergeBoxes([
    { box: radical, x: 0, y: 0 },
    { box: radicand, x: signWidth + 0.04 * fontSize, y: 0 },
  ]);
}

function layoutParentheses(content: MathBox, style: MathStyle): MathBox {
  if (content.ascent + content.descent <= MAX_GLYPH_DELIMITER_HEIGHT * style.fontSize) {
    return concatenateBoxes([layoutText('(', style), content, layoutText(')', style)]);
  }
  const width = DELIMITER_WIDTH * style.fontSize;
  const opening = Array.from({ length: PARENTHESIS_SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / PARENTHESIS_SEGMENT_COUNT;
    const x = width * (0.3 + 0.6 * (2 * fraction - 1) ** 2);
    return [x, fraction * (content.ascent + content.descent) - content.ascent] as const;
  });
  const closing = opening.map(([x, y]) => [width - x, y] as const);
  return concatenateBoxes([
    createStrokeBox(width, opening, style),
    content,
    createStrokeBox(width, closing, style),
  ]);
}

function layoutAbsolute(content: MathBox, style: MathStyle): MathBox {
  const width = DELIMITER_WIDTH * style.fontSize;
  const bar = createStrokeBox(
    width,
    [
      [width / 2, -content.ascent],
      [width / 2, content.descent],
    ],
    style,
  );
  return concatenateBoxes([bar, content, bar]);
}

function createStrokeBox(width: number, points: MathStroke['points'], style: MathStyle): MathBox {
  const strokeWidth = RULE_WIDTH * style.fontSize;
  const ys = points.map(([, y]) => y);
  return {
    width,
    ascent: strokeWidth - Math.min(...ys),
    descent: strokeWidth + Math.max(...ys),
    runs: [],
    strokes: [{ points, width: strokeWidth, isEmphasized: style.isEmphasized ?? false }],
  };
}

function padBox(box: MathBox, leftEm: number, rightEm: number, { fontSize }: MathStyle): MathBox {
  const { width, ascent, descent, runs, strokes } =
    leftEm === 0 ? box : mergeBoxes([{ box, x: leftEm * fontSize, y: 0 }]);
  return { width: width + rightEm * fontSize, ascent, descent, runs, strokes };
}

function scaleStyle(style: MathStyle, factor: number): MathStyle {
  return { ...style, fontSize: style.fontSize * factor };
}
