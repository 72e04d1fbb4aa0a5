import type { Bend } from '@/imaging/basics/placement';
import { bendTerms } from '@/imaging/basics/placement';

import type { StarFit } from './fit-stars';
import { carry, inverseOf, solveTransform } from './fit-stars';
import type { Point, Size } from './zones';

export interface BentFit extends StarFit {
  bend: Bend;
  /** Of the bend's coefficients, for stars that err by one pixel. */
  covariance: number[][];
}

const GRID = 4;

const dot = (a: number[], b: number[]): number => {
  let sum = 0;
  for (let n = 0; n < a.length; n++) sum += a[n]! * b[n]!;
  return sum;
};

/** The inverse of the normal equations' matrix, by Gauss–Jordan elimination. */
const covarianceOf = (columns: number[][]): number[][] => {
  const rows = columns.map((): number[] => []);
  for (let n = 0; n < rows.length; n++)
    for (let k = 0; k <= n; k++)
      rows[n]![k] = rows[k]![n] = dot(columns[n]!, columns[k]!);
  rows.forEach((row, n) => {
    const pivot = row[n]!;
    row[n] = 1;
    for (let k = 0; k < row.length; k++) row[k]! /= pivot;
    for (const other of rows) {
      if (other === row) continue;
      const times = other[n]!;
      other[n] = 0;
      for (let k = 0; k < row.length; k++) other[k]! -= times * row[k]!;
    }
  });
  return rows;
};

/** Where a fit lays a point of the reference. */
export const landing = (
  { transform, bend }: StarFit,
  from: Point,
  size: Size,
): Point => {
  const { x, y } = carry(transform, from);
  if (!bend) return { x, y };
  const terms = bendTerms(from.x, from.y, size);
  return { x: x + dot(bend.x, terms), y: y + dot(bend.y, terms) };
};

/** The least-squares transform, and a polynomial of so many terms through what it leaves. */
export const solveBend = (
  references: readonly Point[],
  stars: readonly Point[],
  partners: number[],
  terms: number,
  size: Size,
): BentFit => {
  const transform = solveTransform(references, stars, partners);
  const columns = Array.from({ length: terms }, (): number[] => []);
  const across: number[] = [];
  const down: number[] = [];
  let matches = 0;
  for (let n = 0; n < partners.length; n++) {
    if (partners[n]! < 0) continue;
    const from = references[n]!;
    const row = bendTerms(from.x, from.y, size);
    for (let term = 0; term < terms; term++)
      columns[term]![matches] = row[term]!;
    const { x, y } = carry(transform, from);
    across[matches] = stars[partners[n]!]!.x - x;
    down[matches++] = stars[partners[n]!]!.y - y;
  }
  const covariance = covarianceOf(columns);
  const through = (left: number[]): number[] => {
    const sums = columns.map((column) => dot(column, left));
    return covariance.map((row) => dot(row, sums));
  };
  const bend = { x: through(across), y: through(down) };
  return { transform, bend, partners, matches, covariance };
};

/** How many times a star's error the fit may be off within the overlap. Away from its stars, a polynomial runs wild. */
export const leverageOf = (
  { transform, covariance }: BentFit,
  size: Size,
): number => {
  let most = 0;
  for (let row = 0; row <= GRID; row++) {
    for (let column = 0; column <= GRID; column++) {
      const x = (column * (size.width - 1)) / GRID;
      const y = (row * (size.height - 1)) / GRID;
      // The nearest point that the light covers.
      const to = carry(transform, { x, y });
      const from = carry(inverseOf(transform), {
        x: Math.max(0, Math.min(size.width, to.x)),
        y: Math.max(0, Math.min(size.height, to.y)),
      });
      const terms = bendTerms(from.x, from.y, size);
      const weights = covariance.map((each) => dot(each, terms));
      most = Math.max(most, dot(weights, terms));
    }
  }
  return Math.sqrt(most);
};
