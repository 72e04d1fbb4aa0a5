import { Fault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import type { Phrase } from '@/i18n/phrase';
import type { Job } from '@/imaging/job';
import { findStars } from '@/imaging/stars/find-stars';
import type { Offset } from '@/imaging/stars/match-stars';
import { FEWEST_MATCHES, matchStars } from '@/imaging/stars/match-stars';

const FAR_MORE = 4;

/** Whole pixels, or why no shift will do. */
type Placement = Offset | { reason: Phrase };

const explainMiss = (found: number, guides: number): Phrase => {
  if (found < FEWEST_MATCHES)
    return {
      key: 'stacking.fewStars',
      values: { found, least: FEWEST_MATCHES },
    };
  // Under cloud, cosmic rays alone can pass for a few stars.
  if (found > FAR_MORE * guides) return { key: 'stacking.poorReference' };
  if (guides > FAR_MORE * found) return { key: 'stacking.poorFrame' };
  // Of so few stars, two good frames may well show different ones.
  return Math.min(found, guides) < FAR_MORE * FEWEST_MATCHES
    ? { key: 'stacking.sparseMatch', values: { found } }
    : { key: 'stacking.noMatch' };
};

/** Finds the reference's stars, and gives what places other frames against them. */
export const createAligner = async (
  reference: Frame,
  job: Job,
): Promise<(frame: Frame) => Promise<Placement>> => {
  let guides = await findStars(reference, 'quick', job);
  if (guides.length < 100) guides = await findStars(reference, 'thorough', job);
  if (guides.length < FEWEST_MATCHES) {
    throw new Fault('too-few-frames', {
      key: 'stacking.starlessReference',
      values: {
        name: reference.file.name,
        found: guides.length,
        least: FEWEST_MATCHES,
      },
    });
  }
  return async (frame) => {
    let found = 0;
    for (const search of ['glance', 'quick', 'thorough'] as const) {
      const stars = await findStars(frame, search, job);
      const offset = matchStars(guides, stars, frame.info);
      if (offset)
        return {
          dx: Math.round(offset.dx) || 0,
          dy: Math.round(offset.dy) || 0,
        };
      found = stars.length;
    }
    return { reason: explainMiss(found, guides.length) };
  };
};
