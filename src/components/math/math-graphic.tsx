import { useMemo, type ReactElement } from 'react';
import { usePainter } from '../shell/app-context';
import { useFontScale } from '../ui/use-font-scale';
import { layoutMathBlock, type MathContent } from './math-block';
import { MathBlocksGraphic } from './math-blocks-graphic';

export interface MathGraphicProps extends MathContent {
  /** Longer notation breaks into lines. */
  readonly maxWidth?: number;
}

/** Typeset notation without an accessible name, for a parent that has one. */
export function MathGraphic(props: MathGraphicProps): ReactElement {
  const { node, fontSize, font, color, unitText, minFontSize, maxWidth = Infinity } = props;
  const { measureText } = usePainter();
  const fontScale = useFontScale();
  const block = useMemo(() => {
    const content = { node, fontSize, font, color, unitText, minFontSize };
    return layoutMathBlock(content, maxWidth, fontScale, measureText);
  }, [node, fontSize, font, color, unitText, minFontSize, maxWidth, fontScale, measureText]);
  return <MathBlocksGraphic blocks={[block]} width={block.width} />;
}
