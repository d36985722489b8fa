const REFINEMENT_COUNT = 44;
const INVERSE_GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

/** Samples `evaluate` on [0, 1] and refines each local minimum. */
export function hasValueBelow(
  evaluate: (parameter: number) => number,
  limit: number,
  sampleCount: number,
): boolean {
  const samples = Array.from({ length: sampleCount + 1 }, (_, index) =>
    evaluate(index / sampleCount),
  );
  if (samples.some((value) => value < limit)) return true;
  return samples.some((value, index) => {
    if (value > (samples[index - 1] ?? Infinity) || value > (samples[index + 1] ?? Infinity))
      return false;
    const lowerBound = Math.max(0, (index - 1) / sampleCount);
    return findMinimum(evaluate, lowerBound, Math.min(1, (index + 1) / sampleCount)) < limit;
  });
}

/** Golden-section search. */
function findMinimum(evaluate: (parameter: number) => number, start: number, end: number): number {
  let near = start;
  let far = end;
  let best = far + INVERSE_GOLDEN_RATIO * (near - far);
  let bestValue = evaluate(best);
  for (let iteration = 0; iteration < REFINEMENT_COUNT; iteration++) {
    const probe = near + INVERSE_GOLDEN_RATIO * (far - near);
    const probeValue = evaluate(probe);
    if (probeValue < bestValue) {
      near = best;
      best = probe;
      bestValue = probeValue;
    } else {
      far = near;
      near = probe;
    }
  }
  return bestValue;
}
