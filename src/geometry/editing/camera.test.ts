import { toScreenPoint, toWorldPoint } from '../scene/viewport';
import type { Viewport } from '../scene/viewport';
import {
  getCameraTransform,
  getOverscanUsage,
  isRecordingStale,
  panCamera,
  zoomCamera,
} from './camera';
import type { Camera } from './camera';

const SIZE = { width: 400, height: 600 };
const CAMERA: Camera = { centerX: 3, centerY: -2, pointsPerUnit: 32 };
const CENTER = { x: 0, y: 0 };

function toViewport({ centerX: x, centerY: y, pointsPerUnit }: Camera): Viewport {
  return { ...SIZE, center: { x, y }, pointsPerUnit };
}

test('a pan moves the content with the pointer', () => {
  const viewport = toViewport(panCamera(CAMERA, 64, 32));
  expect(toScreenPoint(viewport, { x: 3, y: -2 })).toEqual({ screenX: 264, screenY: 332 });
});

test('a pinch keeps the focal point fixed', () => {
  const focalPoint = { screenX: 264, screenY: 172 };
  const zoomedCamera = zoomCamera(CAMERA, 2, { x: 64, y: -128 }, 1);
  expect(toWorldPoint(toViewport(zoomedCamera), focalPoint)).toEqual({ x: 5, y: 2 });
});

test.each([
  [100, 320],
  [0.01, 3.2],
])('a pinch by %d stops at %d points per unit', (factor, expectedScale) => {
  expect(zoomCamera(CAMERA, factor, CENTER, 1).pointsPerUnit).toBe(expectedScale);
});

test('the transform puts a recorded point where the camera shows it', () => {
  const camera = { centerX: 5, centerY: 1, pointsPerUnit: 48 };
  const point = { x: 7, y: 4 };
  const { screenX, screenY } = toScreenPoint(toViewport(CAMERA), point);
  const { translateX, translateY, scale } = getCameraTransform(CAMERA, camera, SIZE);
  expect({ screenX: screenX * scale + translateX, screenY: screenY * scale + translateY }).toEqual(
    toScreenPoint(toViewport(camera), point),
  );
});

test('a pan of one screen uses all of the overscan', () => {
  expect(getOverscanUsage(CAMERA, panCamera(CAMERA, 0, -600), SIZE)).toBe(1);
});

test.each([
  ['a short pan', panCamera(CAMERA, 100, 100), false],
  ['a pan past half the overscan', panCamera(CAMERA, -320, 0), true],
  ['a slight pinch', zoomCamera(CAMERA, 1.2, CENTER, 1), false],
  ['a pinch to half the size', zoomCamera(CAMERA, 0.5, CENTER, 1), true],
])('decides whether %s needs a new recording', (_name, camera, expected) => {
  expect(isRecordingStale(CAMERA, camera, SIZE)).toBe(expected);
});
