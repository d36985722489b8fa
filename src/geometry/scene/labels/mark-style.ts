import type { ShapeStyle } from '../../model/shape';
import { mixColors, resolveColor } from '../colors';
import { PALETTES } from '../palette';
import type { ColorScheme } from '../palette';
import type { Stroke } from '../scene-node';

/** How far the colour of marks and derived angles moves towards the background's. */
const MUTED_RATIO = 0.3;

const mutedColors = { light: new Map<string, string>(), dark: new Map<string, string>() };

/** The stroke of angle arcs and right-angle marks. */
export function getMarkStroke(style: ShapeStyle, scheme: ColorScheme): Stroke {
  return { color: getMutedColor(style, scheme), width: style.annotationWidth };
}

export function getMutedColor({ annotationColor }: ShapeStyle, scheme: ColorScheme): string {
  const color =
    mutedColors[scheme].get(annotationColor) ??
    mixColors(
      resolveColor(annotationColor, scheme),
      PALETTES[scheme].canvasBackground,
      MUTED_RATIO,
    );
  mutedColors[scheme].set(annotationColor, color);
  return color;
}
