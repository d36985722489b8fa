import { FontHinting, Skia } from '@shopify/react-native-skia';
import type {
  SkCanvas,
  SkFont,
  SkPaint,
  SkParagraph,
  SkTypeface,
} from '@shopify/react-native-skia';

import type { TextNode } from '../../../geometry/scene/scene-node';
import { mapFonts } from '../../../geometry/scene/text-metrics';
import type { FontFiles, FontKey, MeasureText } from '../../../geometry/scene/text-metrics';

export interface TextPainter {
  readonly measureText: MeasureText;
  readonly drawText: (canvas: SkCanvas, node: TextNode, paint: SkPaint) => void;
}

const MEASUREMENT_FONT_SIZE = 100;
const MAX_CACHED_TEXT_COUNT = 1000;
const UNLIMITED_WIDTH = 1e6;
const MISSING_GLYPH_ID = 0;

export function createTextPainter(fontFiles: FontFiles): TextPainter {
  const typefaces = mapFonts((fontKey) => createTypeface(fontFiles[fontKey], fontKey));
  const fonts = mapFonts((fontKey) => createFont(typefaces[fontKey]));
  const fontSizes: Record<FontKey, number> = mapFonts(() => MEASUREMENT_FONT_SIZE);
  /** In em, by character. NaN marks a glyph that the font lacks. */
  const advances = mapFonts(() => new Map<string, number>());
  /** In em, by text, for the texts that need a fallback font. */
  const paragraphWidths = mapFonts(() => new Map<string, number>());
  const fontProvider = Skia.TypefaceFontProvider.Make();
  for (const [fontKey, typeface] of Object.entries(typefaces)) {
    fontProvider.registerFont(typeface, fontKey);
  }

  /** A paragraph falls back to the other bundled fonts, then to the system's. */
  function createParagraph(node: Omit<TextNode, 'kind' | 'x' | 'y'>): SkParagraph {
    const builder = Skia.ParagraphBuilder.Make({ maxLines: 1 }, fontProvider);
    builder.pushStyle({
      fontFamilies: [node.font, 'sans', 'serif'],
      fontSize: node.fontSize,
      color: Skia.Color(node.color),
    });
    const paragraph = builder.addText(node.text).build();
    paragraph.layout(UNLIMITED_WIDTH);
    return paragraph;
  }

  /** The shared font, which is valid until the next call. */
  function getFont(fontKey: FontKey, fontSize: number): SkFont {
    if (fontSizes[fontKey] !== fontSize) fonts[fontKey].setSize(fontSize);
    fontSizes[fontKey] = fontSize;
    return fonts[fontKey];
  }

  function measureAdvance(character: string, fontKey: FontKey): number {
    const font = getFont(fontKey, MEASUREMENT_FONT_SIZE);
    const glyphIds = font.getGlyphIDs(character);
    const width = glyphIds.includes(MISSING_GLYPH_ID) ? NaN : font.getGlyphWidths(glyphIds)[0];
    const advance = (width ?? 0) / MEASUREMENT_FONT_SIZE;
    advances[fontKey].set(character, advance);
    return advance;
  }

  /** A plain font does not kern. NaN when it lacks a glyph, which it would draw as an empty box. */
  function sumAdvances(text: string, fontKey: FontKey): number {
    const fontAdvances = advances[fontKey];
    let width = 0;
    for (const character of text) {
      width += fontAdvances.get(character) ?? measureAdvance(character, fontKey);
    }
    return width;
  }

  function measureParagraph(text: string, fontKey: FontKey): number {
    const cache = paragraphWidths[fontKey];
    const cachedWidth = cache.get(text);
    if (cachedWidth !== undefined) return cachedWidth;
    const fontSize = MEASUREMENT_FONT_SIZE;
    const paragraph = createParagraph({ text, font: fontKey, fontSize, color: '#000000' });
    const width = paragraph.getMaxIntrinsicWidth() / fontSize;
    paragraph.dispose();
    if (cache.size >= MAX_CACHED_TEXT_COUNT) cache.clear();
    cache.set(text, width);
    return width;
  }

  function measureText(text: string, fontKey: FontKey, fontSize: number): number {
    const width = sumAdvances(text, fontKey);
    return (Number.isNaN(width) ? measureParagraph(text, fontKey) : width) * fontSize;
  }

  function drawText(canvas: SkCanvas, node: TextNode, paint: SkPaint): void {
    if (Number.isNaN(sumAdvances(node.text, node.font))) {
      const paragraph = createParagraph(node);
      paragraph.paint(canvas, node.x, node.y - (paragraph.getLineMetrics()[0]?.baseline ?? 0));
      paragraph.dispose();
    } else {
      canvas.drawText(node.text, node.x, node.y, paint, getFont(node.font, node.fontSize));
    }
  }

  return { measureText, drawText };
}

function createTypeface(bytes: Uint8Array, fontKey: FontKey): SkTypeface {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
  if (!typeface) throw new Error(`The file of font "${fontKey}" is not a valid typeface.`);
  return typeface;
}

/** Unhinted, linear metrics keep a text's width proportional to its size at every scale. */
function createFont(typeface: SkTypeface): SkFont {
  const font = Skia.Font(typeface, MEASUREMENT_FONT_SIZE);
  font.setHinting(FontHinting.None);
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  return font;
}
