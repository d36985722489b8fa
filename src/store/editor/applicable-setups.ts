import {
  createCircleFields,
  getAvailableSetups,
  type CircleKind,
} from '../../geometry/editing/setups';
import type { Figure } from '../../geometry/figures/figure';

/** The set-ups that would change a region. Each names the part that it builds on, or is null. */
type ApplicableSetups = Record<CircleKind | 'semicircle', Figure | null>;

export function findApplicableSetups(parts: readonly Figure[]): ApplicableSetups {
  return {
    incircle: findPartWithoutCircle(parts, 'incircle'),
    circumcircle: findPartWithoutCircle(parts, 'circumcircle'),
    semicircle: parts.find((part) => getAvailableSetups(part).semicircle) ?? null,
  };
}

function findPartWithoutCircle(parts: readonly Figure[], kind: CircleKind): Figure | null {
  const isCircleMissing = (polygon: Figure): boolean => {
    const circle = createCircleFields(polygon, kind);
    if (circle === null) return false;
    return !parts.some(
      ({ shape }) =>
        shape.type === circle.type &&
        JSON.stringify([shape.givens, shape.transform]) ===
          JSON.stringify([circle.givens, circle.transform]),
    );
  };
  return parts.find(isCircleMissing) ?? null;
}
