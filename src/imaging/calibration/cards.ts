import type { HeaderCard } from '@/fits/cards';
import { findText, makeCard } from '@/fits/cards';
import type { FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import type { MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import { median } from '@/imaging/basics/statistics';

import type { Calibration, DarkFit } from './calibration';
import { isScaled } from './calibration';
import type { MasterFrames } from './masters';

const RECORDS = {
  bias: { key: 'CALIBIAS', steps: 'B' },
  // The bias leaves with the dark, or beside it.
  dark: { key: 'CALIBDRK', steps: 'BD' },
  flat: { key: 'CALIBFLT', steps: 'F' },
} as const;

const stepsOf = (light: Frame): string =>
  findText(light.cards, 'CALSTAT') ?? '';

/** The header says that such a master has been applied to this light before. */
export const wasApplied = (light: Frame, type: MasterType): boolean =>
  stepsOf(light).includes(RECORDS[type].steps.slice(-1));

/** CALIBFLT for the first flat, and then CALIBF2 and on. A key has eight characters at most. */
const keyOf = (type: MasterType, nth: number): string => {
  const ending = `${type[0]!.toUpperCase()}${nth}`;
  return nth === 1
    ? RECORDS[type].key
    : 'CALIB'.slice(0, 8 - ending.length) + ending;
};

/** Matches the key of each card that `cardsOfGroups` may add, other than CALSTAT. */
export const CALIBRATION_KEY =
  /^(CALIB(IAS|DRK|FLT|SCL|GLW|HOT)|CALI?B?[BDF]\d+)$/;

/** Lights that share their masters. */
interface Group {
  masters: MasterFrames;
  used: readonly MasterType[];
  /** One for each light. */
  fits: readonly DarkFit[];
  calibration: Pick<Calibration, 'hotPixels'>;
}

const masterCards = (
  light: Frame,
  groups: readonly (Pick<Group, 'masters' | 'used'> & { lights: number })[],
): HeaderCard[] => {
  const all = groups.reduce((sum, { lights }) => sum + lights, 0);
  const types = MASTER_TYPES.filter((type) =>
    groups.some(({ used }) => used.includes(type)),
  );
  if (types.length === 0) return [];
  const named = types.flatMap((type) => {
    const served = new Map<FrameFile, number>();
    for (const { masters, used, lights } of groups) {
      const file = used.includes(type) && masters[type]!.file;
      if (file) served.set(file, (served.get(file) ?? 0) + lights);
    }
    return [...served].map(([{ name }, lights], n) =>
      makeCard(
        keyOf(type, n + 1),
        name.replace(/^.*\//, ''),
        `master ${type}${lights < all ? ` for ${lights} of ${all}` : ''}`,
      ),
    );
  });
  const steps =
    stepsOf(light) + types.map((type) => RECORDS[type].steps).join('');
  return [
    ...named,
    makeCard('CALSTAT', [...new Set(steps)].join(''), 'calibration applied'),
  ];
};

/** A card naming each master used, and the CALSTAT that other programs read. */
export const calibrationCards = (
  light: Frame,
  masters: MasterFrames,
  used: readonly MasterType[],
): HeaderCard[] => masterCards(light, [{ masters, used, lights: 1 }]);

/** How the dark was made to fit, where it had to be. */
const darkFitCards = (
  fits: readonly DarkFit[],
  correctedPixels: number,
): HeaderCard[] => {
  const scales = fits.filter(isScaled).map(({ scale }) => scale);
  const glows = fits
    .filter(({ scale, glow }) => glow !== scale)
    .map(({ glow }) => glow);
  const among = (count: number): string =>
    fits.length > 1 ? ` in ${count} of ${fits.length}` : '';
  const cards: HeaderCard[] = [];
  const addMedian = (key: string, values: number[], comment: string): void => {
    const value = Number(median(values).toPrecision(4));
    if (values.length > 0)
      cards.push(makeCard(key, value, comment + among(values.length)));
  };
  addMedian('CALIBSCL', scales, 'dark current scaled');
  addMedian('CALIBGLW', glows, 'glow scaled apart');
  if (correctedPixels > 0) {
    const comment = `hot pixels replaced${among(scales.length)}`;
    cards.push(makeCard('CALIBHOT', correctedPixels, comment));
  }
  return cards;
};

/** What an output's header says of the calibration of its lights. `light` is the one whose cards it keeps. */
export const cardsOfGroups = (
  light: Frame,
  groups: readonly Group[],
): HeaderCard[] => [
  ...masterCards(
    light,
    groups.map((group) => ({ ...group, lights: group.fits.length })),
  ),
  ...darkFitCards(
    groups.flatMap(({ fits }) => fits),
    Math.max(
      ...groups.map(({ calibration }) => calibration.hotPixels?.length ?? 0),
    ),
  ),
];
