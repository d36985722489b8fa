import { IdentityCache } from '../figures/identity-cache';
import type { Shape } from '../model/shape';
import { getTypicalFigure } from './assumptions';
import { getSystem } from './compile-system';
import { createGivens } from './givens';
import type { Given } from './givens';
import type { Problem } from './propagation';
import type { ShapeParameters } from './shape-parameters';
import { solveGivens } from './solve-givens';
import type { Resolution } from './solve-givens';
import { createSymbolFormatter } from './symbols';
import type { Variables } from './variable';

/** The fields of a shape that its values depend on. */
export type SolveInput = Pick<Shape, 'type' | 'givens'> &
  Partial<Pick<Shape, 'variant' | 'assumedValues' | 'convertedInputs' | 'vertexNames'>>;

export interface SolvedInput {
  readonly problem: Problem;
  readonly givens: readonly Given[];
  readonly resolution: Resolution;
}

const solutionsByGivens = new IdentityCache<
  SolveInput['givens'],
  { readonly input: SolveInput; readonly solvedInput: SolvedInput }
>();

/** `parameters` are those of `input.type`. A form and the figures of its solutions share one search. */
export function solveInput(parameters: ShapeParameters, input: SolveInput): SolvedInput {
  const entry = solutionsByGivens.get(input.givens);
  if (entry && hasSameResolution(input, entry.input, entry.solvedInput.resolution)) {
    return entry.solvedInput;
  }
  const solvedInput = findResolution(parameters, input);
  solutionsByGivens.set(input.givens, { input, solvedInput });
  return solvedInput;
}

/** `input` has the givens of `other`, which resolved to `resolution`. */
function hasSameResolution(input: SolveInput, other: SolveInput, resolution: Resolution): boolean {
  const hasSameExample =
    resolution.kind === 'underdetermined'
      ? input.assumedValues === resolution.example.assumedValues
      : resolution.kind !== 'noExample';
  return (
    hasSameExample &&
    input.type === other.type &&
    input.variant === other.variant &&
    input.convertedInputs === other.convertedInputs &&
    input.vertexNames === other.vertexNames
  );
}

function findResolution(parameters: ShapeParameters, input: SolveInput): SolvedInput {
  const problem: Problem = {
    system: getSystem(parameters, input.variant ?? null),
    getSymbolNode: createSymbolFormatter(parameters, input.vertexNames),
  };
  const givens = createGivens(problem, input.givens, input.convertedInputs);
  return { problem, givens, resolution: solveGivens(problem, givens, input.assumedValues ?? {}) };
}

/** Returns the values to draw: a solution, an example, or the typical figure for invalid givens. */
export function getDrawnFigure(
  { problem, resolution }: SolvedInput,
  solutionIndex: number,
): Variables {
  if (resolution.kind === 'underdetermined') return resolution.example.figure;
  const figures = resolution.kind === 'solved' ? resolution.figures : [];
  return figures[solutionIndex] ?? figures[0] ?? getTypicalFigure(problem.system);
}
