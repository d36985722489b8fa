import type { ReactElement } from 'react';
import Svg, { Polyline, Text, type ColumnMajorTransformMatrix } from 'react-native-svg';
import { FONT_FAMILIES } from '../ui/fonts';
import { createSvgMatrix } from '../ui/svg-matrix';
import { useColors, type Colors } from '../ui/theme';
import { MATH_PADDING, type MathBlock } from './math-block';

/** SVG collapses leading and trailing spaces, but not no-break spaces. */
const NO_BREAK_SPACE = '\u00A0';

interface MathBlocksGraphicProps {
  readonly blocks: readonly MathBlock[];
  readonly width: number;
  readonly minHeight?: number;
}

/** Draws `blocks` one below the other, without an accessible name. */
export function MathBlocksGraphic({
  blocks,
  width,
  minHeight = 0,
}: MathBlocksGraphicProps): ReactElement {
  const colors = useColors();
  const elements: ReactElement[] = [];
  let top = 0;
  for (const block of blocks) {
    appendBlockElements(elements, block, top, colors);
    top += block.height;
  }
  return (
    <Svg width={width} height={Math.max(top, minHeight)} pointerEvents="none">
      {elements}
    </Svg>
  );
}

function appendBlockElements(
  elements: ReactElement[],
  { box, color, scale }: MathBlock,
  top: number,
  colors: Colors,
): void {
  const getColor = (isEmphasized: boolean): string => colors[isEmphasized ? 'accent' : color];
  const createTransform = (x: number, y: number): ColumnMajorTransformMatrix =>
    createSvgMatrix(
      scale * (MATH_PADDING + x),
      top + scale * (MATH_PADDING + box.ascent + y),
      scale,
    );
  for (const run of box.runs) {
    elements.push(
      <Text
        key={elements.length}
        transform={createTransform(run.x, run.y)}
        fontFamily={FONT_FAMILIES[run.font]}
        fontSize={run.fontSize}
        fill={run.isMuted ? colors.textMuted : getColor(run.isEmphasized)}
      >
        {run.text.replaceAll(' ', NO_BREAK_SPACE)}
      </Text>,
    );
  }
  for (const stroke of box.strokes) {
    elements.push(
      <Polyline
        key={elements.length}
        transform={createTransform(0, 0)}
        points={stroke.points.join(' ')}
        fill="none"
        stroke={getColor(stroke.isEmphasized)}
        strokeWidth={stroke.width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />,
    );
  }
}
