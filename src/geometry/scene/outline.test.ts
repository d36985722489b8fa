import { getPathPoints } from '../../../test/geometry/scene-fixtures';
import { getDistance } from '../figures/vector';
import { buildOutlineNodes, createArcContour, createSegmentContour } from './outline';
import { createCircularArc } from './path-commands';
import { expandRectangle, isPointInRectangle } from './rectangle';

const CLIP = { left: 0, top: 0, right: 400, bottom: 600 };
const STROKE = { color: '#000000', width: 2 };
const FILL = { color: '#000000' };
/** A radius of 10⁶ units at 1000% zoom. */
const HUGE_RADIUS = 3.2e8;

test('a circle in view is drawn with curves', () => {
  const circle = createArcContour(createCircularArc({ x: 200, y: 300 }, 100), true);
  const [node] = buildOutlineNodes([circle], { stroke: STROKE }, CLIP);
  expect(node?.commands.map(([verb]) => verb).join('')).toBe('MCCCCCCCCZ');
});

describe('a huge circle that crosses the view', () => {
  const center = { x: 200 - 0.6 * HUGE_RADIUS, y: 300 + 0.8 * HUGE_RADIUS };
  const circle = createArcContour(createCircularArc(center, HUGE_RADIUS), true);

  test('has no coordinate far from the view', () => {
    const points = getPathPoints(buildOutlineNodes([circle], { stroke: STROKE, fill: FILL }, CLIP));
    expect(points.filter((point) => !isPointInRectangle(point, expandRectangle(CLIP, 17)))).toEqual(
      [],
    );
  });

  test('is stroked along the true circle', () => {
    const points = getPathPoints(buildOutlineNodes([circle], { stroke: STROKE }, CLIP));
    expect(points.length).toBeGreaterThanOrEqual(2);
    for (const point of points) expect(getDistance(point, center)).toBeCloseTo(HUGE_RADIUS, 1);
  });
});

describe('a huge circle around the view', () => {
  const circle = createArcContour(createCircularArc({ x: 0, y: 0 }, HUGE_RADIUS), true);
  const nodes = buildOutlineNodes([circle], { stroke: STROKE, fill: FILL }, CLIP);

  test('has a fill and no stroke', () => {
    expect(nodes).toEqual([expect.objectContaining({ fill: FILL })]);
  });

  test('covers the whole view', () => {
    const corners = getPathPoints(nodes).map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`);
    expect(corners).toEqual(expect.arrayContaining(['-16,-16', '416,-16', '416,616', '-16,616']));
  });
});

test('a clipped dashed line starts on a dash of the whole line', () => {
  const line = createSegmentContour({ x: -1e6 - 3, y: 100 }, { x: 1e6, y: 100 });
  const nodes = buildOutlineNodes([line], { stroke: { ...STROKE, dash: [6, 4] } }, CLIP);
  expect(getPathPoints(nodes)[0]?.x).toBeCloseTo(-23);
});

test('a line that misses the view draws nothing', () => {
  const line = createSegmentContour({ x: -1e6, y: -100 }, { x: 1e6, y: -100 });
  expect(buildOutlineNodes([line], { stroke: STROKE }, CLIP)).toEqual([]);
});
