import { Fault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import type { Job } from '@/imaging/job';
import { partOfJob } from '@/imaging/job';
import type { Light } from '@/imaging/lights/request';
import { compareLights } from '@/imaging/normalisation/compare-lights';
import { normalise } from '@/imaging/normalisation/normalise';
import type { PackedStars } from '@/imaging/stars/packed-stars';

import type { AlignedLight } from './align';
import { alignLights } from './align';
import type { Alignment } from './alignment';
import type { CalibratedGroups, GroupMasters } from './calibrate-groups';
import { calibrateGroups } from './calibrate-groups';
import type { SkippedLight } from './choose-lights';
import { FEWEST_LIGHTS } from './limits';

interface OpenLight {
  /** Its place among the others. */
  index: number;
  frame: Frame;
  stars: PackedStars;
  masters: GroupMasters;
}

interface PreparedLights extends CalibratedGroups {
  lights: (CalibratedGroups['lights'][number] & Light)[];
  skyLevels: number[];
  skipped: SkippedLight[];
}

const ALIGNED_AT = 0.3;
const CALIBRATED_AT = 0.65;

const asBlocked = ({ index }: AlignedLight, share: number): SkippedLight => ({
  index,
  reason: {
    key: 'stacking.blocked',
    values: { percent: Math.round(100 * share) },
  },
});

/** Gives each light its placement, calibration and normalisation, or the reason why it is skipped. */
export const prepareLights = async (
  all: OpenLight[],
  alignment: Alignment,
  job: Job,
): Promise<PreparedLights> => {
  const quietJob = { ...job, report: () => {} };

  const prepare = async (
    { aligned, skipped }: { aligned: AlignedLight[]; skipped: SkippedLight[] },
    round: Job,
  ): Promise<PreparedLights> => {
    const calibrated = await calibrateGroups(
      aligned,
      ({ index }) => all[index]!.masters,
      partOfJob(round, ALIGNED_AT, CALIBRATED_AT),
    );
    const compared = await compareLights(
      calibrated.lights.map((light) => {
        const { stars, frame } = all[light.index]!;
        return { ...light, stars, stored: frame.info };
      }),
      partOfJob(round, CALIBRATED_AT, 1),
    );
    const clear = aligned.filter((_, n) => !compared[n]!.blocked);
    if (clear.length === aligned.length) {
      const made = await normalise(compared, calibrated.reference.info, job);
      return {
        ...calibrated,
        lights: calibrated.lights.map((light, n) => ({
          ...light,
          normalisation: made[n]!,
        })),
        skyLevels: compared[0]!.maps.map(({ level }) => level),
        skipped: skipped.sort((a, b) => a.index - b.index),
      };
    }

    const blocked = compared.flatMap((light, n) =>
      light.blocked ? asBlocked(aligned[n]!, light.blocked) : [],
    );
    if (clear.length < FEWEST_LIGHTS) {
      const { index, reason } = blocked[0]!;
      const values = { name: all[index]!.frame.file.name, reason };
      throw new Fault('too-few-frames', { key: 'stacking.oneLeft', values });
    }
    // A blocked light may have been the reference, or have planned its group's calibration.
    const rest = compared[0]!.blocked
      ? await alignLights(
          clear.map(({ index }) => all[index]!),
          alignment,
          quietJob,
        )
      : { aligned: clear, skipped: [] };
    return prepare(
      { ...rest, skipped: [...skipped, ...blocked, ...rest.skipped] },
      quietJob,
    );
  };

  return prepare(
    await alignLights(all, alignment, partOfJob(job, 0, ALIGNED_AT)),
    job,
  );
};
