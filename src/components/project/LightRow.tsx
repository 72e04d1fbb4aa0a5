import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFigures } from '@/actions/figures/measuring';
import { accessOf } from '@/actions/files/checks';
import { regainFile } from '@/actions/project/access';
import {
  includeLight,
  otherKindOf,
  removeLight,
} from '@/actions/project/lights';
import type { SetupLight } from '@/actions/project/setup';
import { RemoveButton } from '@/components/controls/RemoveButton';
import { TickBox } from '@/components/controls/TickBox';
import { LightVerdictChip } from '@/components/figures/LightVerdictChip';
import { AccessChip } from '@/components/files/AccessChip';
import { FrameThumbnail } from '@/components/files/FrameThumbnail';
import type { Attempt } from '@/components/jobs/use-attempt';
import { RowCard } from '@/components/layout/RowCard';
import { Words } from '@/components/layout/Words';
import { formatExposure, formatSize, joinFacts } from '@/helpers/format';
import { nameWith } from '@/helpers/namesakes';
import type { Phrase } from '@/i18n/phrase';
import { usePhrase } from '@/i18n/use-phrase';
import type { ProjectRecord } from '@/stores/project.store';

import { showLight } from './show-light';

interface LightRowProps {
  project: ProjectRecord;
  light: SetupLight;
  /** What tells it from the lights of the same name. */
  mark: string | null;
  attempt: Attempt['attempt'];
}

const remarkOn = (
  { file, misfit, flaw, verdict }: SetupLight,
  { result }: ProjectRecord,
): Phrase | null => {
  const reason = result?.skipped.find(
    ({ fileRefId }) => fileRefId === file.id,
  )?.reason;
  return (
    misfit ??
    // The chip names the verdict.
    (verdict && verdict.kind !== 'good' ? verdict.grounds : flaw) ??
    (reason
      ? { key: 'projects.lights.skipped', values: { reason } }
      : otherKindOf(file.info))
  );
};

export const LightRow = ({
  project,
  light,
  mark,
  attempt,
}: LightRowProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const { file, included, verdict } = light;
  // A row in view is measured first.
  useFigures(file.id);
  const { displayName, info } = file;
  const name = nameWith(displayName, mark);
  const stale = file.accessState === 'stale';
  // The remark on a ticked light says that it is cut short.
  const access = stale || !light.misfit ? accessOf(file) : 'ok';
  const remark = remarkOn(light, project);
  return (
    <RowCard
      title={displayName}
      mark={mark}
      detail={joinFacts([
        formatSize(info),
        formatExposure(info.exposureSec),
        info.filter,
      ])}
      picture={<FrameThumbnail fileId={file.id} size={40} />}
      chip={verdict && <LightVerdictChip verdict={verdict} />}
      spoken={[
        access !== 'ok' && t(`files.access.${access}`),
        verdict && t(`stacking.verdict.${verdict.kind}`),
        remark && say(remark),
      ]}
      before={
        <TickBox
          label={t('projects.lights.include', { name })}
          ticked={included}
          onChange={(ticked) => includeLight(project.id, file.id, ticked)}
        />
      }
      after={
        <RemoveButton
          label={t('projects.lights.remove', { name })}
          onPress={() => removeLight(project.id, file)}
          className="-ml-3"
        />
      }
      onPress={() =>
        stale
          ? attempt(() => regainFile(project.id, file.id))
          : showLight(project, file.id)
      }
    >
      {access !== 'ok' && <AccessChip state={access} />}
      {remark && (
        <Words kind="caption" tone="warn">
          {say(remark)}
        </Words>
      )}
    </RowCard>
  );
};
