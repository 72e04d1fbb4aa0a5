import { leastSquares } from '@/imaging/basics/least-squares';
import { medianInPlace, SIGMA_PER_MAD } from '@/imaging/basics/statistics';

import { SKY_FIT } from './limits';

export const QUADRATIC_TERMS = 6;
const ROUNDS = 5;

interface Quadratic {
  /** Of `bendTerms`; only the first if the points settle no more. */
  coefficients: number[];
  /** What it leaves of each value, and the spread of that, outliers aside. */
  rest: number[];
  scatter: number;
}

export function valueAt(coefficients: number[], terms: number[]): number {
  let sum = 0;
  for (let n = 0; n < coefficients.length; n++)
    sum += coefficients[n]! * terms[n]!;
  return sum;
}

/** Starts from the median and discounts far values, so that a roof or a halo does not bend it. */
export const fitQuadratic = (
  terms: number[][],
  values: number[],
  noise: number,
): Quadratic => {
  const fitOf = (coefficients: number[]): Quadratic => {
    const rest = values.map((v, n) => v - valueAt(coefficients, terms[n]!));
    const scatter = SIGMA_PER_MAD * medianInPlace(rest.map(Math.abs));
    return { coefficients, rest, scatter };
  };
  let fit = fitOf([medianInPlace([...values])]);
  if (values.length < SKY_FIT.fewestCells) return fit;
  for (let round = 0; round < ROUNDS; round++) {
    const scatter = Math.max(fit.scatter, SKY_FIT.leastScatter * noise);
    const reach = SKY_FIT.halfWeightAt * scatter;
    const weights = fit.rest.map((rest) => 1 / (1 + (rest / reach) ** 2));
    const solved = leastSquares(terms, values, QUADRATIC_TERMS, weights);
    if (!solved) break;
    fit = fitOf(solved);
  }
  return fit;
};
