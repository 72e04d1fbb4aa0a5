import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFigures } from '@/actions/figures/measuring';
import { accessOf } from '@/actions/files/checks';
import { removeFromRecents } from '@/actions/library/library';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { Tappable } from '@/components/controls/Tappable';
import { LightVerdictChip } from '@/components/figures/LightVerdictChip';
import { AccessChip } from '@/components/files/AccessChip';
import { FileName } from '@/components/files/FileName';
import { FrameThumbnail } from '@/components/files/FrameThumbnail';
import { RejectedMark } from '@/components/files/RejectedMark';
import { useFileCheck } from '@/components/files/use-file-check';
import { Words } from '@/components/layout/Words';
import {
  formatColour,
  formatExposure,
  formatMoment,
  formatRadius,
  formatSize,
  joinFacts,
} from '@/helpers/format';
import { usePhrase } from '@/i18n/use-phrase';
import type { LightVerdict } from '@/imaging/stars/judge-lights';
import { infoOf, useFileRecord } from '@/stores/files.store';

import type { Fact } from './Columns';
import { Columns } from './Columns';
import { SwipeToRemove } from './SwipeToRemove';

interface RecentRowProps {
  id: string;
  verdict: LightVerdict | null;
  onOpen: () => unknown;
}

export const RecentRow = ({
  id,
  verdict,
  onOpen,
}: RecentRowProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const file = useFileRecord(id);
  const radius = useFigures(id)?.hfr;
  useFileCheck(id);
  if (!file?.lastOpenedAt) return null;

  const info = infoOf(file);
  const access = accessOf(file);
  const facts = {
    size: formatSize(info),
    exposure: formatExposure(info.exposureSec),
    colour: formatColour(t, info),
    opened: formatMoment(file.lastOpenedAt),
  };
  const summary =
    info.imageType && info.imageType !== 'light'
      ? joinFacts([
          t(`common.type.${info.imageType}`),
          info.imageType === 'flat' && info.filter,
        ])
      : radius
        ? t('library.radius', { radius: formatRadius(radius) })
        : null;
  const remove = (): void => removeFromRecents(file);

  const name = (
    <View className="flex-row items-center gap-3">
      <FileName
        name={file.displayName}
        tone={file.rejected ? 'dim' : 'ink'}
        className="flex-1"
      />
      {file.rejected && <RejectedMark />}
      {summary && (
        <Words kind="caption" tone="dim" numberOfLines={1} className="max-w-32">
          {summary}
        </Words>
      )}
      {!!(verdict ?? radius) && (
        <View className="min-w-14 items-end">
          {verdict && <LightVerdictChip verdict={verdict} />}
        </View>
      )}
    </View>
  );
  const fact = (column: Fact): ReactNode =>
    column === 'access' ? (
      <AccessChip state={access} />
    ) : (
      <Words kind="caption" tone="dim">
        {facts[column]}
      </Words>
    );

  return (
    <View className="mb-1.5">
      {/* A recycled row must not inherit another file's swipe. */}
      <SwipeToRemove key={id} onRemove={remove}>
        {(isSwiping) => (
          <View className="flex-row items-center rounded-lg bg-card">
            <Tappable
              label={file.displayName}
              accessibilityHint={joinFacts([
                file.rejected && t('library.rejected'),
                verdict ? say(verdict.reason) : summary,
                ...Object.values(facts),
                t(`files.access.${access}`),
              ])}
              onPress={() => isSwiping() || onOpen()}
              className="min-h-14 flex-1 flex-row items-center gap-2 py-1.5 pl-1.5"
            >
              <View className={file.rejected ? 'opacity-40' : 'opacity-100'}>
                <FrameThumbnail fileId={id} />
              </View>
              <Columns name={name} fact={fact} />
            </Tappable>
            <GlyphButton
              icon="close"
              tone="dim"
              label={t('library.remove', { name: file.displayName })}
              onPress={() => isSwiping() || remove()}
            />
          </View>
        )}
      </SwipeToRemove>
    </View>
  );
};
