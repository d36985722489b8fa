/** Thrown inside the parser. Its message is shown to the user. */
export class InputError extends Error {}

export interface InvalidInput {
  readonly status: 'invalid';
  readonly message: string;
}

/** Returns the result of `parse`, or the message of the InputError that it throws. */
export function catchInputError<Result>(parse: () => Result): Result | InvalidInput {
  try {
    return parse();
  } catch (error) {
    if (error instanceof InputError) return { status: 'invalid', message: error.message };
    throw error;
  }
}
