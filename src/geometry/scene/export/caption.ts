import type { Figure } from '../../figures/figure';
import { getFigureTitle } from '../../figures/figure-title';
import type { NumberFormat } from '../../model/display-options';
import { layoutMathLines } from '../../notation/line-breaking';
import type { MathBox } from '../../notation/math-box';
import { createOperator, createRow, createText } from '../../notation/math-builders';
import type { MathNode } from '../../notation/math-node';
import type { ResultRow, ValueDisplay } from '../../results/result-row';
import { getSummaryRows } from '../../results/result-rows';
import { appendMathNodes } from '../math-nodes';
import { PALETTES } from '../palette';
import { createRectangleCommands } from '../path-commands';
import type { SceneContext } from '../scene-context';
import type { Scene, SceneNode } from '../scene-node';

/** Boxes on one baseline: one at the left margin and, where it fits, one at the right margin. */
interface CaptionLine {
  readonly boxes: readonly MathBox[];
  readonly isMuted: boolean;
}

const PADDING = 16;
const MAX_TEXT_WIDTH = 560;
const LINE_GAP = 8;
const COLUMN_GAP = 24;
const VALUE_FONT_SIZE = 16;
const NOTE_FONT_SIZE = 12;
const MAX_FIGURE_COUNT = 8;

/** Extends `scene` downwards with the main results of `figures`. */
export function appendCaption(
  scene: Scene,
  figures: readonly Figure[],
  context: SceneContext,
  isOpaque: boolean,
): Scene {
  if (figures.length === 0) return scene;
  const { width, height: top } = scene;
  const palette = PALETTES[context.scheme];
  const textWidth = Math.min(MAX_TEXT_WIDTH, width - 2 * PADDING);
  const textNodes: SceneNode[] = [];
  let y = top + PADDING - LINE_GAP;
  for (const { boxes, isMuted } of layoutLines(figures, textWidth, context)) {
    const isNextFigure = isMuted && textNodes.length > 0;
    y += (isNextFigure ? 1.5 : 1) * LINE_GAP + Math.max(...boxes.map(({ ascent }) => ascent));
    for (const [index, box] of boxes.entries()) {
      const x = index === 0 ? PADDING : PADDING + textWidth - box.width;
      appendMathNodes(textNodes, box, { x, y }, isMuted ? palette.textMuted : palette.text);
    }
    y += Math.max(...boxes.map(({ descent }) => descent));
  }
  const height = Math.ceil(y + PADDING - 2);
  const createBand = (bottom: number, color: string): SceneNode => ({
    kind: 'path',
    commands: createRectangleCommands({ left: 0, top, right: width, bottom }),
    fill: { color },
  });
  const bands = isOpaque
    ? [createBand(height, palette.canvasBackground), createBand(top + 1, palette.border)]
    : [];
  return { ...scene, height, caption: { top, nodes: bands.concat(textNodes) } };
}

function layoutLines(
  figures: readonly Figure[],
  maxWidth: number,
  { displayOptions, measureText }: SceneContext,
): CaptionLine[] {
  const layoutNote = (text: string): CaptionLine => {
    const style = { font: 'sansMedium', fontSize: NOTE_FONT_SIZE, measureText } as const;
    return { boxes: [layoutMathLines(createWords(text), style, maxWidth)], isMuted: true };
  };
  const lines = figures.slice(0, MAX_FIGURE_COUNT).flatMap((figure) => {
    const boxes = getSummaryRows(figure, displayOptions).map((row) =>
      layoutMathLines(
        createRowContent(row, displayOptions.numberFormat),
        { fontSize: VALUE_FONT_SIZE, measureText },
        maxWidth,
      ),
    );
    const totalWidth = boxes.reduce((sum, box) => sum + box.width, COLUMN_GAP);
    const rows = totalWidth <= maxWidth && boxes.length === 2 ? [boxes] : boxes.map((box) => [box]);
    const valueLines = rows.map((row) => ({ boxes: row, isMuted: false }));
    const hasTitle = figures.length > 1 || figure.shape.label !== null;
    return hasTitle ? [layoutNote(getFigureTitle(figure)), ...valueLines] : valueLines;
  });
  const omittedCount = figures.length - MAX_FIGURE_COUNT;
  if (omittedCount <= 0) return lines;
  return lines.concat(
    layoutNote(`and ${omittedCount} more ${omittedCount === 1 ? 'shape' : 'shapes'}`),
  );
}

/** "Area = 12√5 ≈ 26.833 cm²", followed by the row's notes, such as the value used for π. */
function createRowContent(row: ResultRow, numberFormat: NumberFormat): MathNode {
  const display = row.getDisplay();
  if (display.kind === 'reason') return createWords(`${row.label}: ${display.reason}`);
  const { unitText, notes } = display;
  return createRow(
    createText(row.label),
    createRelationChain(display, numberFormat),
    ...(unitText === '' ? [] : [createText(` ${unitText}`)]),
    ...notes.map((note) => createRow(createText(' ('), note, createText(')'))),
  );
}

/** The value in the selected format after its true relation, and after an exact form its decimal. */
function createRelationChain(
  { chain, primary }: ValueDisplay,
  numberFormat: NumberFormat,
): MathNode {
  if (chain?.kind !== 'row') return createRow(createText(' '), primary);
  const roundingIndex = chain.children.findIndex(
    (node) => node.kind === 'operator' && node.symbol === '≈',
  );
  if (roundingIndex < 0) return createRow(createOperator('='), primary);
  return numberFormat === 'fraction' ? chain : createRow(...chain.children.slice(roundingIndex));
}

/** One node for each word, so that a long text can break between them. */
function createWords(text: string): MathNode {
  return createRow(...(text.match(/\S+\s*/g) ?? []).map(createText));
}
