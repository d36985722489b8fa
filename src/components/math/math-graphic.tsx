import { useMemo, type ReactElement } from 'react';
import Svg, { Polyline, Text } from 'react-native-svg';
import { layoutMathLines } from '../../geometry/notation/line-breaking';
import { appendUnit } from '../../geometry/notation/math-builders';
import type { MathNode } from '../../geometry/notation/math-node';
import type { FontKey } from '../../geometry/scene/text-metrics';
import { usePainter } from '../shell/app-context';
import { FONT_FAMILIES } from '../ui/fonts';
import { createSvgTranslation } from '../ui/svg-translation';
import { useColors, type ColorName } from '../ui/theme';
import { useFontScale } from '../ui/use-font-scale';

/** Padding for italic overhang and antialiasing, which the advance widths exclude. */
const PADDING = 2;
/** SVG collapses leading and trailing spaces, but not no-break spaces. */
const NO_BREAK_SPACE = '\u00A0';

/** Notation shrinks by up to this factor before a root or fraction is written on one line. */
const MIN_SCALE = 0.8;

export interface MathGraphicProps {
  readonly node: MathNode;
  /** Points at the default system font scale. */
  readonly fontSize: number;
  readonly font?: FontKey;
  readonly color?: ColorName;
  readonly unitText?: string;
  /** Longer notation breaks into lines. */
  readonly maxWidth?: number;
  /** Notation that is wider than `maxWidth` shrinks down to this size before it breaks. */
  readonly minFontSize?: number;
}

/** Typeset notation without an accessible name, for a parent that has one. */
export function MathGraphic({
  node,
  fontSize,
  font,
  color = 'text',
  unitText = '',
  maxWidth = Infinity,
  minFontSize = fontSize,
}: MathGraphicProps): ReactElement {
  const colors = useColors();
  const { measureText } = usePainter();
  const scaledFontSize = fontSize * useFontScale();
  const lineWidth = (maxWidth * fontSize) / minFontSize - 2 * PADDING;
  const box = useMemo(
    () =>
      layoutMathLines(
        appendUnit(node, unitText),
        { fontSize: scaledFontSize, font, measureText },
        lineWidth,
        MIN_SCALE,
      ),
    [node, unitText, scaledFontSize, font, measureText, lineWidth],
  );
  const width = box.width + 2 * PADDING;
  const height = box.ascent + box.descent + 2 * PADDING;
  const baseline = PADDING + box.ascent;
  const scale = Math.min(1, maxWidth / width);
  const getColor = (isEmphasized: boolean): string => colors[isEmphasized ? 'accent' : color];

  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
      pointerEvents="none"
    >
      {box.runs.map((run, index) => (
        <Text
          key={index}
          transform={createSvgTranslation(PADDING + run.x, baseline + run.y)}
          fontFamily={FONT_FAMILIES[run.font]}
          fontSize={run.fontSize}
          fill={run.isMuted ? colors.textMuted : getColor(run.isEmphasized)}
        >
          {run.text.replaceAll(' ', NO_BREAK_SPACE)}
        </Text>
      ))}
      {box.strokes.map((stroke, index) => (
        <Polyline
          key={index}
          transform={createSvgTranslation(PADDING, baseline)}
          points={stroke.points.join(' ')}
          fill="none"
          stroke={getColor(stroke.isEmphasized)}
          strokeWidth={stroke.width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
