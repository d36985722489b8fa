import { createCircleFields, getAvailableSetups } from '../../geometry/editing/setups';
import type { CircleKind } from '../../geometry/editing/setups';
import { getAnchor } from '../../geometry/editing/typed-transform';
import type { Figure } from '../../geometry/figures/figure';
import { areRealPointsEqual } from '../../geometry/figures/real-vector';

/** The set-ups that would change a region. Each names the part that it builds on, or is null. */
export interface SetupOffers extends Record<CircleKind | 'semicircle', Figure | null> {
  readonly centering: { readonly shapeId: string; readonly targetShapeId: string } | null;
}

export function findSetupOffers(parts: readonly Figure[]): SetupOffers {
  return {
    incircle: findPartWithoutCircle(parts, 'incircle'),
    circumcircle: findPartWithoutCircle(parts, 'circumcircle'),
    semicircle: parts.find((part) => getAvailableSetups(part).semicircle) ?? null,
    centering: findCentering(parts),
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

/** Centres the last part on the first, unless their centres already coincide. */
function findCentering(parts: readonly Figure[]): SetupOffers['centering'] {
  const first = parts[0];
  const last = parts[parts.length - 1];
  if (!first || !last || areRealPointsEqual(getAnchor(first), getAnchor(last))) return null;
  return { shapeId: last.shape.id, targetShapeId: first.shape.id };
}
