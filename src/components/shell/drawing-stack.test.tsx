import { screen } from '@testing-library/react-native';
import { FakeServices } from '../../../test/fakes/fake-services';
import { createTestPainter } from '../../../test/painting/test-painter';
import { tapCanvasAt } from '../../../test/screens/canvas-gestures';
import { doublePressControl, pressControl } from '../../../test/screens/press-control';
import {
  advanceTime,
  readSavedDrawing,
  renderApp,
  renderDrawing,
  readSavedShapes,
  type RenderedApp,
} from '../../../test/screens/render-app';
import {
  createTestDrawing,
  getStoredDrawing,
  TEST_DRAWING_ID,
} from '../../../test/store/stored-drawings';
import { createShape } from '../../geometry/model/shape';
import { AUTOSAVE_DELAY_MS } from '../../store/library/autosave';
import { getRecordKey } from '../../store/persistence/drawing-repository';

const CIRCLE = createShape({ id: 'circle', type: 'circle', givens: { radius: '2' } });

async function openSelectedCircle(services = new FakeServices()): Promise<RenderedApp> {
  const app = await renderDrawing({ shapes: [CIRCLE] }, { services });
  await tapCanvasAt([0, 1]);
  return app;
}

describe('saving', () => {
  test('happens on leaving the Canvas', async () => {
    const { services } = await openSelectedCircle();
    await pressControl('Duplicate');

    await pressControl('Back');

    expect(getStoredDrawing(services.storage).shapes).toHaveLength(2);
  });

  test('happens when the app becomes inactive', async () => {
    const { services } = await openSelectedCircle();
    await pressControl('Duplicate');

    services.setAppState(false);
    await advanceTime(0);

    expect(getStoredDrawing(services.storage).shapes).toHaveLength(2);
  });

  test('does not count opening a drawing and moving its view as an edit', async () => {
    const { services } = await openSelectedCircle();
    await pressControl('Fit');
    await pressControl('Back');

    expect((await readSavedDrawing(services)).updatedAt).toBe(createTestDrawing().updatedAt);
  });
});

describe('a failed save', () => {
  async function failSave(): Promise<FakeServices> {
    const { services } = await openSelectedCircle();
    services.storage.shouldFail = (method) => method === 'setItem';
    await pressControl('Duplicate');
    await advanceTime(AUTOSAVE_DELAY_MS);
    return services;
  }

  test('shows a banner on the Canvas until a retry succeeds', async () => {
    const { storage } = await failSave();
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();

    storage.shouldFail = () => false;
    await pressControl('Retry');

    expect(screen.queryByText('Couldn’t save')).toBeNull();
  });

  test('can be retried from the Gallery', async () => {
    const { storage } = await failSave();
    await pressControl('Back');

    storage.shouldFail = () => false;
    await pressControl('Retry');

    expect(getStoredDrawing(storage).shapes).toHaveLength(2);
  });
});

describe('a drawing that cannot be opened', () => {
  test('says that it is missing', async () => {
    await renderApp({ url: '/drawing/deleted' });
    expect(screen.getByText(/It may have been deleted/)).toBeOnTheScreen();
  });

  test('opens on retry after a failed read', async () => {
    const services = new FakeServices();
    services.storage.shouldFail = (_, key) => key === getRecordKey(createTestDrawing().id);
    await renderDrawing({}, { services });

    services.storage.shouldFail = () => false;
    await pressControl('Retry');

    expect(screen.getByRole('button', { name: 'Add shape' })).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => jest.mocked(console.error).mockRestore());

  /** Makes one edit that renders and is not yet saved, then one that fails to render. */
  async function failRendering(): Promise<FakeServices> {
    const services = new FakeServices();
    const painter = createTestPainter();
    const recordPicture = jest.fn(painter.recordPicture);
    services.loadPainter.mockResolvedValue({ ...painter, recordPicture });
    await openSelectedCircle(services);
    await pressControl('Duplicate');
    recordPicture.mockImplementation(() => {
      throw new Error('Simulated render error.');
    });
    await pressControl('Duplicate');
    recordPicture.mockImplementation(painter.recordPicture);
    return services;
  }

  test('shows the recovery screen, which returns to the Canvas', async () => {
    await failRendering();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Add shape' })).toBeOnTheScreen();
  });

  test('leaves a way back to the Gallery', async () => {
    await failRendering();
    await pressControl('Back to drawings');
    expect(screen.getByRole('heading', { name: 'Drawings' })).toBeOnTheScreen();
  });

  test('saves the edits before it, but not the edit that caused it', async () => {
    const services = await failRendering();
    expect(await readSavedShapes(services)).toHaveLength(2);
  });

  test('at launch can be retried', async () => {
    const services = new FakeServices();
    services.loadPainter.mockRejectedValueOnce(new Error('Simulated font error.'));
    await renderApp({ services });

    await pressControl('Try again');

    expect(screen.getByText('No drawings yet')).toBeOnTheScreen();
  });
});

test('a double tap on a sheet’s Close button stays on the Canvas', async () => {
  const app = await renderDrawing();
  await pressControl('Add shape');
  await doublePressControl('Close');
  expect(app.getPathname()).toBe(`/drawing/${TEST_DRAWING_ID}`);
});
