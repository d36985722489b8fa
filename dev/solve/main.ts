import { readFileSync } from 'node:fs';

import { formatMeasurements } from './format-measurements';
import type { FormattedSolution } from './format-measurements';
import { measureCase } from './measure-case';
import { InvalidCaseError } from './solve-case';
import type { SolveCase } from './solve-case';

const STANDARD_INPUT = 0;

type CaseOutput =
  | { id: string; status: 'solved' | 'underdetermined'; solutions: FormattedSolution[] }
  | { id: string; status: 'invalid'; message: string };

function solveCase(input: SolveCase): CaseOutput {
  const { id, precision } = input;
  try {
    const { status, solutions } = measureCase(input);
    return {
      id,
      status,
      solutions: solutions.map((solution) => formatMeasurements(solution, precision)),
    };
  } catch (error) {
    if (error instanceof InvalidCaseError) return { id, status: 'invalid', message: error.message };
    throw error;
  }
}

const inputs = JSON.parse(readFileSync(STANDARD_INPUT, 'utf8')) as SolveCase[];
console.log(JSON.stringify(inputs.map(solveCase)));
