export type ColorScheme = 'light' | 'dark';

/** The design's colour tokens, shared by the scene and the interface. */
export const PALETTES = {
  light: {
    background: '#F5F5F1',
    surface: '#FFFFFF',
    surfaceMuted: '#EFEFEA',
    paper: '#FDFCF9',
    gridMinor: '#EEEDE6',
    gridMajor: '#DEDDD4',
    axis: '#8B8F9A',
    border: '#E2E2DB',
    text: '#171B26',
    textMuted: '#5F6573',
    accent: '#2450D8',
    onAccent: '#FFFFFF',
    accentMuted: '#E7EDFD',
    overlay: '#C2410C',
    danger: '#C0262D',
    dangerMuted: '#FDECEC',
    warning: '#8A5A00',
    warningMuted: '#FFF3D6',
  },
  dark: {
    background: '#0F1116',
    surface: '#1B1E26',
    surfaceMuted: '#272B35',
    paper: '#13151B',
    gridMinor: '#1C1F27',
    gridMajor: '#292D38',
    axis: '#6C7280',
    border: '#30343F',
    text: '#F1F2F5',
    textMuted: '#A3A9B6',
    accent: '#8AA8FF',
    onAccent: '#0F1116',
    accentMuted: '#222C49',
    overlay: '#FF9D66',
    danger: '#FF8F8F',
    dangerMuted: '#3A1E22',
    warning: '#F5C65C',
    warningMuted: '#382D12',
  },
} as const satisfies Record<ColorScheme, Record<string, string>>;

export type Palette = Readonly<Record<keyof typeof PALETTES.light, string>>;
