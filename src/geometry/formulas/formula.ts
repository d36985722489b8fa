interface FormulaOptions {
  /** The special case in which the formula holds, in the notation of `parseCondition`. */
  readonly when?: string;
  /** Shows the equality `when` as a step with this title. */
  readonly premiseTitle?: string;
  /** The equation of a second solution. An equation with `±` implies it. */
  readonly secondEquation?: string;
  readonly secondTitle?: string;
  /** The reason that no figure exists when the formula has no value within the range. */
  readonly failureMessage?: string;
  /** The quantity that `failureMessage` names as the cause. The message is used only when that one is given. */
  readonly causeSymbol?: string;
  /** The cost of this step when routes are compared. The default is 1. */
  readonly cost?: number;
}

/** An equation that holds in every figure that meets `when`, solved for one quantity. */
export interface Formula extends FormulaOptions {
  readonly title: string;
  /** Such as `c = √(a² + b²)`, in the notation of `parseFormula`. With `≈` it is an approximation. */
  readonly equation: string;
}

/** The cost of a formula that applies only when no standard derivation exists. */
const UNUSUAL_FORMULA_COST = 4;

export function defineFormula(title: string, equation: string, options?: FormulaOptions): Formula {
  return { title, equation, ...options };
}

export function defineUnusualFormula(
  title: string,
  equation: string,
  options?: FormulaOptions,
): Formula {
  return { title, equation, cost: UNUSUAL_FORMULA_COST, ...options };
}

/** Defines an angle from its sine, which fits an acute and an obtuse angle. */
export function defineAngleFromSine(
  title: string,
  angle: string,
  sine: string,
  options?: FormulaOptions,
): Formula {
  return defineFormula(title, `${angle} = arcsin(${sine})`, {
    ...options,
    secondTitle: `${title}, taking the obtuse angle`,
    secondEquation: `${angle} = 180° − arcsin(${sine})`,
  });
}

/** Replaces the one-letter names and subscripts in `text` that `letters` maps. */
export function renameLetters(text: string, letters: Readonly<Record<string, string>>): string {
  return text.replace(/(?:arc)?(?:sin|cos|tan)|Area|[A-Za-z]/g, (token) => letters[token] ?? token);
}

/** Returns each of `formulas`, followed by its copy under each of `renamings`. */
export function addRenamedCopies(
  formulas: readonly Formula[],
  renamings: readonly Readonly<Record<string, string>>[],
): Formula[] {
  return formulas.flatMap((formula) => [
    formula,
    ...renamings.map((letters) => ({
      ...formula,
      equation: renameLetters(formula.equation, letters),
      secondEquation: formula.secondEquation && renameLetters(formula.secondEquation, letters),
      when: formula.when && renameLetters(formula.when, letters),
    })),
  ]);
}
