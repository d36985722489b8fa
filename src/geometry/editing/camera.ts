import { MAX_ZOOM, MIN_ZOOM } from '../model/limits';
import { CELL_SIZE } from '../scene/viewport';
import type { Size, Viewport } from '../scene/viewport';

// The functions of this module are worklets: pan and pinch call them on the UI thread.

/** The view during a pan or pinch. It is flat so that it can be animated. */
export type Camera = Readonly<Record<'centerX' | 'centerY' | 'pointsPerUnit', number>>;

/** Maps screen points of a recorded scene to the screen: scale about the top left, then translate. */
export interface CameraTransform {
  readonly translateX: number;
  readonly translateY: number;
  readonly scale: number;
}

export function toCamera({ center, pointsPerUnit }: Viewport): Camera {
  'worklet';
  return { centerX: center.x, centerY: center.y, pointsPerUnit };
}

/** Moves the content by the given screen distances. */
export function panCamera(camera: Camera, deltaX: number, deltaY: number): Camera {
  'worklet';
  const { centerX, centerY, pointsPerUnit } = camera;
  return {
    centerX: centerX - deltaX / pointsPerUnit,
    centerY: centerY + deltaY / pointsPerUnit,
    pointsPerUnit,
  };
}

/** Zooms within the limits. The world point at `focalOffset` from the canvas centre stays fixed. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focalOffset: { readonly x: number; readonly y: number },
  baseScale: number,
): Camera {
  'worklet';
  const zoom = (camera.pointsPerUnit * factor * baseScale) / CELL_SIZE;
  const pointsPerUnit = (Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom)) * CELL_SIZE) / baseScale;
  const unitsPerPointChange = 1 / camera.pointsPerUnit - 1 / pointsPerUnit;
  return {
    centerX: camera.centerX + focalOffset.x * unitsPerPointChange,
    centerY: camera.centerY - focalOffset.y * unitsPerPointChange,
    pointsPerUnit,
  };
}

/** How a scene that was built for `recorded` appears under `camera`. */
export function getCameraTransform(recorded: Camera, camera: Camera, size: Size): CameraTransform {
  'worklet';
  const scale = camera.pointsPerUnit / recorded.pointsPerUnit;
  const offsetX = (recorded.centerX - camera.centerX) * camera.pointsPerUnit;
  const offsetY = (camera.centerY - recorded.centerY) * camera.pointsPerUnit;
  return {
    translateX: offsetX + (size.width / 2) * (1 - scale),
    translateY: offsetY + (size.height / 2) * (1 - scale),
    scale,
  };
}

/** Points recorded beyond each edge of the canvas. */
export function getOverscan({ width, height }: Size): number {
  'worklet';
  return Math.max(width, height);
}

/** The share of the overscan of `recorded` that `camera` shows. Past 1, a blank edge appears. */
export function getOverscanUsage(recorded: Camera, camera: Camera, size: Size): number {
  'worklet';
  const { translateX, translateY, scale } = getCameraTransform(recorded, camera, size);
  const overflow = Math.max(
    translateX / scale,
    translateY / scale,
    (size.width - translateX) / scale - size.width,
    (size.height - translateY) / scale - size.height,
  );
  return overflow / getOverscan(size);
}

const MAX_OVERSCAN_USAGE = 0.5;
/** Past this scale, in either direction, line weights and labels look wrong. */
const MAX_RECORDING_SCALE = 1.5;

export function isRecordingStale(recorded: Camera, camera: Camera, size: Size): boolean {
  'worklet';
  const scale = camera.pointsPerUnit / recorded.pointsPerUnit;
  return (
    Math.max(scale, 1 / scale) > MAX_RECORDING_SCALE ||
    getOverscanUsage(recorded, camera, size) > MAX_OVERSCAN_USAGE
  );
}
