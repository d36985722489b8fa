import * as fc from 'fast-check';
import { createTestContext } from '../../../test/geometry/scene-fixtures';
import { applyRandomEdit, randomEditArbitrary } from '../../../test/store/random-edits';
import { TestEditor } from '../../../test/store/test-editor';
import type { Drawing } from '../../geometry/model/drawing';
import { parseDrawing } from '../persistence/drawing-schema';
import { buildLiveNodes } from './canvas-interaction';
import { buildLiveScenes } from './canvas-scenes';
import { redo, undo } from './history';
import { getDisplayedViewport, getSelectedFigure } from './selectors';

const RUN_COUNT = 50;
const EDIT_COUNT = 100;

const runs = fc.sample(
  fc.array(randomEditArbitrary, { minLength: EDIT_COUNT, maxLength: EDIT_COUNT }),
  { seed: 4, numRuns: RUN_COUNT },
);

/** The view, the selection's results and all that the canvas draws of it, as text. */
function describeDisplay(editor: TestEditor): string {
  const { state } = editor;
  const context = createTestContext(getDisplayedViewport(state));
  const nodes = buildLiveNodes(state, context, buildLiveScenes(state, context));
  const results = getSelectedFigure(state) && editor.results;
  return JSON.stringify([context.viewport, results, nodes], (_key, value: unknown) =>
    typeof value === 'number' && !Number.isFinite(value) ? String(value) : value,
  );
}

function getContent({ shapes, background, unit, piValue }: Drawing): Partial<Drawing> {
  return { shapes, background, unit, piValue };
}

describe.each(runs.map((edits, index) => ({ edits, index })))('random run $index', ({ edits }) => {
  const editor = new TestEditor();
  const displays: string[] = [];
  /** The drawing after each undo step, oldest first. */
  const drawings = [editor.state.drawing];

  beforeAll(() => {
    const unsubscribe = editor.store.subscribe((state, previousState) => {
      if (state.undoStack !== previousState.undoStack) drawings.push(state.drawing);
    });
    for (const edit of edits) {
      applyRandomEdit(editor, edit);
      displays.push(describeDisplay(editor));
    }
    unsubscribe();
  });

  test('never shows NaN or Infinity', () => {
    expect(displays.find((display) => /NaN|Infinity/.test(display))).toBeUndefined();
  });

  test('is restored by saving and loading', () => {
    const { drawing } = editor.state;
    expect(parseDrawing(JSON.parse(JSON.stringify(drawing)))).toEqual({ status: 'valid', drawing });
  });

  test('is restored at each step by undo and then redo', () => {
    const expectedContents = drawings.slice(-1 - editor.state.undoStack.length).map(getContent);
    for (const expectedContent of expectedContents.slice(0, -1).reverse()) {
      undo(editor.store);
      expect(getContent(editor.state.drawing)).toEqual(expectedContent);
    }
    for (const expectedContent of expectedContents.slice(1)) {
      redo(editor.store);
      expect(getContent(editor.state.drawing)).toEqual(expectedContent);
    }
  });
});
