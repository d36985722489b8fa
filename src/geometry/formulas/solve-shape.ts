import type { DecimalSeparator } from '../model/display-options';
import { getShapeParameters } from '../shapes/definitions';
import type { Failure } from './branch';
import { createMeasurements } from './measurements';

import type { Resolution } from './solve-givens';
import { solveInput } from './solve-input';
import type { SolveInput } from './solve-input';
import {
  createCaptions,
  describeConflict,
  describeSolved,
  describeUnderdetermined,
  describeUnsupported,
} from './solve-messages';
import type { MessageContext } from './solve-messages';
import type { InvalidOutcome, Solution, SolveOutcome } from './solve-outcome';
import { getQuantityLabel } from './symbols';
import type { Variables } from './variable';

/** Solves a type that has `ShapeParameters`. In a conflict, the last of `input.givens` is reported. */
export function solveShape(
  input: SolveInput,
  decimalSeparator: DecimalSeparator = '.',
): SolveOutcome {
  const parameters = getShapeParameters(input.type);
  if (!parameters) throw new Error(`A shape of type "${input.type}" has no givens`);
  if (Object.keys(input.givens).length === 0) {
    const variant = parameters.variants.find(({ key }) => key === input.variant);
    return { status: 'empty', statusText: (variant ?? parameters).prompt };
  }
  const { problem, givens, resolution } = solveInput(parameters, input);
  return createOutcome(
    { problem, givens, vertexNames: input.vertexNames, decimalSeparator },
    resolution,
  );
}

function createOutcome(context: MessageContext, resolution: Resolution): SolveOutcome {
  const { parameters } = context.problem.system;
  const keys = context.givens.map(({ quantity }) => quantity.key);
  const createSolution = (variables: Variables, caption = ''): Solution => ({
    caption,
    measurements: createMeasurements(parameters, variables, keys, context.vertexNames),
  });

  switch (resolution.kind) {
    case 'solved': {
      const { figures } = resolution;
      const captions = createCaptions(context, figures);
      return {
        status: 'solved',
        statusText: describeSolved(context, figures.length),
        solutions: figures.map((figure, index) => createSolution(figure, captions[index])),
      };
    }
    case 'underdetermined':
      return {
        status: 'underdetermined',
        statusText: describeUnderdetermined(resolution.missingCount),
        solutions: [createSolution(resolution.known)],
        assumedValues: resolution.example.assumedValues,
      };
    case 'outOfRange': {
      const { quantity } = resolution.given;
      const label = getQuantityLabel(parameters, quantity, context.vertexNames);
      return { status: 'invalid', message: resolution.limit.describe(label), keys: [quantity.key] };
    }
    case 'conflict': {
      const message = describeConflict(context, resolution.conflict);
      return { status: 'invalid', message, keys: [resolution.conflict.given.quantity.key] };
    }
    case 'impossible':
      return createImpossibleOutcome(context, resolution.failure);
    case 'unsupported':
      return { status: 'invalid', message: describeUnsupported(context), keys: [] };
    case 'noExample': {
      const message = `Apothem found no ${parameters.noun} with these values. Check them or add another.`;
      return { status: 'invalid', message, keys };
    }
  }
}

function createImpossibleOutcome(
  { problem, givens }: MessageContext,
  failure: Failure | null,
): InvalidOutcome {
  const { parameters, unknowns } = problem.system;
  const faultySymbols = unknowns
    .filter(({ bit }) => !failure || bit & failure.mask)
    .map(({ symbol }) => symbol);
  return {
    status: 'invalid',
    message: failure?.message ?? `No ${parameters.noun} has all of these values`,
    keys: givens.flatMap(({ quantity }) =>
      faultySymbols.includes(quantity.symbol) ? [quantity.key] : [],
    ),
  };
}
