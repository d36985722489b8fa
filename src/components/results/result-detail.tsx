import type { ReactElement } from 'react';
import type { MathNode } from '../../geometry/notation/math-node';
import { MathGraphic } from '../math/math-graphic';
import { DETAIL_STYLE } from './summary-layout';

interface ResultDetailProps {
  readonly node: MathNode;
  readonly maxWidth: number;
}

/** A result's other number format, or a note on it. */
export function ResultDetail(props: ResultDetailProps): ReactElement {
  return <MathGraphic {...props} {...DETAIL_STYLE} />;
}
