import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import type { Job } from '@/imaging/job';
import { forEachStrip } from '@/imaging/measure/strips';
import type { Survey } from '@/imaging/measure/survey';
import { surveyFrame } from '@/imaging/measure/survey';

// No card says that a float file runs 0–1; only its values do.
const UNIT_CEILING = 2;

export interface SurveyedFrame extends Survey {
  frame: Frame;
  /** Runs from 0 to 1, not in counts. */
  unitScaled: boolean;
}

export const surveyLight = async (
  frame: Frame,
  job: Job,
): Promise<SurveyedFrame> => {
  const survey = await withFrame(frame, (open) => surveyFrame(open, job));
  const unitScaled = frame.info.bitpix < 0 && survey.highest <= UNIT_CEILING;
  return { ...survey, frame, unitScaled };
};

/** A quiet dark in counts passes 2 only at its hot pixels, so every pixel is seen. */
export const surveyMaster = async (
  frame: Frame,
  job: Job,
): Promise<SurveyedFrame> => {
  const surveyed = await surveyLight(frame, job);
  if (!surveyed.unitScaled) return surveyed;
  await withFrame(frame, (open) =>
    forEachStrip(open, job, (values) => {
      const ceiling = UNIT_CEILING;
      for (let i = values.length - 1; i >= 0; i--)
        if (values[i]! > ceiling) surveyed.unitScaled = false;
    }),
  );
  return surveyed;
};

const fullScale = ({ frame }: SurveyedFrame): number =>
  frame.info.bitpix === 8 ? 255 : 65535;

/** What brings one frame's values to another's units. */
export const scaleBetween = (
  from: SurveyedFrame,
  to: SurveyedFrame,
): number => {
  if (from.unitScaled === to.unitScaled) return 1;
  return from.unitScaled ? fullScale(to) : 1 / fullScale(from);
};
