import { fireEvent, screen } from '@testing-library/react-native';
import { createPickedFile } from '../../../test/fakes/fake-files';
import { FakeServices } from '../../../test/fakes/fake-services';
import { doublePressControl, pressControl } from '../../../test/screens/press-control';
import { advanceTime, renderApp, type RenderedApp } from '../../../test/screens/render-app';
import {
  createTestDrawing,
  getStoredDrawing,
  createFileText,
} from '../../../test/store/stored-drawings';
import { getRecordKey } from '../../store/persistence/drawing-repository';

const WASHER = createTestDrawing({ id: 'washer', title: 'Washer' });
const DESK = createTestDrawing({
  id: 'desk',
  title: 'Desk',
  updatedAt: '2021-01-01T12:00:00.000Z',
});
const WASHER_CARD = /^Washer, /;

function getCardTitles(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Actions for / })
    .map(({ props }) => String(props.accessibilityLabel).replace('Actions for ', ''));
}

function getOpenDrawing(app: RenderedApp): ReturnType<typeof getStoredDrawing> {
  return getStoredDrawing(app.services.storage, app.getPathname().split('/')[2]);
}

describe('the list', () => {
  test('shows the newest drawing first', async () => {
    await renderApp({ drawings: [WASHER, DESK] });
    expect(getCardTitles()).toEqual(['Desk', 'Washer']);
  });

  test('updates a relative time as time passes', async () => {
    await renderApp({ drawings: [{ ...WASHER, updatedAt: new Date().toISOString() }] });
    await advanceTime(120_000);
    expect(screen.getByText('2 minutes ago')).toBeOnTheScreen();
  });

  test('shows an error, not the empty state, until a retry reads the storage', async () => {
    const services = new FakeServices();
    services.storage.shouldFail = () => true;
    await renderApp({ services, drawings: [WASHER] });
    expect(screen.getByText('Couldn’t load your drawings')).toBeOnTheScreen();

    services.storage.shouldFail = () => false;
    await pressControl('Retry');

    expect(getCardTitles()).toEqual(['Washer']);
  });

  test.each([
    ['{"schemaVersion":2}', /^1 drawing not shown: made by another version/],
    ['{"schemaVersion":1', /^1 drawing not shown: damaged/],
  ])('has a notice for the skipped record %s', async (record, expectedNotice) => {
    const services = new FakeServices();
    services.storage.items.set(getRecordKey('skipped'), record);

    await renderApp({ services, drawings: [WASHER] });

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  test('offers a worked example when it is empty, which opens with its results', async () => {
    await renderApp();
    await pressControl('Open a worked example');
    expect(screen.getByRole('button', { name: /^Perimeter, 24/ })).toBeOnTheScreen();
  });

  test('adds one worked example on a double tap', async () => {
    await renderApp();
    await doublePressControl('Open a worked example');
    await pressControl('Back');
    expect(getCardTitles()).toEqual(['Worked example']);
  });
});

describe('search', () => {
  async function searchFor(query: string): Promise<void> {
    await renderApp({ drawings: [WASHER, DESK] });
    await pressControl('Search');
    await fireEvent.changeText(screen.getByLabelText('Search by title'), query);
    await advanceTime(0);
  }

  test('lists the matching titles', async () => {
    await searchFor('wash');
    expect(getCardTitles()).toEqual(['Washer']);
  });

  test('says when nothing matches', async () => {
    await searchFor('kite');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

describe('the menu of a drawing', () => {
  async function chooseAction(name: string): Promise<RenderedApp> {
    const app = await renderApp({ drawings: [WASHER, DESK] });
    await fireEvent(screen.getByRole('button', { name: WASHER_CARD }), 'longPress');
    await pressControl(name);
    return app;
  }

  test('opens from an accessibility action', async () => {
    await renderApp({ drawings: [WASHER] });
    await fireEvent(screen.getByRole('button', { name: WASHER_CARD }), 'accessibilityAction');
    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  });

  test('renames', async () => {
    await chooseAction('Rename');
    await fireEvent.changeText(screen.getByLabelText('Title'), 'M8 washer');
    await pressControl('Save');
    expect(getCardTitles()).toEqual(['M8 washer', 'Desk']);
  });

  test('duplicates', async () => {
    await chooseAction('Duplicate');
    expect(getCardTitles()).toEqual(['Washer copy', 'Desk', 'Washer']);
  });

  test('shares the drawing as a file', async () => {
    const { services } = await chooseAction('Share file');
    expect(services.sharing.sharedFiles).toMatchObject([{ fileName: 'Washer.json' }]);
  });

  test('deletes after confirmation', async () => {
    await chooseAction('Delete');
    await pressControl('Delete drawing');
    expect(getCardTitles()).toEqual(['Desk']);
  });

  test('keeps the drawing when the deletion is cancelled', async () => {
    await chooseAction('Delete');
    await pressControl('Cancel');
    expect(getCardTitles()).toEqual(['Desk', 'Washer']);
  });

  test('reports a failed deletion', async () => {
    const { services } = await chooseAction('Delete');
    services.storage.shouldFail = () => true;
    await pressControl('Delete drawing');
    expect(screen.getByText('Couldn’t delete “Washer”. Try again.')).toBeOnTheScreen();
  });
});

describe('opening a file', () => {
  async function openFile(text: string): Promise<RenderedApp> {
    const app = await renderApp();
    app.services.pickFile.mockResolvedValueOnce(createPickedFile(text));
    await pressControl('Open a file');
    return app;
  }

  test('with one drawing opens that drawing', async () => {
    const app = await openFile(createFileText(WASHER));
    expect(app.getPathname()).toBe('/drawing/washer');
  });

  test('with a backup says how many drawings it added', async () => {
    await openFile(createFileText(WASHER, DESK));
    expect(screen.getByText('Added 2 drawings.')).toBeOnTheScreen();
  });

  test('of another kind names the cause', async () => {
    await openFile('%PDF-1.7');
    expect(screen.getByText('This file isn’t an Apothem drawing or backup.')).toBeOnTheScreen();
  });
});

describe('New drawing', () => {
  test('uses the next default title and the preferred background and unit', async () => {
    const app = await renderApp({
      drawings: [{ ...WASHER, title: 'Untitled 6' }],
      preferences: { defaultBackground: 'dot', defaultUnit: 'cm' },
    });

    await pressControl('New drawing');
    await pressControl('Create');

    expect(getOpenDrawing(app)).toMatchObject({
      title: 'Untitled 7',
      background: 'dot',
      unit: 'cm',
    });
  });

  test('refuses a title of 61 characters', async () => {
    await renderApp();
    await pressControl('New drawing');

    await fireEvent.changeText(screen.getByLabelText('Title'), 'a'.repeat(61));

    expect(screen.getByText('Use at most 60 characters')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });

  test('opens the form of the starting shape over the Canvas', async () => {
    const app = await renderApp();
    await pressControl('New drawing');
    await pressControl('Circle', 'radio');
    await pressControl('Create');
    expect(app.getPathnameWithParams()).toMatch(/^\/drawing\/[\w-]+\/parameters\?type=circle$/);

    await pressControl('Close');

    expect(app.getPathname()).toMatch(/^\/drawing\/[\w-]+$/);
  });
});
