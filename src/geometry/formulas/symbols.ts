import { memoizeByText } from '../figures/memoize';
import { getDefaultVertexName } from '../figures/vertex-names';
import { createSymbol, createText } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import type { Quantity, ShapeParameters } from './shape-parameters';

type VertexNames = readonly string[] | null | undefined;

const MAX_NAMED_ANGLE_COUNT = 4;

/** Returns a function that typesets a symbol such as `h_a`, renamed for `vertexNames`. */
export function createSymbolFormatter(
  parameters: ShapeParameters,
  vertexNames: VertexNames,
): (symbol: string) => MathNode {
  if (!vertexNames) return getDefaultSymbolNode;
  const names = getSymbolNames(parameters, vertexNames);
  return (symbol) => createSymbolNode(symbol, names);
}

/** Returns the label of `quantity`, whose last word may be a symbol that depends on `vertexNames`. */
export function getQuantityLabel(
  parameters: ShapeParameters,
  quantity: Quantity,
  vertexNames: VertexNames,
): string {
  if (!vertexNames) return quantity.label;
  const names = getSymbolNames(parameters, vertexNames);
  return quantity.label.replace(/\S+$/, (word) => names[word] ?? word);
}

export const getDefaultSymbolNode = memoizeByText((symbol) => createSymbolNode(symbol, {}));

function createSymbolNode(symbol: string, names: Readonly<Record<string, string>>): MathNode {
  if (symbol === 'Area') return createText(symbol);
  const [name = symbol, subscript] = symbol.split('_').map((part) => names[part] ?? part);
  return createSymbol(name, subscript);
}

function getSymbolNames(
  parameters: ShapeParameters,
  vertexNames: readonly string[],
): Readonly<Record<string, string>> {
  const names: Record<string, string> = { ...parameters.renameSymbols?.(vertexNames) };
  vertexNames.slice(0, MAX_NAMED_ANGLE_COUNT).forEach((name, index) => {
    names[getDefaultVertexName(index)] = name;
  });
  return names;
}
