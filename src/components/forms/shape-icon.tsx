import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ShapeType } from '../../geometry/model/shape';
import { useColors } from '../ui/theme';

const VIEW_BOX_SIZE = 44;
const FILL_OPACITY = 0.1;

function createEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const halfTurn = `A${radiusX} ${radiusY} 0 0 0`;
  return `M${x - radiusX} ${y}${halfTurn} ${x + radiusX} ${y}${halfTurn} ${x - radiusX} ${y}Z`;
}

const ICON_PATHS: Readonly<Record<ShapeType, string>> = {
  triangle: 'M5 36H39L27 8Z',
  rectangle: 'M5 11H39V33H5Z',
  square: 'M8 8H36V36H8Z',
  parallelogram: 'M3 33H32L41 11H12Z',
  rhombus: 'M22 5L35 22L22 39L9 22Z',
  trapezoid: 'M4 33H40L32 11H13Z',
  kite: 'M22 4L35 16L22 40L9 16Z',
  regularPolygon: 'M4 22L13 6.4H31L40 22L31 37.6H13Z',
  polygon: 'M6 14L24 6L22 21L39 23L32 38L9 34Z',
  circle: createEllipsePath(22, 22, 17),
  ellipse: createEllipsePath(22, 22, 19, 12),
  sector: 'M8 37H38A30 30 0 0 0 18.3 8.8Z',
  arc: 'M5 29A18.5 18.5 0 0 1 39 29',
  segment: 'M4 29A19 19 0 0 1 40 29Z',
  annulus: createEllipsePath(22, 22, 17) + createEllipsePath(22, 22, 9),
  point: createEllipsePath(22, 22, 3) + createEllipsePath(22, 22, 1),
  lineSegment: `M10.5 30.3L33.5 13.7${createEllipsePath(8, 32, 3)}${createEllipsePath(36, 12, 3)}`,
  region: `M6 6H38V38H6Z${createEllipsePath(22, 22, 11)}`,
};

interface ShapeIconProps {
  readonly type: ShapeType;
  readonly size?: number;
  /** A `#RRGGBB` value. The default is the accent colour. */
  readonly color?: string;
}

export function ShapeIcon({ type, size = VIEW_BOX_SIZE, color }: ShapeIconProps): ReactElement {
  const { accent } = useColors();
  const path = ICON_PATHS[type];
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
      <Path
        d={path}
        fill={color ?? accent}
        fillOpacity={path.endsWith('Z') ? FILL_OPACITY : 0}
        fillRule="evenodd"
        stroke={color ?? accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
