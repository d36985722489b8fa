import * as fc from 'fast-check';

import { getPowerOfTen } from './integer';
import { Real } from './real';

/** A value whose decimal places are tracked, and the same one as a plain quotient of integers. */
interface Twins {
  readonly decimal: Real;
  readonly quotient: Real;
}

const twinsArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 17 }), fc.nat(9))
  .chain(([digitCount, decimalCount]) =>
    fc.bigInt(-getPowerOfTen(digitCount), getPowerOfTen(digitCount)).map((digits): Twins => ({
      decimal: Real.fromDecimal(digits, decimalCount),
      quotient: Real.fromRatio(3n * digits, 3n * getPowerOfTen(decimalCount)),
    })),
  );
const stepArbitrary = fc.tuple(fc.constantFrom('add', 'subtract', 'multiply'), twinsArbitrary);

test('an exact form that is recovered from the float is that of rational arithmetic', () => {
  const steps = fc.array(stepArbitrary, { maxLength: 3 });
  const property = fc.property(twinsArbitrary, steps, (first, laterSteps) => {
    let { decimal, quotient } = first;
    for (const [operation, operand] of laterSteps) {
      decimal = decimal[operation](operand.decimal).divide(Real.TWO);
      quotient = quotient[operation](operand.quotient).divide(Real.TWO);
    }
    expect(decimal.getExact()).toEqual(quotient.getExact());
  });
  fc.assert(property, { seed: 7, numRuns: 2000 });
});

test('a difference below float precision keeps its sign', () => {
  const large = Real.fromDecimal(999_999_999_999, 6).square();
  expect(large.add(Real.fromDecimal(1, 12)).subtract(large).getSign()).toBe(1);
});
