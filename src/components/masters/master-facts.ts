import type { TFunction } from 'i18next';

import type { FrameInfo, FrameType } from '@/fits/frame-info';
import {
  formatExposure,
  formatMoment,
  formatTemperature,
  joinFacts,
} from '@/helpers/format';
import type { MasterRecord } from '@/stores/masters.store';

/** The day that the frames were shot or, failing that, that the master came in. */
export const dayOf = ({ createdAt }: MasterRecord, info: FrameInfo): string =>
  (
    /^\d{4}-\d\d-\d\d/.exec(info.dateObs ?? '')?.[0] ?? formatMoment(createdAt)
  ).slice(0, 10);

/** Exposure, gain, temperature and, where it matters, the filter. */
export const shootingFacts = (
  t: TFunction,
  { exposureSec, gain, ccdTempC, filter }: FrameInfo,
  type: FrameType | null,
): string =>
  joinFacts([
    formatExposure(exposureSec),
    gain !== null && t('masters.gain', { gain }),
    formatTemperature(ccdTempC),
    type !== 'bias' && type !== 'dark' && filter,
  ]);
