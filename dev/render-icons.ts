// Renders the app icon, Android's adaptive icon layers and the splash images into assets/.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { PNG } from 'pngjs';

import { getLaunchOptions } from '../e2e/support/browser';
import { getPolarPoint } from '../src/geometry/figures/vector';
import { PALETTES } from '../src/geometry/scene/palette';

const IMAGE_SIZE = 1024;
const RADIUS = 100;
const APOTHEM = (RADIUS * Math.sqrt(3)) / 2;
const PNG_COLOR_TYPES = { rgb: 2, rgba: 6 } as const;

interface Emblem {
  readonly fileName: string;
  /** The hexagon's width as a share of the image's. */
  readonly widthRatio: number;
  readonly outlineColor: string;
  readonly apothemColor: string;
  readonly fillOpacity: number;
  readonly backgroundColor?: string;
}

const { light, dark } = PALETTES;
const ICON_COLORS = { outlineColor: light.onAccent, apothemColor: '#FFC08A', fillOpacity: 0.14 };
/** Android's launcher and splash masks keep only a circle of about 60% of the image. */
const MASKED_WIDTH_RATIO = 0.48;

const EMBLEMS: readonly Emblem[] = [
  { fileName: 'icon.png', widthRatio: 0.68, ...ICON_COLORS, backgroundColor: light.accent },
  { fileName: 'adaptive-icon.png', widthRatio: MASKED_WIDTH_RATIO, ...ICON_COLORS },
  {
    fileName: 'monochrome-icon.png',
    widthRatio: MASKED_WIDTH_RATIO,
    outlineColor: '#000000',
    apothemColor: '#000000',
    fillOpacity: 0,
  },
  ...Object.entries({ light, dark }).map(([scheme, palette]) => ({
    fileName: `splash-${scheme}.png`,
    widthRatio: 0.6,
    outlineColor: palette.accent,
    apothemColor: palette.overlay,
    fillOpacity: 0.09,
  })),
];

function createPage(emblem: Emblem): string {
  const { widthRatio, outlineColor, apothemColor, fillOpacity, backgroundColor } = emblem;
  const extent = RADIUS / widthRatio;
  const points = [0, 60, 120, 180, 240, 300]
    .map((degrees) => getPolarPoint({ x: 0, y: 0 }, RADIUS, degrees))
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
  return `<body style="margin: 0; background: ${backgroundColor ?? 'none'}">
    <svg display="block" viewBox="${-extent} ${-extent} ${2 * extent} ${2 * extent}" fill="none">
      <polygon points="${points}" fill="${outlineColor}" fill-opacity="${fillOpacity}" />
      <path d="M0 0V${APOTHEM}" stroke="${apothemColor}" stroke-width="10" />
      <path d="M0 ${APOTHEM - 29}h29v29" stroke="${apothemColor}" stroke-width="6" />
      <circle r="12" fill="${apothemColor}" />
      <polygon points="${points}" stroke="${outlineColor}" stroke-width="12" stroke-linejoin="round" />
    </svg>
  </body>`;
}

async function renderEmblems(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const emblem of EMBLEMS) {
    await page.setContent(createPage(emblem));
    const image = PNG.sync.read(await page.screenshot({ omitBackground: true }));
    // The App Store rejects an icon that has an alpha channel.
    const colorType = PNG_COLOR_TYPES[emblem.backgroundColor === undefined ? 'rgba' : 'rgb'];
    const outputPath = path.join(__dirname, '../assets', emblem.fileName);
    writeFileSync(outputPath, PNG.sync.write(image, { colorType }));
  }
  await browser.close();
}

void renderEmblems();
