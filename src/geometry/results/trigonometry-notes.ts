import { Real } from '../exact/real';
import { RIGHT_ANGLE, cosDegrees, sinDegrees } from '../exact/trigonometry';
import type { Figure } from '../figures/figure';
import { getDefaultVertexName, getVertexName } from '../figures/vertex-names';
import type { DisplayOptions } from '../model/display-options';
import { createRow, createSymbol, createText } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import { getAngleKey } from '../polygons/polygon-keys';
import { findKnownValue } from './measurement-index';
import { createRelation, formatExactOrDecimal } from './value-format';

const TRIANGLE_INDEXES = [0, 1, 2];

/** The sine, cosine and tangent, when `key` is that of an acute angle of a right triangle. */
export function getTrigonometryNotes(
  figure: Figure,
  key: string,
  options: DisplayOptions,
): MathNode[] {
  const index = TRIANGLE_INDEXES.findIndex((candidate) => getAngleKey(candidate) === key);
  if (index < 0 || figure.localGeometry.vertices.length !== 3) return [];
  const rightIndex = TRIANGLE_INDEXES.findIndex((candidate) =>
    findKnownValue(figure.localGeometry, getAngleKey(candidate))?.equals(RIGHT_ANGLE),
  );
  const angle = findKnownValue(figure.localGeometry, key);
  if (rightIndex < 0 || rightIndex === index || angle === null) return [];
  const [opposite, adjacent, hypotenuse] = [index, 3 - index - rightIndex, rightIndex].map(
    (sideIndex) => findKnownValue(figure.localGeometry, `side${getDefaultVertexName(sideIndex)}`),
  );
  const sine = opposite && hypotenuse ? opposite.divide(hypotenuse) : sinDegrees(angle);
  const cosine = adjacent && hypotenuse ? adjacent.divide(hypotenuse) : cosDegrees(angle);
  const symbol = createSymbol(getVertexName(figure.shape, index));
  const createNote = (name: string, value: Real): MathNode =>
    createRelation(
      createRow(createText(`${name} `), symbol),
      formatExactOrDecimal(value, { ...options, numberFormat: 'fraction' }),
    );
  return [
    createNote('sin', sine),
    createNote('cos', cosine),
    createNote('tan', sine.divide(cosine)),
  ];
}
