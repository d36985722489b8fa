/** The bundled typefaces: Inter 400 and 500, and STIX Two Text upright and italic. */
export type FontKey = 'sans' | 'sansMedium' | 'serif' | 'serifItalic';

/** Returns the advance width of `text` in points. */
export type MeasureText = (text: string, font: FontKey, fontSize: number) => number;

/** The TrueType file of each font. */
export type FontFiles = Readonly<Record<FontKey, Uint8Array>>;

export function mapFonts<Value>(getValue: (font: FontKey) => Value): Record<FontKey, Value> {
  return {
    sans: getValue('sans'),
    sansMedium: getValue('sansMedium'),
    serif: getValue('serif'),
    serifItalic: getValue('serifItalic'),
  };
}
