import { getUnitFactor } from '../../input/units';
import type { Unit } from '../../model/drawing';
import { formatPathData, roundCoordinate } from '../scene-node';
import type { PathNode, SceneNode, TextNode } from '../scene-node';
import type { FontKey, MeasureText } from '../text-metrics';
import type { ExportScene } from './export-scene';

export interface SvgOptions {
  readonly title: string;
  /** With a unit, the document's width and height make the figures measure their true size. */
  readonly unit: Unit;
  readonly measureText: MeasureText;
  /** Returns the font's TrueType file in Base64. */
  readonly encodeFont: (font: FontKey) => string;
}

type Attributes = Readonly<Record<string, string | number | undefined>>;

/** The fallbacks serve programs that ignore embedded fonts. */
const FONT_FACES = {
  sans: {
    family: 'Inter',
    fallbacks: 'Helvetica, Arial, sans-serif',
    weight: 400,
    style: 'normal',
  },
  sansMedium: {
    family: 'Inter',
    fallbacks: 'Helvetica, Arial, sans-serif',
    weight: 500,
    style: 'normal',
  },
  serif: {
    family: 'STIX Two Text',
    fallbacks: "'Times New Roman', serif",
    weight: 400,
    style: 'normal',
  },
  serifItalic: {
    family: 'STIX Two Text',
    fallbacks: "'Times New Roman', serif",
    weight: 400,
    style: 'italic',
  },
} as const satisfies Record<FontKey, object>;

/** Skia sets each glyph at its plain advance, so the SVG must neither kern nor substitute. */
const TEXT_RULE =
  'text{white-space:pre;font-kerning:none;font-variant-ligatures:none;text-rendering:geometricPrecision}';
const IMPERIAL_UNITS: readonly Unit[] = ['in', 'ft', 'yd'];
const CLIP_PATH_ID = 'figure-area';

/** A self-contained SVG document that looks like the PNG of `scene`. */
export function serializeSceneToSvg(scene: ExportScene, options: SvgOptions): string {
  const { width, height, nodes, caption } = scene;
  const serializeNodes = (list: readonly SceneNode[]): string[] =>
    list.map((node) =>
      node.kind === 'path' ? serializePath(node) : serializeText(node, options.measureText),
    );
  const rootAttributes = serializeAttributes({
    xmlns: 'http://www.w3.org/2000/svg',
    width: formatDocumentLength(width, scene, options.unit),
    height: formatDocumentLength(height, scene, options.unit),
    viewBox: `0 0 ${width} ${height}`,
    'fill-rule': 'evenodd',
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
    'xml:space': 'preserve',
  });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<svg${rootAttributes}>`,
    `<title>${escapeXml(options.title)}</title>`,
    `<style>${TEXT_RULE}${serializeFontFaces(nodes.concat(caption?.nodes ?? []), options)}</style>`,
    `<clipPath id="${CLIP_PATH_ID}"><rect width="${width}" height="${caption?.top ?? height}"/></clipPath>`,
    `<g clip-path="url(#${CLIP_PATH_ID})">`,
    ...serializeNodes(nodes),
    '</g>',
    ...serializeNodes(caption?.nodes ?? []),
    '</svg>\n',
  ].join('\n');
}

/** A length of the document: in millimetres or inches with a unit, and in pixels without. */
function formatDocumentLength(points: number, { pointsPerUnit }: ExportScene, unit: Unit): string {
  if (unit === 'none') return String(points);
  const documentUnit = IMPERIAL_UNITS.includes(unit) ? 'in' : 'mm';
  const length = (points / pointsPerUnit) * getUnitFactor(unit, documentUnit, 'length').float;
  return `${Number(length.toPrecision(10))}${documentUnit}`;
}

function serializeFontFaces(nodes: readonly SceneNode[], { encodeFont }: SvgOptions): string {
  const fonts = new Set(nodes.flatMap((node) => (node.kind === 'text' ? [node.font] : [])));
  return Array.from(fonts, (font) => {
    const { family, weight, style } = FONT_FACES[font];
    const source = `url(data:font/ttf;base64,${encodeFont(font)})`;
    return `@font-face{font-family:'${family}';font-weight:${weight};font-style:${style};src:${source}}`;
  }).join('');
}

function serializePath({ commands, fill, stroke }: PathNode): string {
  const attributes = serializeAttributes({
    d: formatPathData(commands),
    fill: fill?.color ?? 'none',
    'fill-opacity': fill?.opacity,
    stroke: stroke?.color,
    'stroke-opacity': stroke?.opacity,
    'stroke-width': stroke?.width,
    'stroke-dasharray': stroke?.dash?.map((length) => Number(length.toFixed(4))).join(' '),
  });
  return `<path${attributes}/>`;
}

function serializeText(node: TextNode, measureText: MeasureText): string {
  const { text, font, fontSize } = node;
  const { family, fallbacks, weight, style } = FONT_FACES[font];
  const attributes = serializeAttributes({
    x: node.x,
    y: node.y,
    // Keeps the layout where a fallback font has other widths.
    textLength: measureText(text, font, fontSize),
    fill: node.color,
    'font-family': `'${family}', ${fallbacks}`,
    'font-size': fontSize,
    'font-weight': weight,
    'font-style': style,
  });
  return `<text${attributes}>${escapeXml(text)}</text>`;
}

function serializeAttributes(attributes: Attributes): string {
  return Object.entries(attributes)
    .map(([name, value]) => {
      if (value === undefined) return '';
      return ` ${name}="${typeof value === 'number' ? roundCoordinate(value) : escapeXml(value)}"`;
    })
    .join('');
}

/** Also removes the code points that XML 1.0 forbids, such as control characters. */
function escapeXml(text: string): string {
  return text
    .replace(/[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/"/g, '&quot;');
}
