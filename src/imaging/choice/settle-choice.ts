import type { FrameFile } from '@/fits/file';
import type { Job } from '@/imaging/job';

import { createChecker } from './check-pixels';
import type { Choice } from './choose-masters';
import { chooseForGroups } from './choose-masters';
import { groupLights } from './groups';
import type { Candidate, ChoiceRequest, Keyed } from './request';

/** Of a stack's time, what the checks take. */
export const CHECKING_SHARE = 0.02;

/** Makes the checks that the choice asks for, until it asks for none. Each is added to the request's `findings`, and so outlasts a cancel. */
export const settleChoice = async <L extends Keyed, M extends Candidate>(
  request: ChoiceRequest<L, M>,
  fileOf: (frame: L | M) => FrameFile,
  job: Job,
): Promise<Choice<L, M>> => {
  const check = createChecker<L, M>(fileOf, job);
  const { findings } = request;
  const groups = groupLights(request.lights);
  // A group at a time, so that its light is read once.
  for (const [done, group] of groups.entries()) {
    for (;;) {
      const { wanted } = chooseForGroups([group], request);
      if (wanted.length === 0) break;
      for (const one of wanted) {
        await job.checkpoint();
        const found = await check(one);
        findings[one.light.key] = {
          ...findings[one.light.key],
          [one.key]: found,
        };
      }
    }
    job.report({
      stage: 'checking',
      done: 0,
      total: 0,
      fraction: (done + 1) / groups.length,
    });
  }
  return chooseForGroups(groups, request);
};
