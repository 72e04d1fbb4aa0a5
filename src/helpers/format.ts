import type { TFunction } from 'i18next';

import type { FrameInfo } from '@/fits/frame-info';
import type { FrameShape } from '@/fits/shape';

/** Stands for a value that the header does not give. */
export const UNKNOWN = '–';

/** At most `decimals` places, always with "." and never NaN. */
export const formatNumber = (value: number | null, decimals = 2): string =>
  value === null || !Number.isFinite(value)
    ? UNKNOWN
    : String(Number(value.toFixed(decimals)));

const withUnit = (
  value: number | null,
  decimals: number,
  unit: string,
): string => {
  const text = formatNumber(value, decimals);
  return text === UNKNOWN ? text : text + unit;
};

export const formatPercent = (share: number | null, decimals = 0): string =>
  withUnit(share === null ? null : 100 * share, decimals, '%');

export const formatExposure = (seconds: number | null): string =>
  withUnit(seconds, seconds !== null && seconds < 1 ? 6 : 2, ' s');

export const formatTemperature = (celsius: number | null): string =>
  withUnit(celsius, 1, ' °C');

/** Both decimals always, so that the figure stands still between frames. */
export const formatRadius = (pixels: number | null): string =>
  pixels === null ? UNKNOWN : `${pixels.toFixed(2)} px`;

export const formatSize = ({
  width,
  height,
}: Pick<FrameShape, 'width' | 'height'>): string => `${width}×${height}`;

export const formatShape = (shape: FrameShape): string =>
  `${formatSize(shape)}×${shape.channels}`;

/** Cameras and headers name a pattern from the top row, which a bottom-up file stores last. */
export const formatPattern = (
  stored: string,
  { rowOrder, height }: FrameInfo,
): string =>
  rowOrder === 'bottom-up' && height % 2 === 0
    ? stored.slice(2) + stored.slice(0, 2)
    : stored;

export const formatColour = (t: TFunction, info: FrameInfo): string =>
  t(`common.colour.${info.colourFormat}`, {
    pattern: info.bayerPattern && formatPattern(info.bayerPattern, info),
  });

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The local day as 2027-01-06, which reads the same in both languages. */
export const formatDay = (time: Date): string =>
  [time.getFullYear(), time.getMonth() + 1, time.getDate()]
    .map(twoDigits)
    .join('-');

const formatClock = (time: Date): string =>
  `${twoDigits(time.getHours())}:${twoDigits(time.getMinutes())}`;

export const formatMoment = (iso: string): string =>
  `${formatDay(new Date(iso))} ${formatClock(new Date(iso))}`;

/** A night runs past midnight. */
const RECENT_MS = 18 * 3_600_000;

/** The time of what happened tonight, and the day of anything older. */
export const formatRecent = (iso: string): string =>
  (Date.now() - Date.parse(iso) < RECENT_MS ? formatClock : formatDay)(
    new Date(iso),
  );

/** Of many exposures together: "2 h 5 min". */
export const formatTotal = (t: TFunction, seconds: number): string => {
  const whole = Math.round(seconds);
  const [hours, minutes] = [
    Math.floor(whole / 3600),
    Math.floor(whole / 60) % 60,
  ];
  if (whole < 60) return formatExposure(seconds);
  return [
    hours > 0 && t('projects.result.hours', { hours }),
    minutes > 0 && t('projects.result.minutes', { minutes }),
    hours === 0 &&
      whole % 60 > 0 &&
      t('projects.result.seconds', { seconds: whole % 60 }),
  ]
    .filter(Boolean)
    .join(' ');
};

/** DATE-OBS to the second, by the header's own clock. */
export const formatCaptured = (dateObs: string): string =>
  dateObs.replace(/T(\d\d:\d\d(?::\d\d)?)(?:\.\d*)?/, ' $1');

export const formatDuration = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${twoDigits(Math.floor(seconds % 60))}`;

export const joinFacts = (facts: (string | null | false)[]): string =>
  facts.filter((fact) => fact && fact !== UNKNOWN).join(' · ');

/** Chinese may wrap between any two characters. */
const unbroken = (text: string): string =>
  text
    .replace(/ /g, '\u00a0')
    .replace(/\d-(?=\d)/g, '$&\u2060')
    .replace(/[\u4e00-\u9fff](?=[\u4e00-\u9fff])/g, '$&\u2060');

/** For a line that may wrap, but only between its facts. */
export const joinWhole = (facts: (string | null | false)[]): string =>
  joinFacts(facts.map((fact) => fact && unbroken(fact)));

/** NaN unless it is a number. Some phones' decimal keypads offer only a comma. */
export const parseTyped = (text: string): number =>
  text.trim() === '' ? NaN : Number(text.replace(',', '.'));

/** A pixel value to take in at a glance: from 100 up, whole counts. */
export const formatCounts = (value: number): string =>
  formatLevel(Math.abs(value) >= 100 ? Math.round(value) : value);

/** A pixel value: whole counts, or four digits of a small one. */
export const formatLevel = (value: number): string =>
  Math.abs(value) >= 1000 && Math.abs(value) < 1e9
    ? formatNumber(value, 0)
    : Number.isFinite(value)
      ? String(Number(value.toPrecision(4)))
      : UNKNOWN;
