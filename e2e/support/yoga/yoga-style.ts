import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';
import type { Node } from 'yoga-layout/load';

type Length = number | `${number}%` | undefined;

const EDGES = { top: Edge.Top, right: Edge.Right, bottom: Edge.Bottom, left: Edge.Left };
const DIRECTIONS: Readonly<Record<string, FlexDirection>> = {
  row: FlexDirection.Row,
  'row-reverse': FlexDirection.RowReverse,
  'column-reverse': FlexDirection.ColumnReverse,
};
const WRAPS: Readonly<Record<string, Wrap>> = { wrap: Wrap.Wrap, 'wrap-reverse': Wrap.WrapReverse };
const ALIGNMENTS: Readonly<Record<string, Align>> = {
  'flex-start': Align.FlexStart,
  center: Align.Center,
  'flex-end': Align.FlexEnd,
  stretch: Align.Stretch,
  'space-between': Align.SpaceBetween,
};
const JUSTIFICATIONS: Readonly<Record<string, Justify>> = {
  center: Justify.Center,
  'flex-end': Justify.FlexEnd,
  'space-between': Justify.SpaceBetween,
  'space-around': Justify.SpaceAround,
};

/** Undefined for a keyword such as `auto` or `none`. */
function parseLength(text: string): Length {
  const value = parseFloat(text);
  if (Number.isNaN(value)) return undefined;
  return text.endsWith('%') ? `${value}%` : value;
}

/** Gives `node` the React Native style that react-native-web has turned into `element`'s CSS. */
export function copyStyle(element: Element, node: Node): void {
  // Unlike `getComputedStyle`, this keeps percentages and `auto` unresolved.
  const styleMap = element.computedStyleMap();
  const getValue = (property: string): string => String(styleMap.get(property));
  const getLength = (property: string): Length => parseLength(getValue(property));

  node.setFlexDirection(DIRECTIONS[getValue('flex-direction')] ?? FlexDirection.Column);
  node.setFlexWrap(WRAPS[getValue('flex-wrap')] ?? Wrap.NoWrap);
  node.setJustifyContent(JUSTIFICATIONS[getValue('justify-content')] ?? Justify.FlexStart);
  node.setAlignItems(ALIGNMENTS[getValue('align-items')] ?? Align.Stretch);
  node.setAlignSelf(ALIGNMENTS[getValue('align-self')] ?? Align.Auto);
  node.setAlignContent(ALIGNMENTS[getValue('align-content')] ?? Align.FlexStart);
  node.setGap(Gutter.Row, getLength('row-gap'));
  node.setGap(Gutter.Column, getLength('column-gap'));

  // A basis of 0% comes from the `flex` shorthand, which Yoga expands differently.
  if (getValue('flex-basis') === '0%') {
    node.setFlex(Number(getValue('flex-grow')));
  } else {
    node.setFlexGrow(Number(getValue('flex-grow')));
    node.setFlexShrink(Number(getValue('flex-shrink')));
    node.setFlexBasis(getLength('flex-basis') ?? 'auto');
  }

  node.setWidth(getLength('width') ?? 'auto');
  node.setHeight(getLength('height') ?? 'auto');
  node.setMinWidth(getLength('min-width') || undefined);
  node.setMinHeight(getLength('min-height') || undefined);
  node.setMaxWidth(getLength('max-width'));
  node.setMaxHeight(getLength('max-height'));
  node.setAspectRatio(parseFloat(getValue('aspect-ratio')) || undefined);

  if (getValue('position') === 'absolute') node.setPositionType(PositionType.Absolute);
  if (/auto|scroll/.test(getValue('overflow'))) node.setOverflow(Overflow.Scroll);
  for (const [side, edge] of Object.entries(EDGES)) {
    node.setPosition(edge, getLength(side));
    node.setMargin(edge, getLength(`margin-${side}`) ?? 'auto');
    node.setPadding(edge, getLength(`padding-${side}`));
    if (getValue(`border-${side}-style`) !== 'none') {
      node.setBorder(edge, parseFloat(getValue(`border-${side}-width`)));
    }
  }
}
