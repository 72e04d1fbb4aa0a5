import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { JudgedLight } from '@/actions/figures/measuring';
import { useFigures, useVerdict } from '@/actions/figures/measuring';
import { accessOf } from '@/actions/files/checks';
import { openRecent } from '@/actions/library/library';
import { removeRow } from '@/actions/library/removing';
import { RemoveButton } from '@/components/controls/RemoveButton';
import { Tappable } from '@/components/controls/Tappable';
import { LightVerdictChip } from '@/components/figures/LightVerdictChip';
import { AccessChip } from '@/components/files/AccessChip';
import { FileName } from '@/components/files/FileName';
import { FrameThumbnail } from '@/components/files/FrameThumbnail';
import { RejectedMark } from '@/components/files/RejectedMark';
import { useFileCheck } from '@/components/files/use-file-check';
import { useFollowing } from '@/components/files/use-following';
import { Words } from '@/components/layout/Words';
import {
  formatColour,
  formatExposure,
  formatRadius,
  formatRecent,
  formatSize,
  joinFacts,
  joinWhole,
} from '@/helpers/format';
import { nameWith } from '@/helpers/namesakes';
import { usePhrase } from '@/i18n/use-phrase';
import type { FileRecord } from '@/stores/files.store';
import { infoOf, useFileRecord } from '@/stores/files.store';
import { folderIdOf } from '@/stores/folders.store';
import { isCalibration, kindOf } from '@/stores/frame-kinds';

import { SwipeToRemove } from './SwipeToRemove';

interface RecentRowProps {
  id: string;
  /** What tells it from the frames of the same name. */
  mark: string | null;
  judged: JudgedLight | undefined;
}

const factsOf = (t: TFunction, file: FileRecord): (string | null)[] => {
  const info = infoOf(file);
  const kind = kindOf(file);
  return [
    formatSize(info),
    formatExposure(info.exposureSec),
    formatColour(t, info),
    kind === 'bias' || kind === 'dark' ? null : info.filter,
    t('library.opened', { time: formatRecent(file.lastOpenedAt!) }),
  ];
};

const typeOf = (t: TFunction, file: FileRecord): string | null => {
  const kind = kindOf(file);
  const type = kind === 'combined' ? file.info.imageType : kind;
  return type && type !== 'light' ? t(`common.type.${type}`) : null;
};

export const RecentRow = ({ id, mark, judged }: RecentRowProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const file = useFileRecord(id);
  const figures = useFigures(file && !isCalibration(file) ? id : null);
  const verdict = useVerdict(judged);
  const folderId = file && folderIdOf(file);
  useFileCheck(id);
  useFollowing(folderId);
  if (!file?.lastOpenedAt) return null;

  const name = nameWith(file.displayName, mark);
  const access = accessOf(file);
  const isOk = access === 'ok';
  const facts = factsOf(t, file);
  const type = typeOf(t, file);
  const radius =
    figures &&
    (figures.hfr === null ? t('library.noStars') : formatRadius(figures.hfr));
  const remove = (): void => removeRow(file);

  const state = !isOk ? (
    <AccessChip state={access} />
  ) : (
    verdict &&
    (verdict.kind === 'good' ? (
      <Words kind="caption" tone="dim">
        {t('stacking.verdict.good')}
      </Words>
    ) : (
      <LightVerdictChip verdict={verdict} />
    ))
  );

  return (
    <View className={`mb-1.5 ${folderId ? 'ml-3' : 'ml-0'}`}>
      {/* A recycled row must not inherit another file's swipe. */}
      <SwipeToRemove key={id} onRemove={remove}>
        {(isSwiping) => (
          <View className="flex-row items-center rounded-lg bg-card">
            <Tappable
              label={name}
              accessibilityHint={joinFacts([
                file.rejected && t('library.rejected'),
                verdict ? say(verdict.reason) : (type ?? radius ?? null),
                ...facts,
                t(`files.access.${access}`),
              ])}
              onPress={() => isSwiping() || openRecent(id)}
              className="min-h-14 flex-1 flex-row items-center gap-2.5 py-1.5 pl-1.5"
            >
              <View className={file.rejected ? 'opacity-40' : 'opacity-100'}>
                <FrameThumbnail fileId={id} />
              </View>
              <View className="flex-1">
                <FileName
                  name={file.displayName}
                  tone={file.rejected ? 'dim' : 'ink'}
                />
                <Words kind="caption" tone="dim">
                  {!!mark && <Words kind="caption">{mark} · </Words>}
                  {joinWhole([...facts, isOk && t('files.access.ok')])}
                </Words>
              </View>
              <View className="items-end">
                <View className="flex-row items-center gap-3">
                  {file.rejected && <RejectedMark />}
                  {!!(type ?? radius) && (
                    <Words kind="strong" tone={figures?.hfr ? 'ink' : 'dim'}>
                      {type ?? radius}
                    </Words>
                  )}
                </View>
                {state}
              </View>
            </Tappable>
            <RemoveButton
              label={t('library.remove', { name })}
              onPress={() => isSwiping() || remove()}
            />
          </View>
        )}
      </SwipeToRemove>
    </View>
  );
};
