import type { ShapeStyle } from '../../geometry/model/shape';

export const COLOR_LABELS = {
  strokeColor: 'Line colour',
  fillColor: 'Fill colour',
  overlayColor: 'Overlay colour',
  annotationColor: 'Label colour',
} as const;

export type ColorKey = keyof typeof COLOR_LABELS;

/** A shape without a fill reports its line colour, which is the fill that it would get. */
export function getStyleColor(style: ShapeStyle, colorKey: ColorKey): string {
  return style[colorKey] ?? style.strokeColor;
}

/** The changes that set one colour. A fill that matches the line keeps matching it. */
export function createColorChanges(
  style: ShapeStyle,
  colorKey: ColorKey,
  color: string,
): Partial<ShapeStyle> {
  const isFillLinked = colorKey === 'strokeColor' && style.fillColor === style.strokeColor;
  return isFillLinked ? { strokeColor: color, fillColor: color } : { [colorKey]: color };
}

/** Reads three or six hexadecimal digits, with or without "#", as `#RRGGBB`; otherwise null. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([\dA-F]{3}|[\dA-F]{6})$/.exec(text.trim().toUpperCase())?.[1];
  if (digits === undefined) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
