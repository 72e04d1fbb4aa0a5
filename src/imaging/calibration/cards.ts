import type { HeaderCard } from '@/fits/cards';
import { findText, makeCard } from '@/fits/cards';
import type { Frame } from '@/fits/frame';
import type { MasterType } from '@/fits/frame-info';
import { median } from '@/imaging/basics/statistics';

import type { DarkFit } from './calibration';
import { isScaled } from './dark-fit';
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

/** A card naming each master used, and the CALSTAT that other programs read. */
export const calibrationCards = (
  light: Frame,
  masters: MasterFrames,
  used: readonly MasterType[],
): HeaderCard[] => {
  if (used.length === 0) return [];
  const steps =
    stepsOf(light) + used.map((type) => RECORDS[type].steps).join('');
  return [
    ...used.map((type) =>
      makeCard(
        RECORDS[type].key,
        masters[type]!.file.name.replace(/^.*\//, ''),
        `master ${type}`,
      ),
    ),
    makeCard('CALSTAT', [...new Set(steps)].join(''), 'calibration applied'),
  ];
};

/** How the dark was made to fit, where it had to be. */
export const darkFitCards = (
  fits: readonly DarkFit[],
  correctedPixels: number,
): HeaderCard[] => {
  const scales = fits.filter(isScaled).map(({ scale }) => scale);
  const corrected = fits.filter(({ cosmetic }) => cosmetic).length;
  const among = (count: number): string =>
    fits.length > 1 ? ` in ${count} of ${fits.length}` : '';
  const cards: HeaderCard[] = [];
  if (scales.length > 0) {
    const scale = Number(median(scales).toPrecision(4));
    const comment = `dark current scaled${among(scales.length)}`;
    cards.push(makeCard('CALIBSCL', scale, comment));
  }
  if (corrected > 0 && correctedPixels > 0) {
    const comment = `hot pixels mended${among(corrected)}`;
    cards.push(makeCard('CALIBHOT', correctedPixels, comment));
  }
  return cards;
};
