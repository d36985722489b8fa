import type { Exact } from './exact';
import type { FixedPoint } from './fixed-point';

/** `sine` takes degrees; `direction` is arctan2(left, right) in degrees. */
export type Operation =
  | 'constant'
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
  readonly error: number;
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
  /** Undefined until evaluated; null when there is no exact form. */
  exactCache: Exact | null | undefined;
  preciseCache: PreciseValue | undefined;
}

/**
 * Calls `evaluate` on the operands that `root` depends on and then on `root`. It uses no
 * recursion, because the perimeter of a polygon is a chain of up to 1,000 additions.
 */
export function evaluateBottomUp<Node>(
  root: Node,
  findPendingOperand: (node: Node) => Node | null,
  evaluate: (node: Node) => void,
): void {
  const stack = [root];
  for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
    const operand = findPendingOperand(node);
    if (operand === null) evaluate(node);
    else stack.push(node, operand);
  }
}
