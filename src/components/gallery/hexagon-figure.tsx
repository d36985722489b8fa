import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Path, Polygon, Text } from 'react-native-svg';
import { getPolarPoint } from '../../geometry/figures/vector';
import { FILL_OPACITY } from '../../geometry/scene/colors';
import { FONT_FAMILIES } from '../ui/fonts';
import { useColors } from '../ui/theme';

const MAX_SIZE = 224;
/** The share of the window's height that the figure may take. */
const MAX_HEIGHT_RATIO = 0.28;
/** In a window too short for this size, the figure is omitted. */
const MIN_SIZE = 116;
const RADIUS = 100;
const APOTHEM = (RADIUS * Math.sqrt(3)) / 2;
const VERTICES = [0, 60, 120, 180, 240, 300].map((degrees) =>
  getPolarPoint({ x: 0, y: 0 }, RADIUS, degrees),
);

/** The app's emblem: a regular hexagon with its apothem. */
export function HexagonFigure(): ReactElement | null {
  const { accent, overlay, surface } = useColors();
  const { height, fontScale } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, (height / fontScale) * MAX_HEIGHT_RATIO);
  if (size < MIN_SIZE) return null;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-112 -112 224 224">
      <Circle r={RADIUS} fill="none" stroke={overlay} strokeWidth={1.25} strokeDasharray="5 5" />
      <Polygon
        points={VERTICES.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill={accent}
        fillOpacity={FILL_OPACITY}
        stroke={accent}
        strokeWidth={2.5}
      />
      <Path d={`M0 0V${APOTHEM}`} stroke={overlay} strokeWidth={2} />
      <Path d={`M0 ${APOTHEM - 12}h12v12`} fill="none" stroke={overlay} strokeWidth={1.25} />
      <Circle r={4} fill={overlay} />
      <Text
        transform="translate(-19 48)"
        fill={overlay}
        fontFamily={FONT_FAMILIES.serifItalic}
        fontSize={21}
      >
        a
      </Text>
      {VERTICES.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={6.5}
          fill={surface}
          stroke={accent}
          strokeWidth={2.5}
        />
      ))}
    </Svg>
  );
}
