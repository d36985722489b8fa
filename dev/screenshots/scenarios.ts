import type { DeviceName } from '../../e2e/support/devices';
import {
  chooseOption,
  fillFields,
  pickFile,
  tapCanvas,
  tapControl,
  waitForText,
  waitUntilSettled,
  type Step,
} from '../../e2e/support/steps';
import { writeRecord } from '../../e2e/support/stored-records';
import { createDrawing } from '../../src/geometry/model/drawing';

interface Scenario {
  readonly url: string;
  /** The devices on which a control covers a point of the canvas that a step taps. */
  readonly skippedDevices?: readonly DeviceName[];
  /** The steps that lead to each state from the one before it. A string taps that button. */
  readonly states: Readonly<Record<string, readonly (Step | string)[]>>;
}

const DISCARD_FORM = ['Close', 'Discard'];
const OPEN_SHAPES = ['More', tapControl(/^Shapes/)];
const SHOW_FRACTIONS = chooseOption('Fraction');

/** The wide layout always shows the list, and has no button for it. */
function tapIfPresent(name: string): Step {
  return async (page) => {
    await page.getByRole('radio', { name: 'Fraction' }).waitFor();
    const button = page.getByRole('button', { name });
    if (await button.isVisible()) await button.tap();
  };
}
const EXPAND_RESULTS = tapIfPresent('Steps and all results');
const COLLAPSE_RESULTS = tapIfPresent('Hide steps');

function selectShape(title: RegExp): (Step | string)[] {
  return [...OPEN_SHAPES, chooseOption(title)];
}

function openRow(label: RegExp): Step {
  return async (page) => {
    const row = page.getByRole('button', { name: label }).last();
    if ((await row.getAttribute('aria-expanded')) !== 'true') await row.tap();
  };
}

const waitForThumbnails: Step = async (page) => {
  await page.locator('img').first().waitFor();
  let imageCount;
  do {
    imageCount = await page.locator('img').count();
    await waitUntilSettled(page);
  } while ((await page.locator('img').count()) > imageCount);
};

const relaunchWithCorruptRecord: Step = async (page) => {
  await writeRecord(page, createDrawing({ id: 'corrupt', title: 'Corrupt', createdAt: 'invalid' }));
  await page.reload();
};

