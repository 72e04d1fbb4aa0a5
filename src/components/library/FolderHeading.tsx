import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { leadOnFrom } from '@/actions/build-all/choose-folder';
import type { JudgedLights } from '@/actions/figures/measuring';
import type { FolderContents } from '@/actions/library/contents';
import { contentsOf, startOf } from '@/actions/library/contents';
import { toggleFolded } from '@/actions/library/folders';
import { openLatest } from '@/actions/library/library';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { Tappable } from '@/components/controls/Tappable';
import { useFollowing } from '@/components/files/use-following';
import { DotChip } from '@/components/layout/DotChip';
import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';
import { formatDay, formatTotal, joinFacts, joinWhole } from '@/helpers/format';
import { targetKey } from '@/imaging/stars/nights';
import { useListedFolder } from '@/stores/folders.store';
import { useLastLook } from '@/stores/library.store';
import type { Section } from '@/stores/library-order';

import { ToolButton } from './ToolButton';
import { useDoubtful } from './use-doubtful';

interface FolderHeadingProps {
  section: Section;
  /** Until then there is nothing to count, or to act on. */
  isWhole: boolean;
  judged: JudgedLights;
  onMenu: (folderId: string) => void;
}

const NO_FILES: Section['files'] = [];

const NEXT_STEPS = {
  stack: {
    icon: 'layers-triple',
    text: 'library.folder.stack',
    label: 'library.folder.stackOf',
  },
  build: {
    icon: 'camera-iris',
    text: 'masters.night.title',
    label: 'library.folder.buildOf',
  },
} as const;

/** What the folder's own name leaves unsaid of its targets. */
const nameTargets = (
  t: TFunction,
  { targets }: FolderContents,
  folderName: string,
): string | null => {
  if (targets.length > 1)
    return t('library.folder.targets', { count: targets.length });
  const name = targets[0]?.name ?? null;
  return targetKey(folderName).includes(targetKey(name)) ? null : name;
};

export const FolderHeading = ({
  section,
  isWhole,
  judged,
  onMenu,
}: FolderHeadingProps): ReactNode => {
  const { t } = useTranslation();
  const { folderId } = section;
  const files = isWhole ? section.files : NO_FILES;
  const folder = useListedFolder(folderId);
  const { waiting, failure } = useLastLook(folderId!);
  const contents = useMemo(() => contentsOf(files), [files]);
  const { lights, exposureSec, calibration } = contents;
  const start = useMemo(
    () => startOf(lights.length > 0 ? lights : files),
    [lights, files],
  );
  const doubtful = useDoubtful(lights, judged)?.size ?? 0;
  useFollowing(folderId);
  if (!folder) return null;

  const { name, folded } = folder;
  const day = start === null ? null : formatDay(new Date(start));
  const about = joinFacts([
    nameTargets(t, contents, name),
    !!day && !name.includes(day) && day,
  ]);
  const count = (
    key: 'lights' | 'calibration' | 'incomplete',
    { length }: unknown[],
  ): string | false =>
    length > 0 && t(`library.folder.${key}`, { count: length });
  const summary =
    joinWhole([
      count('lights', lights),
      exposureSec > 0 && formatTotal(t, exposureSec),
      count('calibration', calibration),
      count('incomplete', waiting),
    ]) ||
    (files.length > 0
      ? t('library.folder.files', { count: files.length })
      : t(isWhole ? 'library.folder.empty' : 'library.folder.loading'));
  const next = NEXT_STEPS[lights.length > 0 ? 'stack' : 'build'];
  const leadOn = (): unknown => leadOnFrom(folder);

  return (
    <View className="mb-1.5 flex-row flex-wrap items-center rounded-lg border border-outline">
      <Tappable
        label={t('library.folder.name', { name })}
        aria-expanded={!folded}
        accessibilityHint={joinFacts([
          about,
          summary,
          doubtful > 0 && t('library.folder.doubtful', { count: doubtful }),
          !!failure && t('library.folder.outOfReach'),
        ])}
        onPress={() => toggleFolded(folder)}
        className="min-h-14 shrink grow basis-52 flex-row items-center gap-1.5 p-1.5"
      >
        <Glyph name={folded ? 'chevron-right' : 'chevron-down'} tone="dim" />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Words kind="heading" numberOfLines={1} className="shrink">
              {name}
            </Words>
            {!!about && (
              <Words
                kind="caption"
                tone="dim"
                numberOfLines={1}
                className="shrink"
              >
                {about}
              </Words>
            )}
            {failure && (
              <DotChip label={t('library.folder.outOfReach')} tone="warn" />
            )}
          </View>
          <Words kind="caption" tone="dim">
            {summary}
            {doubtful > 0 && ' · '}
            {doubtful > 0 && (
              <Words kind="caption" tone="warn" className="font-medium">
                ▲{doubtful}
              </Words>
            )}
          </Words>
        </View>
      </Tappable>
      <View className="ml-auto flex-row items-center gap-1.5 py-1.5">
        {lights.length > 0 && (
          <ToolButton
            icon="page-last"
            text={t('library.folder.latest')}
            label={t('library.folder.latestOf', { name })}
            onPress={() => openLatest(lights)}
          />
        )}
        {lights.length + calibration.length > 0 && (
          <ToolButton
            icon={next.icon}
            text={t(next.text)}
            label={t(next.label, { name })}
            isKey
            onPress={leadOn}
          />
        )}
        <GlyphButton
          icon="dots-vertical"
          tone="dim"
          label={t('library.folder.menu', { name })}
          disabled={!isWhole}
          onPress={() => onMenu(folder.id)}
          className="-ml-1.5"
        />
      </View>
    </View>
  );
};
