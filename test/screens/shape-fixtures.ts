import { createShape } from '../../src/geometry/model/shape';

/** The free triangle of the acceptance checks. */
export const RIGHT_TRIANGLE = createShape({
  id: 'triangle',
  type: 'polygon',
  mode: 'free',
  vertices: [
    { x: '0', y: '0' },
    { x: '4', y: '0' },
    { x: '0', y: '3' },
  ],
});

/** A circle of radius 1 that does not touch `RIGHT_TRIANGLE`. */
export const SMALL_CIRCLE = createShape({
  id: 'circle',
  type: 'circle',
  givens: { radius: '1' },
  transform: { position: { x: '-3', y: '-2' }, rotation: '0', isReflected: false },
});
