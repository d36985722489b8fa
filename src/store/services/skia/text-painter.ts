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

interface TextMetrics {
  readonly widthEm: number;
  /** True when the font lacks a glyph, which a plain Skia font would draw as an empty box. */
  readonly needsFallback: boolean;
}

const MEASUREMENT_FONT_SIZE = 100;
const MAX_CACHED_TEXT_COUNT = 5000;
const UNLIMITED_WIDTH = 1e6;
const MISSING_GLYPH_ID = 0;

export function createTextPainter(fontFiles: FontFiles): TextPainter {
  const typefaces = mapFonts((fontKey) => createTypeface(fontFiles[fontKey], fontKey));
  const fonts = mapFonts((fontKey) => createFont(typefaces[fontKey]));
  const caches = mapFonts(() => new Map<string, TextMetrics>());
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

  function computeMetrics(text: string, fontKey: FontKey): TextMetrics {
    const font = fonts[fontKey];
    const fontSize = MEASUREMENT_FONT_SIZE;
    const glyphIds = font.getGlyphIDs(text);
    if (!glyphIds.includes(MISSING_GLYPH_ID)) {
      font.setSize(fontSize);
      const width = font.getGlyphWidths(glyphIds).reduce((sum, advance) => sum + advance, 0);
      return { widthEm: width / fontSize, needsFallback: false };
    }
    const paragraph = createParagraph({ text, font: fontKey, fontSize, color: '#000000' });
    const widthEm = paragraph.getMaxIntrinsicWidth() / fontSize;
    paragraph.dispose();
    return { widthEm, needsFallback: true };
  }

  function getMetrics(text: string, fontKey: FontKey): TextMetrics {
    const cache = caches[fontKey];
    const cachedMetrics = cache.get(text);
    if (cachedMetrics) return cachedMetrics;
    if (cache.size >= MAX_CACHED_TEXT_COUNT) cache.clear();
    const metrics = computeMetrics(text, fontKey);
    cache.set(text, metrics);
    return metrics;
  }

  function drawText(canvas: SkCanvas, node: TextNode, paint: SkPaint): void {
    if (getMetrics(node.text, node.font).needsFallback) {
      const paragraph = createParagraph(node);
      paragraph.paint(canvas, node.x, node.y - (paragraph.getLineMetrics()[0]?.baseline ?? 0));
      paragraph.dispose();
    } else {
      fonts[node.font].setSize(node.fontSize);
      canvas.drawText(node.text, node.x, node.y, paint, fonts[node.font]);
    }
  }

  return {
    measureText: (text, fontKey, fontSize) => getMetrics(text, fontKey).widthEm * fontSize,
    drawText,
  };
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
