import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListedSet } from '@/actions/build-all/sets';
import { Words } from '@/components/layout/Words';
import { formatDuration, joinFacts } from '@/helpers/format';
import { BUILD_ALL, usePlan } from '@/stores/build-all.store';
import { useJobStatus } from '@/stores/jobs.store';

import { couldMakeMaster, verdictOnSet, warningsOn } from './set-words';

/** One line on the whole plan: what Build would do, how far it is, or what came of it. */
export const PlanSummary = ({
  sets,
  className,
}: {
  sets: ListedSet[];
  className?: string;
}): ReactNode => {
  const { t } = useTranslation();
  const { plan, run, failures } = usePlan();
  const status = useJobStatus(BUILD_ALL);
  const tally = (
    name: 'built' | 'failed' | 'toBuild' | 'toCheck' | 'blocked',
    test: (set: ListedSet) => boolean,
    more = 0,
  ): string | false => {
    const n = sets.filter(test).length + more;
    return n > 0 && t(`masters.night.tally.${name}`, { n });
  };
  const facts =
    run && status
      ? [
          run.current
            ? t('masters.night.progress', {
                n: run.keys.indexOf(run.current.key) + 1,
                total: run.keys.length,
              })
            : t(`common.stage.${status.stage}`),
          status.leftSec !== null &&
            t('masters.night.timeLeft', {
              time: formatDuration(Math.ceil(status.leftSec)),
            }),
        ]
      : [
          tally('built', ({ master, ticked }) => master !== null && !ticked),
          tally('failed', ({ key }) => key in failures),
          tally('toBuild', ({ key, ticked }) => ticked && !(key in failures)),
          tally(
            'toCheck',
            (set) =>
              set.ticked &&
              !(set.key in failures) &&
              (verdictOnSet(set).tone === 'warn' || warningsOn(set).length > 0),
            plan?.untyped.filter(couldMakeMaster).length,
          ),
          tally(
            'blocked',
            ({ key, obstacle, master }) =>
              !!obstacle && !master && !(key in failures),
          ),
        ];
  return (
    <Words
      kind="strong"
      className={className}
      aria-live={run ? 'off' : 'polite'}
    >
      {joinFacts(facts)}
    </Words>
  );
};
