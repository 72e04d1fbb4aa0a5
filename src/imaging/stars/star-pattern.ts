import type { FoundStar } from './search-strip';
import type { Point, Size } from './zones';

export interface PatternStar extends Point {
  /** 0 if it is clipped or was not measured. */
  flux: number;
}

/** The stars of a pattern, not counting those that stand in for clipped ones. */
export const PATTERN_STARS = 32;
// Each number is two printable characters of six bits, which JSON leaves as they are.
const STEPS = 4096;
const FIRST_CODE = 48;
const BACKSLASH = 92;
const STEPS_AN_OCTAVE = 32;

const pack = (value: number): string => {
  const whole = Math.max(0, Math.min(STEPS - 1, Math.floor(value)));
  return String.fromCharCode(
    ...[whole >> 6, whole & 63].map((bits) =>
      FIRST_CODE + bits < BACKSLASH ? FIRST_CODE + bits : FIRST_CODE + bits + 1,
    ),
  );
};

const bitsOf = (code: number): number =>
  code - (code < BACKSLASH ? FIRST_CODE : FIRST_CODE + 1);

const unpack = (text: string, at: number): number =>
  64 * bitsOf(text.charCodeAt(at)) + bitsOf(text.charCodeAt(at + 1));

/** How far packing may move a star, in pixels. */
export const patternGrain = ({ width, height }: Size): number =>
  Math.hypot(width, height) / STEPS / 2;

/** The first stars of each zone, then the neighbours that stand in for clipped ones: six characters each. */
export const packPattern = (stars: FoundStar[], size: Size): string => {
  const listed: PatternStar[] = [];
  const neighbours = new Map<string, PatternStar>();
  for (const { x, y, clipped, profile } of stars.slice(0, PATTERN_STARS)) {
    listed.push({ x, y, flux: profile && !clipped ? profile.flux : 0 });
    if (clipped && profile && !profile.clipped)
      neighbours.set(`${profile.x} ${profile.y}`, profile);
  }
  for (const { x, y } of listed) neighbours.delete(`${x} ${y}`);
  return [...listed, ...neighbours.values()]
    .map(
      ({ x, y, flux }) =>
        pack((STEPS * x) / size.width) +
        pack((STEPS * y) / size.height) +
        pack(STEPS / 2 + STEPS_AN_OCTAVE * Math.log2(flux)),
    )
    .join('');
};

export const unpackPattern = (text: string, size: Size): PatternStar[] => {
  const stars: PatternStar[] = [];
  for (let at = 0; at + 6 <= text.length; at += 6) {
    const flux = unpack(text, at + 4);
    stars.push({
      x: ((unpack(text, at) + 0.5) * size.width) / STEPS,
      y: ((unpack(text, at + 2) + 0.5) * size.height) / STEPS,
      flux: flux && 2 ** ((flux - STEPS / 2) / STEPS_AN_OCTAVE),
    });
  }
  return stars;
};
