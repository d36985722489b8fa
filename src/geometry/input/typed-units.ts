import { Real } from '../exact/real';
import { convertRadiansToDegrees } from '../exact/trigonometry';
import type { Unit } from '../model/drawing';
import { DEGREE_SIGN_NODE, createText } from '../notation/math-builders';
import type { MathNode } from '../notation/math-node';
import type { Dimension } from '../results/measurement';
import { InputError } from './input-error';
import type { UnitName, UnitToken } from './tokens';
import { getUnitFactor, getUnitText, type LengthUnit } from './units';

export interface TypedUnit {
  /** Converts to the drawing's unit, or to degrees. */
  readonly factor: Real;
  readonly notation: MathNode;
}

const ANGLE_UNITS: Readonly<Partial<Record<UnitName, TypedUnit>>> = {
  degree: { factor: Real.ONE, notation: DEGREE_SIGN_NODE },
  radian: { factor: convertRadiansToDegrees(Real.ONE), notation: createText(' rad') },
  prime: { factor: Real.fromRatio(1, 60), notation: createText('′') },
  doublePrime: { factor: Real.fromRatio(1, 3600), notation: createText('″') },
};

export function findLengthUnit(name: UnitName): LengthUnit | null {
  if (name === 'degree' || name === 'radian') return null;
  if (name === 'prime') return 'ft';
  return name === 'doublePrime' ? 'in' : name;
}

/** @throws InputError when the typed unit does not fit the field's `dimension` or the drawing. */
export function resolveTypedUnit(token: UnitToken, dimension: Dimension, unit: Unit): TypedUnit {
  if (dimension === 'count' || dimension === 'ratio')
    throw new InputError('This value has no unit');
  if (dimension === 'angle') {
    const angleUnit = token.isSquared ? undefined : ANGLE_UNITS[token.name];
    if (angleUnit === undefined) throw new InputError('Give an angle in ° or rad');
    return angleUnit;
  }
  const lengthUnit = findLengthUnit(token.name);
  if (lengthUnit === null || token.isSquared !== (dimension === 'area')) {
    const quantity = dimension === 'area' ? 'an area' : 'a length';
    throw new InputError(`“${token.source.trim()}” isn’t a unit for ${quantity}`);
  }
  const unitText = getUnitText(lengthUnit, dimension);
  if (unit === 'none')
    throw new InputError(`Choose a unit for this drawing to use ${unitText}`, lengthUnit);
  return {
    factor: getUnitFactor(lengthUnit, unit, dimension),
    notation: createText(` ${unitText}`),
  };
}
