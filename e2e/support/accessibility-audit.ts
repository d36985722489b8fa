import type { Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../../src/components/ui/tokens';

const MIN_CONTRAST_RATIO = 4.5;
/** Symbols that screen readers skip or misread. */
const NOTATION_PATTERN = /[√²°≈=−]|\d\/\d/;

interface ControlRecord {
  readonly role: string | null;
  readonly name: string;
  readonly minExtent: number;
  readonly isCovered: boolean;
}

interface TextRecord {
  readonly text: string;
  readonly color: string;
  /** From the text's element outwards. */
  readonly backgroundColors: readonly string[];
  readonly isDisabled: boolean;
  readonly splitWords: readonly string[];
}

/** Describes every accessibility violation of the topmost screen, sheet or dialog. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const modals = page.locator('[aria-modal="true"]:visible');
  const root = (await modals.count()) > 0 ? modals.last() : page.locator('#root');
  const controls = await root.evaluate(readControls);
  const texts = await root.evaluate(readTexts);
  return [...controls.flatMap(findControlViolations), ...texts.flatMap(findTextViolations)];
}

function findControlViolations({ role, name, minExtent, isCovered }: ControlRecord): string[] {
  return [
    role === null && 'has no role',
    name === '' && 'has no name',
    NOTATION_PATTERN.test(name) && 'has notation in its name',
    minExtent < MIN_TOUCH_SIZE && `is ${minExtent} pt across`,
    isCovered && 'is covered or off screen',
  ].flatMap((violation) => (violation ? `${role} "${name}" ${violation}` : []));
}

function findTextViolations(record: TextRecord): string[] {
  const ratio = getContrastRatio(record);
  return [
    !record.isDisabled && ratio < MIN_CONTRAST_RATIO && `has a contrast of ${ratio.toFixed(2)}`,
    ...record.splitWords.map((word) => `breaks inside "${word}"`),
  ].flatMap((violation) => (violation ? `text "${record.text}" ${violation}` : []));
}

function getContrastRatio({ color, backgroundColors }: TextRecord): number {
  const background = backgroundColors.find((candidate) => candidate.startsWith('rgb(')) ?? color;
  const luminances = [getLuminance(color), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** The WCAG relative luminance of a CSS `rgb()` color. */
function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = (color.match(/[\d.]+/g) ?? []).map((channelText) => {
    const channel = Number(channelText) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Runs in the browser. */
function readControls(root: Element): ControlRecord[] {
  const selector = 'button, input, textarea, [tabindex="0"], [role="slider"]';
  return [...root.querySelectorAll<HTMLElement>(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .map((element) => {
      // A tap anywhere on a field's frame focuses its input.
      const frame = element.matches('input') ? element.closest('[tabindex="-1"]') : null;
      const target = frame ?? element;
      const { x, y, width, height } = target.getBoundingClientRect();
      const topElement = document.elementFromPoint(x + width / 2, y + height / 2);
      let isScrollable = false;
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        isScrollable ||= overflowX === 'auto' || overflowY === 'auto';
      }
      const isDisabled = element.ariaDisabled === 'true';
      return {
        role: element.role ?? (element.matches('input, textarea') ? 'textbox' : null),
        name: element.ariaLabel ?? '',
        minExtent: Math.round(Math.min(width, height)),
        isCovered: !isScrollable && !isDisabled && !target.contains(topElement),
      };
    });
}

/** Runs in the browser. */
function readTexts(root: Element): TextRecord[] {
  const records: TextRecord[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const { parentElement: element, textContent: text } = node;
    if (!element?.checkVisibility() || !text?.trim()) continue;
    const backgroundColors: string[] = [];
    for (let parent: Element | null = element; parent; parent = parent.parentElement) {
      backgroundColors.push(getComputedStyle(parent).backgroundColor);
    }
    const splitWords: string[] = [];
    // Web addresses break anywhere.
    for (const match of text
      .replace(/https:\S+/g, (url) => ' '.repeat(url.length))
      .matchAll(/\w+/g)) {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      if (lineTops.size > 1) splitWords.push(match[0]);
    }
    const { color, fill } = getComputedStyle(element);
    records.push({
      text,
      color: element instanceof SVGElement ? fill : color,
      backgroundColors,
      isDisabled: element.closest('[aria-disabled="true"]') !== null,
      splitWords,
    });
  }
  return records;
}
