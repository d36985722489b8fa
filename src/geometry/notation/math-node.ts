/** Mathematical notation as a tree. It is typeset, printed as plain text and spoken. */
export type MathNode =
  /** Digits with an optional decimal separator and no sign. */
  | { readonly kind: 'number'; readonly text: string }
  /** An italic symbol: a variable, a vertex name or π. */
  | { readonly kind: 'symbol'; readonly name: string; readonly subscript?: string }
  /** Upright text: a word such as "Area", or a function name such as "sin". */
  | { readonly kind: 'text'; readonly text: string }
  /** A unit symbol after a result, such as "cm²": small, muted and preceded by a space. */
  | { readonly kind: 'unit'; readonly text: string }
  /** A spaced binary operator or relation. A long line breaks before it. */
  | { readonly kind: 'operator'; readonly symbol: OperatorSymbol }
  /** A mark without surrounding space: the sign of a negative value, or a suffix. */
  | { readonly kind: 'mark'; readonly symbol: '−' | '°' }
  /** The comma or semicolon between coordinates, followed by a space. */
  | { readonly kind: 'separator'; readonly symbol: ',' | ';' }
  | { readonly kind: 'row'; readonly children: readonly MathNode[] }
  | { readonly kind: 'fraction'; readonly numerator: MathNode; readonly denominator: MathNode }
  | { readonly kind: 'root'; readonly radicand: MathNode }
  /** `base` carries its own parentheses where it needs them. */
  | { readonly kind: 'square'; readonly base: MathNode }
  | { readonly kind: 'parentheses'; readonly content: MathNode }
  | { readonly kind: 'absolute'; readonly content: MathNode }
  /** Drawn in the accent colour: the final value of a derivation. */
  | { readonly kind: 'emphasis'; readonly content: MathNode };

export type OperatorSymbol = '+' | '−' | '·' | '=' | '≈';
