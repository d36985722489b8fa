export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;
export const RADII = { field: 12, button: 14, card: 16, sheet: 24 } as const;
export const MIN_TOUCH_SIZE = 44;
export const ANIMATION_DURATION_MS = 200;
/** The largest system font scale that text follows. */
export const MAX_FONT_SCALE = 2;
/** The largest scale of icons, and of the bars around the canvas, which would otherwise cover it. */
export const MAX_BAR_FONT_SCALE = 1.3;
/** The widest column of text and controls on a tablet. */
export const MAX_CONTENT_WIDTH = 560;

export const SHADOWS = {
  control: '0 1px 3px rgba(23, 27, 38, 0.14)',
  floating: '0 2px 12px rgba(23, 27, 38, 0.1)',
  panel: '0 -2px 16px rgba(23, 27, 38, 0.09)',
} as const;
