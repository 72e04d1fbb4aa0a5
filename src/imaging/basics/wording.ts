import type { MasterType } from '@/fits/frame-info';
import type { FrameShape } from '@/fits/shape';
import type { Phrase } from '@/i18n/phrase';

export const masterName = (type: MasterType): Phrase => ({
  key: `calibration.master.${type}`,
});

export const sizeText = ({ width, height, channels }: FrameShape): string =>
  `${width}×${height}${channels === 1 ? '' : `×${channels}`}`;

/** For a sentence: three significant figures, and whole counts above that. */
export const rounded = (value: number): number =>
  Math.abs(value) >= 100 ? Math.round(value) : Number(value.toPrecision(3));

export const tenths = (value: number): number => Math.round(10 * value) / 10;
