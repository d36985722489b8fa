import { MAX_BIGINT_TRIAL_DIVISOR, MAX_TRIAL_DIVISOR } from './work-budget';

/** Primes whose product is a safe integer, so that one BigInt division tests them all. */
interface PrimeGroup {
  readonly primes: readonly number[];
  readonly product: bigint;
}

const SMALL_PRIMES = listPrimes(MAX_BIGINT_TRIAL_DIVISOR);
const SMALL_PRIME_GROUPS = groupPrimes(SMALL_PRIMES);

let allPrimes: readonly number[] | undefined;

/** The primes from 2 to at least the lesser of `value`'s cube root and MAX_TRIAL_DIVISOR. */
export function getTrialPrimes(value: number): readonly number[] {
  if (value < MAX_BIGINT_TRIAL_DIVISOR ** 3) return SMALL_PRIMES;
  return (allPrimes ??= listPrimes(MAX_TRIAL_DIVISOR));
}

/** The prime factors of `value` up to MAX_BIGINT_TRIAL_DIVISOR. */
export function findSmallPrimeFactors(value: bigint): bigint[] {
  const factors: bigint[] = [];
  for (const { primes, product } of SMALL_PRIME_GROUPS) {
    const remainder = Number(value % product);
    for (const prime of primes) if (remainder % prime === 0) factors.push(BigInt(prime));
  }
  return factors;
}

/** The sieve of Eratosthenes, on the odd numbers. */
function listPrimes(limit: number): number[] {
  const primes = [2];
  const isComposite = new Uint8Array(limit + 1);
  for (let candidate = 3; candidate <= limit; candidate += 2) {
    if (isComposite[candidate] === 1) continue;
    primes.push(candidate);
    for (let multiple = candidate * candidate; multiple <= limit; multiple += 2 * candidate) {
      isComposite[multiple] = 1;
    }
  }
  return primes;
}

function groupPrimes(primes: readonly number[]): PrimeGroup[] {
  const groups: { primes: number[]; product: bigint }[] = [];
  for (const prime of primes) {
    const group = groups[groups.length - 1];
    if (group && Number.isSafeInteger(Number(group.product) * prime)) {
      group.primes.push(prime);
      group.product *= BigInt(prime);
    } else groups.push({ primes: [prime], product: BigInt(prime) });
  }
  return groups;
}
