import { findOriginals } from '@/imaging/basics/copies';

import type { Check } from './verdict';
import { verdictOf } from './verdict';

/** Noise makes every exposure unique, so equal tiles mean one exposure. */
export const twiceCheck: Check = (set) =>
  findOriginals(
    set.map(({ tiles, noise, checksum, frame: { file } }) => ({
      name: file.name,
      pixelHash: noise > 0 ? `${noise} ${checksum} ${tiles.join()}` : file.name,
    })),
  ).map((name) => (name === null ? null : verdictOf('twice', { name })));
