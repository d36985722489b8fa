import type { LengthUnit } from './units';

/** Thrown inside the parser. Its message is shown to the user. */
export class InputError extends Error {
  constructor(
    message: string,
    readonly missingUnit?: LengthUnit,
  ) {
    super(message);
  }
}

export interface InvalidInput {
  readonly status: 'invalid';
  readonly message: string;
  /** The typed unit, when the input is invalid because the drawing has no unit. */
  readonly missingUnit?: LengthUnit;
}

/** Returns the result of `parse`, or the message of the InputError that it throws. */
export function catchInputError<Result>(parse: () => Result): Result | InvalidInput {
  try {
    return parse();
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return { status: 'invalid', message: error.message, missingUnit: error.missingUnit };
  }
}
