// Runs in the page. It lays the DOM out again with Yoga, configured as React Native configures it.
import { Errata, loadYoga, MeasureMode } from 'yoga-layout/load';
import type { MeasureFunction, Node } from 'yoga-layout/load';

import type { Size } from '../../../src/geometry/scene/viewport';
import { copyStyle } from './yoga-style';

/** Points. Yoga shares free width a little differently; that matters only if it changes a height. */
const TOLERANCE = { width: 16, height: 3 };
/** CSS lets text and images shrink by default; React Native does not. */
const NATIVE_DEFAULTS = ':where([dir], input, textarea, svg) { flex-shrink: 0 }';
const TEXT_SELECTOR = '[dir], input, textarea';

interface LayoutNode {
  readonly element: Element;
  readonly yogaNode: Node;
  readonly children: readonly LayoutNode[];
}

function getLaidOutChildren(element: Element): Element[] {
  return Array.from(element.children).flatMap((child) => {
    const { display } = getComputedStyle(child);
    if (display === 'none') return [];
    return display === 'contents' ? getLaidOutChildren(child) : [child];
  });
}

/** The size before transforms. */
function getLayoutSize(element: Element): Size {
  return element instanceof HTMLElement
    ? { width: element.offsetWidth, height: element.offsetHeight }
    : element.getBoundingClientRect();
}

function createTextMeasurer(element: Element): MeasureFunction {
  return (width, widthMode) => {
    const copy = element.cloneNode(true) as HTMLElement;
    const maxWidth = widthMode === MeasureMode.Undefined ? 'none' : `${width + 0.1}px`;
    copy.style.cssText += `position: fixed; inset: 0 auto auto 0; width: max-content; height: auto;
      min-width: 0; min-height: 0; max-width: ${maxWidth}; padding: 0; border: 0`;
    element.after(copy);
    const size = copy.getBoundingClientRect();
    copy.remove();
    return size;
  };
}

function buildTree(element: Element, createNode: () => Node): LayoutNode {
  const yogaNode = createNode();
  copyStyle(element, yogaNode);
  const { display } = getComputedStyle(element);
  if (display === 'flex') {
    const children = getLaidOutChildren(element).map((child) => buildTree(child, createNode));
    children.forEach((child, index) => yogaNode.insertChild(child.yogaNode, index));
    return { element, yogaNode, children };
  }
  const size = getLayoutSize(element);
  yogaNode.setMeasureFunc(
    element.matches(TEXT_SELECTOR) ? createTextMeasurer(element) : () => size,
  );
  return { element, yogaNode, children: [] };
}

function formatSize({ width, height }: Size): string {
  return `${Math.round(width)} × ${Math.round(height)}`;
}

/** Reports only the outermost view of a subtree that differs. */
function findDifferences({ element, yogaNode, children }: LayoutNode): string[] {
  const browserSize = getLayoutSize(element);
  const yogaSize = yogaNode.getComputedLayout();
  const isSameSize =
    Math.abs(browserSize.width - yogaSize.width) <= TOLERANCE.width &&
    Math.abs(browserSize.height - yogaSize.height) <= TOLERANCE.height;
  if (isSameSize) return children.flatMap(findDifferences);
  const name = element.ariaLabel ?? element.textContent.slice(0, 40);
  return [`"${name}" is ${formatSize(browserSize)} in CSS and ${formatSize(yogaSize)} in Yoga`];
}

/** Describes each view whose size on a phone would differ from its size in the page. */
export async function findLayoutDifferences(): Promise<string[]> {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(0);

  const rootElement = document.getElementById('root');
  if (rootElement === null) throw new Error('The page has no #root element.');
  const styleSheet = document.createElement('style');
  styleSheet.textContent = NATIVE_DEFAULTS;
  document.head.append(styleSheet);
  const root = buildTree(rootElement, () => yoga.Node.create(config));
  styleSheet.remove();

  root.yogaNode.calculateLayout(window.innerWidth, window.innerHeight);
  return findDifferences(root);
}
