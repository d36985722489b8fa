import type { Exact } from './exact';
import type { FixedPoint } from './fixed-point';

/**
 * `sine` takes degrees; `direction` is arctan2(left, right) in degrees. A `decimal` has no operands:
 * its float and `decimalCount` determine it. A `deferred` value is that of `expand()`.
 */
export type Operation =
  | 'constant'
  | 'decimal'
  | 'deferred'
  | 'pi'
  | 'add'
  | 'subtract'
  | 'multiply'
  | 'divide'
  | 'negate'
  | 'square'
  | 'root'
  | 'sine'
  | 'direction';

/** The true value lies within `error` of `value`. */
export interface PreciseValue {
  readonly value: FixedPoint;
  /** `value`, rounded. */
  readonly float: number;
  readonly error: number;
}

/** The point of the unit circle at an angle. */
export interface UnitVector {
  readonly cosine: Exact;
  readonly sine: Exact;
}

/** How a value was computed, so that it can be computed again exactly or with more digits. */
export interface Expression {
  readonly operation: Operation;
  readonly left: Expression | null;
  readonly right: Expression | null;
  /** The true value lies within `error` of `float`. */
  readonly float: number;
  readonly error: number;
  /** True when the value descends from a float whose exact origin is unknown. */
  readonly isApproximate: boolean;
  /** The value has at most this many decimal places. */
  readonly decimalCount: number;
  readonly expand?: () => Expression;
  /** Undefined until evaluated; null when there is no exact form. */
  exactCache: Exact | null | undefined;
  preciseCache: PreciseValue | undefined;
  /** Of a `direction`, like `exactCache`. */
  unitVectorCache?: UnitVector | null;
}

/**
 * Calls `evaluate` on the operands that `root` depends on and then on `root`. It uses no
 * recursion, because the centroid of a polygon is a chain of up to 1,000 additions.
 */
export function evaluateBottomUp<Node>(
  root: Node,
  findPendingOperand: (node: Node) => Node | null,
  evaluate: (node: Node) => void,
): void {
  const ancestors: Node[] = [];
  let depth = 0;
  for (let node: Node | undefined = root; node !== undefined;) {
    const operand = findPendingOperand(node);
    if (operand === null) {
      evaluate(node);
      node = depth > 0 ? ancestors[--depth] : undefined;
    } else {
      ancestors[depth++] = node;
      node = operand;
    }
  }
}
