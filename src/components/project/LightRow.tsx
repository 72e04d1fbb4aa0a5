import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
import {
  formatExposure,
  formatRadius,
  formatSize,
  joinWhole,
} from '@/helpers/format';
import { nameWith } from '@/helpers/namesakes';
import type { Phrase } from '@/i18n/phrase';
import { usePhrase } from '@/i18n/use-phrase';
import { targetOf } from '@/stores/frame-kinds';
import type { ProjectRecord } from '@/stores/project.store';

import { showLight } from './show-light';

interface LightRowProps {
  project: ProjectRecord;
  light: SetupLight;
  /** What tells it from the lights of the same name. */
  mark: string | null;
  /** False where the list's heading gives one size for all. */
  showsSize: boolean;
  attempt: Attempt['attempt'];
}

/** Capture programs put every setting into a name. */
const LONG_NAME = 28;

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
  showsSize,
  attempt,
}: LightRowProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const { file, included, verdict } = light;
  // A row in view is measured first.
  const figures = useFigures(file.id);
  const { displayName, info } = file;
  const name = nameWith(displayName, mark);
  const stale = file.accessState === 'stale';
  // The remark on a ticked light says that it is cut short.
  const access = stale || !light.misfit ? accessOf(file) : 'ok';
  const remark = remarkOn(light, project);
  const radius =
    figures &&
    (figures.hfr === null ? t('library.noStars') : formatRadius(figures.hfr));
  const facts = [
    formatExposure(info.exposureSec),
    info.filter,
    light.aside && targetOf(file),
  ];
  const own = joinWhole([mark, radius ?? null]);
  const settings = joinWhole([showsSize && formatSize(info), ...facts]);
  const isGood = verdict?.kind === 'good';
  return (
    <RowCard
      wraps={displayName.length > LONG_NAME ? 'small' : true}
      title={displayName}
      mark={mark}
      picture={<FrameThumbnail fileId={file.id} size={40} />}
      spoken={[
        radius ?? null,
        formatSize(info),
        ...facts,
        access !== 'ok' && t(`files.access.${access}`),
        verdict && t(`stacking.verdict.${verdict.kind}`),
        remark && say(remark),
      ]}
      before={
        <TickBox
          quiet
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
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Words kind="caption" tone="dim" className="shrink">
          <Words kind="caption" className="font-medium">
            {own}
          </Words>
          {!!own && !!settings && ' · '}
          {settings}
        </Words>
        {verdict && !isGood && <LightVerdictChip verdict={verdict} />}
      </View>
      {access !== 'ok' && <AccessChip state={access} />}
      {remark && (
        <Words kind="caption" tone="warn">
          {say(remark)}
        </Words>
      )}
    </RowCard>
  );
};
