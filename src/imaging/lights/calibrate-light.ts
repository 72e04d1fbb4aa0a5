import { shiftPattern } from '@/fits/bayer';
import type { HeaderCard } from '@/fits/cards';
import { makeCard } from '@/fits/cards';
import type { ByteSink, FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { inheritCards, withoutBayerCards } from '@/fits/output-cards';
import { UNMOVED } from '@/imaging/basics/placement';
import { cardsOfGroups } from '@/imaging/calibration/cards';
import type { MasterFiles } from '@/imaging/calibration/masters';
import type { FinishedPlan } from '@/imaging/calibration/plan-lights';
import { finishPlan, planLights } from '@/imaging/calibration/plan-lights';
import { KAPPA } from '@/imaging/combine/method';
import type { Job } from '@/imaging/job';

import { combineLights } from './combine-lights';
import { AS_IT_IS } from './request';

/** The light's cards, stating the mosaic that it was calibrated as. */
const cardsOf = ({ file, cards, info }: Frame): HeaderCard[] => {
  if (!file.patternByHand) return cards;
  const kept = withoutBayerCards(cards);
  if (!info.bayerPattern) return kept;
  const topRow = info.rowOrder === 'bottom-up' ? info.height - 1 : 0;
  return [
    ...kept,
    makeCard('BAYERPAT', shiftPattern(info.bayerPattern, 0, topRow)),
  ];
};

/** Writes one calibrated light. A mosaic stays a mosaic. */
export const calibrateLight = async (
  file: FrameFile,
  masterFiles: MasterFiles,
  sink: ByteSink,
  job: Job,
): Promise<FinishedPlan> => {
  const planned = await planLights(file, masterFiles, job);
  const { reference: frame, referenceFit: darkFit } = planned;
  const plan = await finishPlan(planned, [darkFit], job);
  await combineLights(
    {
      lights: [
        {
          frame,
          placement: UNMOVED,
          calibration: plan.calibration,
          darkFit,
          normalisation: AS_IT_IS,
        },
      ],
      skyLevels: [0, 0, 0],
      keepMosaic: true,
      method: 'mean',
      kappa: KAPPA.initial,
      cards: inheritCards(cardsOf(frame), cardsOfGroups(frame, [plan])),
    },
    sink,
    job,
  );
  return plan;
};
