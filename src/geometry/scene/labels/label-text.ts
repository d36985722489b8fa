import type { Real } from '../../exact/real';
import { memoizeByIdentity } from '../../figures/memoize';
import { getUnitText } from '../../input/units';
import type { DisplayOptions } from '../../model/display-options';
import { layoutMath } from '../../notation/layout';
import type { MathStyle } from '../../notation/layout';
import { concatenateBoxes } from '../../notation/math-box';
import type { MathBox } from '../../notation/math-box';
import { createRow, createSymbol, createText } from '../../notation/math-builders';
import type { MathNode } from '../../notation/math-node';
import { formatMathAsText } from '../../notation/plain-text';
import type { Dimension } from '../../results/measurement';
import { createRelation, formatLabelValue } from '../../results/value-format';
import type { FontKey, MeasureText } from '../text-metrics';

/** A typeset label. `height` is that of its digits and capitals, which looks centred. */
export interface LabelText {
  readonly text: string;
  readonly box: MathBox;
  readonly fontSize: number;
  readonly width: number;
  readonly height: number;
}

/** STIX Two's letters are smaller than Inter's at the same size. */
export const SERIF_SCALE = 1.25;

const INLINE_SYMBOL_SCALE = 1.15;
const MAX_CACHED_LABEL_COUNT = 1000;
/** Most of a line's descent is empty under digits. */
const IGNORED_DESCENT_EM = 0.16;

/** By font, kind and text. A label of another font size replaces the cached one. */
const getLabelCache = memoizeByIdentity<MeasureText, Map<string, LabelText>>(() => new Map());

export function typesetLabel(
  content: MathNode,
  font: FontKey,
  fontSize: number,
  measureText: MeasureText,
): LabelText {
  const cache = getLabelCache(measureText);
  const text = formatMathAsText(content);
  const cacheKey = font + content.kind + text;
  const cachedLabel = cache.get(cacheKey);
  if (cachedLabel?.fontSize === fontSize) return cachedLabel;
  const box = layoutLabel(content, { font, fontSize, measureText });
  const height = box.ascent + box.descent - IGNORED_DESCENT_EM * fontSize;
  const label = { text, box, fontSize, width: box.width, height };
  if (cache.size >= MAX_CACHED_LABEL_COUNT) cache.clear();
  cache.set(cacheKey, label);
  return label;
}

/** Enlarges the serif symbols of a sans-serif label, such as the r of "r = 4", to match its digits. */
function layoutLabel(content: MathNode, style: MathStyle): MathBox {
  if (style.font === 'serif' || content.kind !== 'row') return layoutMath(content, style);
  return concatenateBoxes(
    content.children.map((child) =>
      layoutLabel(
        child,
        child.kind === 'symbol'
          ? { ...style, fontSize: INLINE_SYMBOL_SCALE * style.fontSize }
          : style,
      ),
    ),
  );
}

/** `value` with its unit, after "`symbol` =" when a symbol is given. */
export function createValueContent(
  value: Real,
  dimension: Dimension,
  options: DisplayOptions,
  symbol?: MathNode,
): MathNode {
  const { node, isRounded } = formatLabelValue(value, dimension, options);
  const unitText = getUnitText(options.unit, dimension);
  const quantity = unitText === '' ? node : createRow(node, createText(` ${unitText}`));
  return symbol ? createRelation(symbol, { node: quantity, isRounded }) : quantity;
}

/** An italic name whose trailing digits are a subscript, as in A₁. */
export function createNameContent(name: string): MathNode {
  const match = name.length > 1 ? /^(\D+)(\d+)$/.exec(name) : null;
  const [, letters, digits] = match ?? [];
  return createSymbol(letters ?? name, digits);
}

/** Text that the user typed. A letter that stands alone is a variable, so "2x + 1" has an italic x. */
export function createTypedContent(text: string): MathNode {
  if (isVariable(text)) return createSymbol(text);
  const tokens = text.match(/[A-Za-zÀ-ÖØ-öø-ɏΑ-ω]+|[^A-Za-zÀ-ÖØ-öø-ɏΑ-ω]+/g) ?? [];
  const hasVariable = tokens.some(isVariable);
  const hasWord = tokens.some((token) => /^[A-Za-z]{3,}/.test(token));
  if (!hasVariable || hasWord) return createText(text);
  return createRow(
    ...tokens.map((token, index) => {
      const isMeterUnit = token === 'm' && /\d $/.test(tokens[index - 1] ?? '');
      return isVariable(token) && !isMeterUnit ? createSymbol(token) : createText(token);
    }),
  );
}

function isVariable(token: string): boolean {
  return /^[A-Za-zΑ-ω]$/.test(token);
}
