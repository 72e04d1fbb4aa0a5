import type { HeaderCard } from '@/fits/cards';
import { makeCard } from '@/fits/cards';
import type { Light, Normalisation } from '@/imaging/lights/request';

/** Matches the key of each card that `normalisationCards` may add. */
export const NORMALISATION_KEY = /^(NORM(SCL|SKY|WGT)|(LGT|NRM)\d{4})$/;

const slopes = ({ sky }: Normalisation): boolean =>
  sky.some((terms) => terms.length > 1);

const short = (value: number): number => Number(value.toPrecision(3));

/** How many lights each step changed, and a card for each light. */
export const normalisationCards = (lights: readonly Light[]): HeaderCard[] => {
  const count = (holds: (normalisation: Normalisation) => boolean): number =>
    lights.filter(({ normalisation }) => holds(normalisation)).length;
  const scaled = count(({ scale }) => scale !== 1);
  const weighted = count(({ weight }) => weight !== 1);
  return [
    makeCard('NORMSCL', scaled, 'lights scaled to the reference'),
    makeCard(
      'NORMSKY',
      count(slopes),
      'skies fitted by a quadratic, not offset',
    ),
    makeCard('NORMWGT', weighted, 'lights with a weight other than 1'),
    ...lights.flatMap(({ frame, normalisation }, n) => {
      const nth = String(n + 1).padStart(4, '0');
      const name = makeCard(`LGT${nth}`, frame.file.name.replace(/^.*\//, ''));
      const { scale, weight } = normalisation;
      const sky = slopes(normalisation) ? 'quadratic' : 'offset';
      if (scale === 1 && weight === 1 && sky === 'offset') return [name];
      // A long name leaves its own card no room for a comment.
      const done = `scale ${short(scale)}, sky ${sky}, weight ${short(weight)}`;
      return [name, makeCard(`NRM${nth}`, done)];
    }),
  ];
};
