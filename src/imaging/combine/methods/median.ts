import { medianInPlace } from '@/imaging/basics/statistics';

import type { Definition } from './definition';

/** Of an even count, the mean of the middle two. */
export const median: Definition = medianInPlace;
