import type { FrameInfo, MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';

import { EXPOSURE_TOLERANCE } from './limits';

export type SettingValue = string | number;

/** Something set for a shot, on which frames have to agree. */
export interface Setting<Name extends string = string> {
  name: Name;
  /** The masters that depend on it. */
  types: readonly MasterType[];
  read(info: FrameInfo): SettingValue | null;
  /** Equal for two spellings of one value. */
  identify(value: SettingValue): SettingValue;
  agree(value: SettingValue, reference: SettingValue): boolean;
  /** A value with its unit. */
  show(value: SettingValue): string;
}

export const showSeconds = (seconds: number): string =>
  `${Number(seconds.toPrecision(4))} s`;

export const sameExposure = (seconds: number, reference: number): boolean =>
  Math.abs(seconds - reference) <= (EXPOSURE_TOLERANCE + 1e-9) * reference;

const fold = (words: string): string => words.trim().toLowerCase();

// In photometry, r is Sloan's filter and R is Cousins's.
const PASSBAND = /^[ubvgrizy]'?$/i;

export const identifyFilter = (name: string): string =>
  PASSBAND.test(name.trim()) ? name.trim() : fold(name);

export const sameFilter = (a: string, b: string): boolean =>
  identifyFilter(a) === identifyFilter(b);

const setting = <Name extends string, T extends SettingValue>(
  name: Name,
  read: (info: FrameInfo) => T | null,
  {
    types = MASTER_TYPES,
    identify = (value) => value,
    agree = (a, b) => identify(a) === identify(b),
    show = String,
  }: {
    types?: readonly MasterType[];
    identify?: (value: T) => T;
    agree?: (value: T, reference: T) => boolean;
    show?: (value: T) => string;
  } = {},
): Setting<Name> => ({ name, types, read, identify, agree, show });

/** Every header that has to agree: within a set, and between a master and its lights. */
const SETTINGS = [
  setting('camera', (info) => info.camera, { identify: fold }),
  setting('gain', (info) => info.gain),
  setting('offset', (info) => info.offset),
  setting('binning', (info) => info.binning),
  setting('readout', (info) => info.readoutMode, { identify: fold }),
  setting('rowOrder', (info) => info.rowOrder),
  setting('pattern', (info) => info.bayerPattern),
  setting('exposure', (info) => info.exposureSec, {
    types: ['dark'],
    agree: sameExposure,
    show: showSeconds,
  }),
  // A filter wheel stays wherever it was while bias and darks are shot.
  setting('filter', (info) => info.filter, {
    types: ['flat'],
    identify: identifyFilter,
  }),
];

export type SettingName = (typeof SETTINGS)[number]['name'];

/** The settings that a master of this type depends on, or a light on (null), less those named. */
export const settingsOf = <Spared extends SettingName = never>(
  type: MasterType | null,
  ...spared: Spared[]
): Setting<Exclude<SettingName, Spared>>[] =>
  SETTINGS.filter(
    ({ name, types }) =>
      (type === null || types.includes(type)) &&
      !spared.some((other) => other === name),
  ) as Setting<Exclude<SettingName, Spared>>[];
