/** The bundled typefaces: Inter 400 and 500, and STIX Two Text upright and italic. */
export type FontKey = 'sans' | 'sansMedium' | 'serif' | 'serifItalic';

/** Returns the advance width of `text` in points. */
export type MeasureText = (text: string, font: FontKey, fontSize: number) => number;
