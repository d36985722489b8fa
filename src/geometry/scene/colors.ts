import { PALETTES } from './palette';
import type { ColorScheme } from './palette';

/** The colours that the Style panel offers. Shapes store `color`; a dark background shows `darkColor`. */
export const SWATCHES = [
  { name: 'Black', color: '#171B26', darkColor: '#F1F2F5' },
  { name: 'Blue', color: '#2450D8', darkColor: '#8AA8FF' },
  { name: 'Teal', color: '#0F766E', darkColor: '#5EDBCB' },
  { name: 'Green', color: '#4D7C0F', darkColor: '#A9D968' },
  { name: 'Orange', color: '#C2410C', darkColor: '#FF9D66' },
  { name: 'Pink', color: '#BE185D', darkColor: '#FF8FBC' },
  { name: 'Violet', color: '#7C3AED', darkColor: '#BFA3FF' },
] as const;

export const FILL_OPACITY = 0.09;

/** A custom colour on a dark background is lightened until it is as legible as text. */
const MIN_DARK_CONTRAST = 4.5;
/** On a light background, which exports use, the chosen colour is kept unless it would disappear. */
const MIN_LIGHT_CONTRAST = 1.25;
const MIX_STEP = 0.05;

const resolvedColors: Record<ColorScheme, Map<string, string>> = {
  light: new Map(),
  dark: new Map(SWATCHES.map(({ color, darkColor }) => [color, darkColor])),
};

/** The colour that shows the stored `#RRGGBB` `color` on the background of `scheme`. */
export function resolveColor(color: string, scheme: ColorScheme): string {
  const cachedColor = resolvedColors[scheme].get(color);
  if (cachedColor !== undefined) return cachedColor;
  const upperCaseColor = color.toUpperCase();
  const resolvedColor =
    resolvedColors[scheme].get(upperCaseColor) ?? raiseContrast(upperCaseColor, scheme);
  resolvedColors[scheme].set(color, resolvedColor);
  return resolvedColor;
}

function raiseContrast(color: string, scheme: ColorScheme): string {
  const isDark = scheme === 'dark';
  const minContrast = isDark ? MIN_DARK_CONTRAST : MIN_LIGHT_CONTRAST;
  let adjustedColor = color;
  while (getContrastRatio(adjustedColor, PALETTES[scheme].canvasBackground) < minContrast) {
    adjustedColor = mixColors(adjustedColor, isDark ? '#FFFFFF' : '#000000', MIX_STEP);
  }
  return adjustedColor;
}

/** Moves `color` towards `target` by `ratio`, from 0 to 1. */
export function mixColors(color: string, target: string, ratio: number): string {
  const targetChannels = parseChannels(target);
  const digits = parseChannels(color).map((channel, index) =>
    Math.round(channel + ((targetChannels[index] ?? 0) - channel) * ratio)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('').toUpperCase()}`;
}

/** The WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(color).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}
