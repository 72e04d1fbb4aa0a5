import type { FrameInfo, MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { Masters } from '@/imaging/calibration/masters';

export interface Keyed {
  /** Stands for the frame's pixels: what was found under it is not looked for again. It holds no space. */
  key: string;
  info: FrameInfo;
}

export interface Candidate extends Keyed {
  name: string;
  type: MasterType;
  /** Its file cannot be read just now. */
  lost?: boolean;
  /** The user says that no bias was subtracted from this flat. */
  holdsBias?: boolean;
  /** This dark has had its bias removed, whatever its header says. */
  foundBiasFree?: boolean;
}

export interface LevelFinding {
  kind: 'level';
  /** Brighter than the light, which holds all that it does and the sky besides. */
  tooBright: boolean;
  /** Of a dark's hot pixels in the light: 0 if it shows none of them. Null for a bias, and where too few tell. */
  strength: number | null;
}

export interface FlatFinding {
  kind: 'flat';
  /** The variance of the light's fine structure with the flat, over that without. */
  roughness: number;
  /** The share by which two such figures have to differ. */
  doubt: number;
  /** By what share the outer sky is brighter than the inner: without the flat, and with it. */
  rawBow: number;
  bow: number;
  /** The share of the flat's dust that is not in the light. */
  strayDust: number;
}

/** What one light's pixels say of one master. */
export type Finding =
  | LevelFinding
  | FlatFinding
  | { kind: 'silent' }
  | { kind: 'unusable'; reason: Phrase };

/** By a light's key, and then a check's. */
export type Findings = Record<string, Record<string, Finding>>;

export interface ChoiceRequest<L extends Keyed, M extends Candidate> {
  /** The reference first. */
  lights: readonly L[];
  /** Of two that nothing tells apart, the earlier is taken. */
  masters: readonly M[];
  /** Each holds for all the lights, and null is None. A type that is left out is on Automatic. */
  byHand: Masters<M>;
  fitDark: boolean;
  findings: Findings;
}

/** One master to hold against one light. */
export interface Check<L, M> {
  key: string;
  light: L;
  master: M;
  /** What comes off the light before a flat is judged. */
  bias?: M;
  dark?: M;
  /** That dark's strength in the light. */
  strength?: number | null;
  /** The bias comes off the flat too. */
  flatHoldsBias?: boolean;
}

/** Names all that a finding rests on, beside its light. */
export const checkKeyOf = (
  { type, key }: Candidate,
  { bias, dark, flatHoldsBias }: Partial<Check<unknown, Candidate>>,
): string =>
  [flatHoldsBias ? 'flat-less-bias' : type, key, bias?.key, dark?.key]
    .join(' ')
    .trim();

/** Without those of lights or masters that have gone. */
export const findingsThatHold = (
  findings: Findings,
  keys: ReadonlySet<string>,
): Findings => {
  const holds = (check: string): boolean =>
    check
      .split(' ')
      .slice(1)
      .every((key) => !key || keys.has(key));
  return Object.fromEntries(
    Object.entries(findings)
      .filter(([light]) => keys.has(light))
      .map(([light, found]) => [
        light,
        Object.fromEntries(
          Object.entries(found).filter(([check]) => holds(check)),
        ),
      ]),
  );
};
