import { useTranslation } from 'react-i18next';

import { accessOf } from '@/actions/files/checks';
import type { ProjectSetup } from '@/actions/project/setup';
import { statedBy } from '@/actions/project/subjects';
import type { Phrase } from '@/i18n/phrase';
import type { CalibrationSummary } from '@/imaging/calibration/plan-lights';
import { warnOfMixedLights } from '@/imaging/matching/mixed-lights';
import type { FileRecord } from '@/stores/files.store';
import { useFileRecord } from '@/stores/files.store';
import type { ProjectRecord } from '@/stores/project.store';

import type { RemarkProps } from './Remark';
import { explainOlder } from './result/use-older';

const warningsOn = (
  { error }: ProjectRecord,
  { lights, usable }: ProjectSetup,
  result?: FileRecord,
): Phrase[] => {
  const warnings = warnOfMixedLights(usable.map(({ info }) => info));
  const targets = statedBy(usable, 'target');
  if (targets.length > 1)
    warnings.unshift({
      key: 'projects.lights.mixedTargets',
      values: { first: targets[0]!, second: targets[1]! },
    });
  const misfits = lights.filter(({ misfit }) => misfit);
  const [first] = misfits;
  if (first?.misfit) {
    warnings.unshift({
      key:
        misfits.length > 1
          ? 'projects.lights.willSkipMany'
          : 'projects.lights.willSkip',
      values: {
        count: misfits.length,
        name: first.file.displayName,
        reason: first.misfit,
      },
    });
  }
  const access = result && accessOf(result);
  if (access === 'cleared' || access === 'replaced')
    warnings.unshift({ key: `projects.result.${access}` });
  if (error)
    warnings.unshift({
      key: 'projects.start.lastFailure',
      values: { reason: error },
    });
  return warnings;
};

/** All that there is to say before Start: the warnings, then the notes. */
export const useRemarks = (
  project: ProjectRecord,
  setup: ProjectSetup,
  isOlder: boolean,
  { warnings, notes }: Pick<CalibrationSummary, 'warnings' | 'notes'> = {
    warnings: [],
    notes: [],
  },
): RemarkProps[] => {
  const result = useFileRecord(project.result?.fileRefId);
  const { t } = useTranslation();
  const older =
    isOlder && accessOf(result) === 'ok' ? explainOlder(t, project) : [];
  return [
    ...[...warningsOn(project, setup, result), ...warnings, ...older].map(
      (phrase) => ({ phrase, tone: 'warn' }) as const,
    ),
    ...notes.map((phrase) => ({ phrase, tone: 'dim' }) as const),
  ];
};
