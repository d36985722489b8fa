import { expect, test } from '@playwright/test';
import type { Page } from '@playwright/test';

import { DEFAULT_STYLE } from '../src/geometry/model/shape';
import { countPixels, decodePng } from '../test/painting/png-pixels';
import { CanvasPage } from './support/canvas-page';
import { downloadExport } from './support/export-download';
import { chooseOption, fillFields, pressKeys, runSteps, tapControl } from './support/steps';
import type { Step } from './support/steps';

interface Problem {
  readonly title: string;
  /** From the Add shape sheet to the filled form. */
  readonly steps: readonly (Step | string)[];
  /** The spoken result row, and the title of one of its steps. */
  readonly expectedRow: string;
  readonly expectedStep: RegExp;
}

const focusField = (name: string): Step => tapControl(name, 'textbox');

const PROBLEMS: readonly Problem[] = [
  {
    title: 'the leg of a right triangle',
    steps: ['Triangle', pressKeys('4  6'), focusField('Angle C'), pressKeys('90')],
    expectedRow: 'Side b, 4.472, 2 root 5',
    expectedStep: /Pythagoras/,
  },
  {
    title: 'the obtuse solution of two sides and an angle',
    steps: ['Triangle', pressKeys('5 5√2  30'), chooseOption(/2\.588/)],
    expectedRow: 'Angle B, 135 degrees',
    expectedStep: /law of sines/,
  },
  {
    title: 'the radius of a circle from its area',
    steps: ['Circle', 'Circumference and area', focusField('Area'), pressKeys('49π')],
    expectedRow: 'Radius r, 7',
    expectedStep: /Rearrange the area formula/,
  },
  {
    title: 'the area of a trapezoid whose legs are unknown',
    steps: ['Trapezoid', pressKeys('11 7 4')],
    expectedRow: 'Area, 36',
    expectedStep: /Use the area formula/,
  },
];

const CSS_PIXELS_PER_INCH = 96;

let canvas: CanvasPage;
let consoleErrors: string[];

test.beforeEach(async ({ page }) => {
  consoleErrors = [];
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') consoleErrors.push(message.text());
  });
  canvas = await CanvasPage.createDrawing(page);
});

test.afterEach(() => expect(consoleErrors).toEqual([]));

/** Exports the drawing as SVG and returns its labels without spaces, joined in drawing order. */
async function exportLabelText(page: Page): Promise<string> {
  await runSteps(page, ['Export', chooseOption('SVG')]);
  const svg = String(await downloadExport(page));
  const runs = Array.from(svg.matchAll(/<text[^>]*>([^<]*)/g), ([, text]) => text);
  return runs.join('').replace(/\s/g, '');
}

async function exportOverlayPixelCount(page: Page): Promise<number> {
  await runSteps(page, ['Export', chooseOption('PNG')]);
  return countPixels(decodePng(await downloadExport(page)), DEFAULT_STYLE.overlayColor);
}

test.describe('a student', () => {
  for (const { title, steps, expectedRow, expectedStep } of PROBLEMS) {
    test(`finds ${title}, with the steps`, async ({ page }) => {
      await runSteps(page, ['Add shape', ...steps, 'Place', 'Steps and all results']);
      const row = canvas.getButton(new RegExp(`^${expectedRow}(,|$)`));
      if ((await row.getAttribute('aria-expanded')) !== 'true') await row.tap();
      await expect(page.getByText(expectedStep).first()).toBeVisible();
    });
  }

  test('finds the shaded corners of a square around a circle', async ({ page }) => {
    await runSteps(page, ['Add shape', 'Square', pressKeys('6'), 'Place', 'Combine', 'Incircle']);
    await expect(canvas.getButton('Area, 7.726, 36 minus 9 pi')).toBeVisible();
  });

  test('checks the slope through two typed points', async ({ page }) => {
    await runSteps(page, ['Coordinates', 'Type it', pressKeys('-2 5'), 'Apply']);
    await runSteps(page, ['Type it', pressKeys('4 1'), 'Apply']);
    await expect(canvas.getButton(/^Slope, .*0\.667, .*2 over 3/)).toBeVisible();
  });
});

test('a teacher exports a question and its answer key from one drawing', async ({ page }) => {
  await test.step('make a right triangle whose hypotenuse is x', async () => {
    await runSteps(page, ['Add shape', 'Triangle', pressKeys('9 12')]);
    await runSteps(page, [focusField('Angle C'), pressKeys('90'), 'Place']);
    await runSteps(page, ['Labels', chooseOption('Givens only'), 'Side c']);
    await runSteps(page, [fillFields({ 'Text in place of the value': 'x' }), 'Save', 'Close']);
  });

  await test.step('the question has the givens, x and no overlay', async () => {
    const labelText = await exportLabelText(page);
    expect(labelText).toMatch(/^(9|12|x|A|B|C){6}$/);
    await runSteps(page, ['Close']);
    expect(await exportOverlayPixelCount(page)).toBe(0);
    await runSteps(page, ['Close']);
  });

  await test.step('the answer key has the value of x and the overlays', async () => {
    await runSteps(page, ['More', tapControl(/^Values on the figure/)]);
    await runSteps(page, [chooseOption(/^Answers/), 'Overlays']);
    await runSteps(page, [tapControl('Altitudes', 'checkbox'), tapControl('Incircle', 'checkbox')]);
    expect(await exportLabelText(page)).toContain('x=15');
    await runSteps(page, ['Close']);
    expect(await exportOverlayPixelCount(page)).toBeGreaterThan(0);
  });
});

test('a designer exports a desk top with a cable hole at true size', async ({ page, browser }) => {
  await test.step('type an L of 66 × 50 in', async () => {
    await runSteps(page, ['More', tapControl(/^Unit/), chooseOption(/^Inches/)]);
    await runSteps(page, ['Add shape', 'Polygon', pressKeys('0 0 66 0 66 26 22 26 22 50 0 50')]);
    await runSteps(page, ['Place']);
  });

  await test.step('cut a 3 in hole at (5, 7)', async () => {
    await runSteps(page, ['Combine', 'New shape', 'Circle', pressKeys(' 3'), 'Place']);
    await runSteps(page, ['Options for Circle', 'Type its position', pressKeys('5 7'), 'Apply']);
    await expect(canvas.getButton(/^Area, 2236\.931 square inches/)).toBeVisible();
  });

  await test.step('measure the outlines of the SVG in inches', async () => {
    await runSteps(page, ['Done', 'Export', chooseOption('SVG'), chooseOption('All shapes')]);
    const svg = String(await downloadExport(page));
    const viewer = await browser.newPage({ isMobile: false });
    await viewer.setContent(svg);
    const boxes = await viewer
      .locator(`path[stroke-width="${DEFAULT_STYLE.strokeWidth}"]`)
      .evaluateAll((paths) =>
        paths.map((path) => path.getBoundingClientRect().toJSON() as DOMRect),
      );
    await viewer.close();

    const [desk, hole] = boxes.slice(-2);
    if (!desk || !hole) throw new Error(`boxes has ${boxes.length} outlines, expected 2.`);
    const inches = [
      desk.width,
      desk.height,
      hole.width,
      hole.left + hole.width / 2 - desk.left,
      desk.bottom - hole.top - hole.height / 2,
    ].map((pixels) => Number((pixels / CSS_PIXELS_PER_INCH).toFixed(2)));
    expect(inches).toEqual([66, 50, 3, 5, 7]);
  });
});
