import { Dimensions } from 'react-native';
import type { TextProps } from 'react-native';

interface Fiber {
  readonly memoizedProps: TextProps | null;
  readonly return: Fiber | null;
}

/** react-native-web drops `maxFontSizeMultiplier`, so it is read from the element's React fiber. */
function findMaxFontScale(element: Element): number | undefined {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber = (entry?.[1] ?? null) as Fiber | null; fiber !== null; fiber = fiber.return) {
    const maxFontScale = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (typeof maxFontScale === 'number') return maxFontScale;
  }
  return undefined;
}

/** Stands in for the phone's text size setting. Requires a browser with mobile emulation. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir], input, textarea')) {
      const scale = Math.min(fontScale, findMaxFontScale(element) ?? fontScale);
      element.style.setProperty('text-size-adjust', `${scale * 100}%`);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
