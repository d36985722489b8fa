import { createPickedFile } from '../../../test/fakes/fake-files';
import { FakeStorage } from '../../../test/fakes/fake-storage';
import { launchLibrary, relaunchLibrary } from '../../../test/store/launch-library';
import { createTestDrawing, createFileText } from '../../../test/store/stored-drawings';
import type { Drawing } from '../../geometry/model/drawing';
import { createShape } from '../../geometry/model/shape';
import { createIndexEntry } from '../persistence/drawing-index';
import { importFile } from './file-import';
import { requireDrawing, type Library } from './library';
import { deleteDrawing } from './library-actions';
import { saveDrawings, stageDrawing, stageNewDrawing } from './saving';

function editDrawing(drawing: Drawing): Drawing {
  return createTestDrawing({
    ...drawing,
    title: `${drawing.title}, edited`,
    updatedAt: '2021-01-01T00:00:00.000Z',
    shapes: [createShape({ id: 'circle', type: 'circle', givens: { radius: '2' } })],
  });
}

const FIRST = createTestDrawing({ id: 'first', title: 'First' });
const SECOND = createTestDrawing({ id: 'second', title: 'Second' });
const THIRD = createTestDrawing({ id: 'third', title: 'Third' });

interface Scenario {
  readonly name: string;
  readonly run: (library: Library) => Promise<unknown>;
  /** For each id, the versions that a launch may find. */
  readonly allowedVersions: Readonly<Record<string, readonly (Drawing | undefined)[]>>;
}

const SCENARIOS: readonly Scenario[] = [
  {
    name: 'saving two edited drawings',
    run: (library) => {
      stageDrawing(library, editDrawing(FIRST));
      stageDrawing(library, editDrawing(SECOND));
      return saveDrawings(library);
    },
    allowedVersions: { first: [FIRST, editDrawing(FIRST)], second: [SECOND, editDrawing(SECOND)] },
  },
  {
    name: 'saving a new drawing',
    run: (library) => {
      stageNewDrawing(library, THIRD);
      return saveDrawings(library);
    },
    allowedVersions: { first: [FIRST], second: [SECOND], third: [undefined, THIRD] },
  },
  {
    name: 'deleting a drawing',
    run: (library) => deleteDrawing(library, FIRST.id).catch(() => undefined),
    allowedVersions: { first: [FIRST, undefined], second: [SECOND] },
  },
  {
    name: 'importing a drawing',
    run: (library) => importFile(library, createPickedFile(createFileText(THIRD))),
    allowedVersions: { first: [FIRST], second: [SECOND], third: [undefined, THIRD] },
  },
];

/** More than any scenario makes, so the last runs are undisturbed. */
const MAX_CALL_COUNT = 7;
const CALL_INDEXES = Array.from({ length: MAX_CALL_COUNT }, (_, index) => index);

async function runWithFailures(
  { run }: Scenario,
  isFailingCall: (callIndex: number) => boolean,
): Promise<FakeStorage> {
  const { library, storage } = await launchLibrary([FIRST, SECOND]);
  let callCount = 0;
  storage.shouldFail = () => isFailingCall(callCount++);
  await run(library);
  expect(callCount).toBeLessThan(MAX_CALL_COUNT);
  return storage;
}

async function expectIntactDrawings(storage: FakeStorage, scenario: Scenario): Promise<void> {
  const { library } = await relaunchLibrary(storage);
  const { entries, skipReasons } = library.store.getState();
  const drawings = await Promise.all(entries.map(({ id }) => requireDrawing(library, id)));
  expect(skipReasons).toEqual([]);
  expect(entries).toEqual(drawings.map(createIndexEntry));
  for (const [id, versions] of Object.entries(scenario.allowedVersions)) {
    expect(versions).toContainEqual(drawings.find((drawing) => drawing.id === id));
  }
}

describe.each(SCENARIOS)('$name', (scenario) => {
  test.each(CALL_INDEXES)('leaves intact drawings when interrupted at call %i', async (index) => {
    const storage = await runWithFailures(scenario, (callIndex) => callIndex >= index);
    await expectIntactDrawings(storage, scenario);
  });

  test.each(CALL_INDEXES)('leaves intact drawings when call %i alone fails', async (index) => {
    const storage = await runWithFailures(scenario, (callIndex) => callIndex === index);
    await expectIntactDrawings(storage, scenario);
  });

  test('leaves intact drawings for every combination of failed calls', async () => {
    for (let mask = 0; mask < 2 ** MAX_CALL_COUNT; mask += 1) {
      const storage = await runWithFailures(scenario, (index) => (mask & (1 << index)) !== 0);
      await expectIntactDrawings(storage, scenario);
    }
  });
});

test.each(CALL_INDEXES)(
  'a launch whose call %i fails never hides a drawing silently',
  async (index) => {
    const storage = new FakeStorage();
    let callCount = 0;
    storage.shouldFail = () => callCount++ === index;

    const { library } = await launchLibrary([FIRST, SECOND], storage);

    const { status, entries, skipReasons } = library.store.getState();
    expect(status === 'failed' || entries.length + skipReasons.length === 2).toBe(true);
  },
);