export const SCENARIOS: Readonly<Record<string, Scenario>> = {
  'first-run': {
    url: '/',
    states: {
      'empty-gallery': [waitForText('No drawings yet')],
      'new-drawing': ['New drawing'],
      'empty-canvas': ['Create', waitForText('Start with a shape')],
      'overlays-without-shape': ['Overlays'],
      draw: ['Close', 'Draw', tapCanvas(-112, -96), tapCanvas(-48, -96), tapCanvas(-48, -32)],
      'typed-point': ['Type the next point'],
    },
  },
  example: {
    url: '/',
    states: {
      'invalid-file': [pickFile('Open a file', 'Not a drawing')],
      results: ['Open a worked example', waitForText('Fraction')],
    },
  },
  gallery: {
    url: '/?samples',
    states: {
      drawings: [waitForThumbnails],
      menu: ['Actions for Homework 4.2'],
      'blank-title': ['Rename', fillFields({ Title: ' ' })],
      delete: ['Cancel', 'Actions for Homework 4.2', 'Delete'],
      'long-title': ['Cancel', 'Search', fillFields({ 'Search by title': 'year' })],
      'no-matches': [fillFields({ 'Search by title': 'cone' })],
      'skipped-record': [relaunchWithCorruptRecord, waitForText('1 drawing not shown')],
    },
  },
  settings: {
    url: '/?samples',
    states: {
      list: ['Settings'],
      unit: [tapControl(/^Unit/)],
      'delete-all': ['Close', 'Delete all drawings'],
      licenses: ['Cancel', 'Font licences'],
    },
  },
  'failed-load': { url: '/?failReads', states: { gallery: [waitForText('Retry')] } },
  'missing-drawing': {
    url: '/drawing/missing',
    states: { message: [waitForText('Back to drawings')] },
  },
  triangle: {
    url: '/drawing/sample-homework?samples',
    states: {
      canvas: [waitForText('Homework 4.2')],
      shapes: OPEN_SHAPES,
      results: [chooseOption(/triangle/i), SHOW_FRACTIONS],
      steps: [EXPAND_RESULTS, openRow(/^Area,/)],
      overlays: [COLLAPSE_RESULTS, 'Overlays'],
      style: ['Close', 'Style'],
      'custom-color': [chooseOption('Custom colour')],
      labels: ['Done', 'Close', 'Labels'],
      transform: ['Close', 'Transform', chooseOption('Rotate')],
    },
  },
  menu: {
    url: '/drawing/sample-homework?samples&denyPhotos',
    states: {
      actions: ['More'],
      background: [tapControl(/^Paper/)],
      'unit-change': ['Close', 'More', tapControl(/^Unit/), chooseOption('Millimetres')],
      clear: ['Close', 'More', 'Clear'],
      export: ['Cancel', 'Export'],
      'denied-photos': [tapControl('Results as a caption', 'switch'), 'Save to Photos'],
    },
  },
  forms: {
    url: '/drawing/sample-washer?samples',
    states: {
      'add-shape': ['Add shape'],
      blank: ['Triangle'],
      solved: [fillFields({ 'Side a': '7', 'Side b': '8', 'Side c': '9' })],
      conflict: [fillFields({ 'Angle A': '60' })],
      'two-solutions': [fillFields({ 'Side c': '', 'Side a': '5', 'Angle A': '30' })],
      discard: ['Close'],
      'invalid-annulus': [
        ...['Discard', 'Add shape', 'Annulus'],
        fillFields({ 'Outer radius R': '3', 'Inner radius r': '5' }),
      ],
      polygon: [
        ...[...DISCARD_FORM, 'Add shape', 'Polygon'],
        fillFields({ 'x of A': '(0, 0), (6, 0), (5√2, 1 3/4), (3, 6)' }),
      ],
      'vertex-list': ['Paste a list'],
    },
  },
  'long-values': {
    url: '/drawing/sample-icosagon?samples',
    states: {
      icosagon: [...selectShape(/20|icosagon/i), SHOW_FRACTIONS],
      'icosagon-steps': [EXPAND_RESULTS, openRow(/^Area,/)],
      'partial-form': [
        ...[COLLAPSE_RESULTS, 'Delete', 'Add shape', 'Triangle', 'Area, height and more'],
        fillFields({ 'Side c': '12', 'Height to c': '5' }),
      ],
      'partial-results': ['Place', EXPAND_RESULTS],
      'radical-sum': [
        ...[COLLAPSE_RESULTS, 'Delete', 'Add shape', 'Polygon'],
        fillFields({ 'x of A': '(0, 0), (701, 103), (605, 507), (−102, 311)' }),
        'Place',
      ],
      'radical-sum-steps': [EXPAND_RESULTS, openRow(/^Perimeter,/)],
    },
  },
  coordinates: {
    url: '/drawing/sample-slope?samples',
    states: {
      free: selectShape(/^Quadrilateral/),
      'no-points': ['Coordinates'],
      'point-list': ['From a list'],
      'two-points': [chooseOption(/^A /), 'From a list', chooseOption(/^D /)],
    },
  },
  region: {
    url: '/drawing/sample-region?samples',
    states: {
      results: [...selectShape(/^Shaded region/), SHOW_FRACTIONS],
      combine: ['Edit'],
      part: ['Options for Circle'],
      arc: [
        ...['Close', 'Done', 'More', 'Clear', 'Clear canvas', 'Add shape', 'Arc'],
        fillFields({ 'Radius r': '9', 'Angle θ': '50' }),
        'Place',
      ],
    },
  },
  outline: {
    url: '/drawing/sample-desk?samples',
    skippedDevices: ['short-landscape'],
    states: {
      vertex: [
        ...selectShape(/agon/),
        'Reset view',
        tapCanvas(-128, -96),
        waitForText('Delete vertex'),
      ],
      edge: [tapCanvas(-80, -96), waitForText('Insert vertex')],
    },
  },
  label: {
    url: '/drawing/sample-desk?samples',
    skippedDevices: ['landscape', 'short-landscape'],
    states: {
      selected: [...selectShape(/agon/), 'Reset view', tapCanvas(0, -112), waitForText('Hide')],
    },
  },
  editing: {
    url: '/drawing/sample-desk?samples',
    states: {
      'vertex-names': [...selectShape(/agon/), 'Labels', tapControl(/^Rename vertices/)],
      'first-part': ['Cancel', 'Close', 'Combine'],
      'semicircle-side': ['Semicircle'],
      'label-style': ['Close', 'Close', 'Style', chooseOption('Labels')],
      'second-keypad-page': ['Close', 'Edit', 'More symbols and units'],
    },
  },
  'failed-save': {
    url: '/drawing/sample-desk?samples&failSaves',
    states: {
      'self-intersection': [
        ...['More', 'Clear', 'Clear canvas', 'Add shape', 'Polygon'],
        fillFields({ 'x of A': '(−4, −3), (4, 3), (4, −3), (−4, 3)' }),
        'Place',
        waitForText('Retry'),
      ],
    },
  },
};
