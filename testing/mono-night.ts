import { createCamera, times } from './calibration-sets';

/** Each filter's flats, in seconds. All but L's have dark-flats. */
export const FLAT_SECONDS = {
  L: 0.2,
  R: 1,
  G: 1,
  B: 2,
  Ha: 4,
  OIII: 4,
  SII: 6,
};

/** Where a filter has a speck of dust of its own, 0–1 across and down. */
export const speckOf = (filter) => {
  const place = Object.keys(FLAT_SECONDS).indexOf(filter);
  return [0.32 + 0.06 * place, place % 2 ? 0.35 : 0.65];
};

/**
 * A mono night of seven filters, by path, which makes 14 masters: a bias, four
 * dark-flats, two darks and seven flats. One of the 300 s darks has a light leak.
 */
export const monoNight = ({ width = 96, height = 64, frames = 4 } = {}) => {
  const camera = createCamera({ width, height, hotPixels: 12 });
  const night = new Map();
  const shoot = (folder, type, count, options, spoil = () => ({})) =>
    times(count, (n) => {
      const time = new Date(Date.UTC(2026, 8, 14, 20, night.size));
      const cards = {
        'DATE-OBS': time.toISOString().slice(0, 19),
        ...options.cards,
      };
      const { bytes } = camera[type]({ ...options, cards, ...spoil(n) });
      night.set(`M 33/${folder}/${type}_${night.size + 1}.fits`, bytes);
    });

  shoot('BIAS', 'bias', frames, {});
  for (const exposureSec of [1, 2, 4, 6, 60])
    shoot('DARK', 'dark', frames, { exposureSec });
  shoot('DARK', 'dark', frames + 1, { exposureSec: 300 }, (n) =>
    n === 1 ? { alter: (value, x) => value + (x < 0.2 ? 60 : 0) } : {},
  );
  for (const [FILTER, exposureSec] of Object.entries(FLAT_SECONDS)) {
    const [across, down] = speckOf(FILTER);
    const alter = (value, x, y) =>
      Math.hypot(1.5 * (x - across), y - down) < 0.08 ? 0.9 * value : value;
    shoot('FLAT', 'flat', frames, { exposureSec, alter, cards: { FILTER } });
    shoot('LIGHT', 'light', 1, { cards: { FILTER } });
  }
  return night;
};
