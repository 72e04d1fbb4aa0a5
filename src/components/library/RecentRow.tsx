import type { ReactNode } from 'react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { infoOf } from '@/actions/files';
import { openRecent, removeFromRecents } from '@/actions/library';
import { AccessChip } from '@/components/AccessChip';
import { FRAME_GLYPHS } from '@/components/frame-glyphs';
import { Glyph } from '@/components/Glyph';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import {
  formatColour,
  formatExposure,
  formatMoment,
  formatSize,
  joinFacts,
} from '@/helpers/format';
import type { RecentFile } from '@/stores/library.store';

import type { Fact } from './Columns';
import { Columns } from './Columns';

const RemoveBackdrop = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="w-40 flex-row items-center justify-center gap-2 rounded-lg bg-stop"
    >
      <Glyph name="playlist-remove" />
      <Words kind="strong">{t('common.remove')}</Words>
    </View>
  );
};

export const RecentRow = ({ file }: { file: RecentFile }): ReactNode => {
  const { t } = useTranslation();
  // With a mouse, the end of a swipe also counts as a click.
  const swiping = useRef(false);
  const info = infoOf(file);
  const facts = {
    size: formatSize(info),
    exposure: formatExposure(info.exposureSec),
    colour: formatColour(t, info),
    opened: formatMoment(file.lastOpenedAt),
  };

  const name = (
    <Words kind="strong" numberOfLines={1} ellipsizeMode="middle">
      {file.displayName}
    </Words>
  );
  const fact = (column: Fact): ReactNode =>
    column === 'access' ? (
      <AccessChip state={file.accessState} />
    ) : (
      <Words kind="caption" tone="dim">
        {facts[column]}
      </Words>
    );

  return (
    <View className="mb-1.5">
      <Swipeable
        // A recycled row must not inherit another file's swipe.
        key={file.id}
        renderRightActions={() => <RemoveBackdrop />}
        onSwipeableOpenStartDrag={() => (swiping.current = true)}
        onSwipeableClose={() => (swiping.current = false)}
        onSwipeableOpen={() => {
          swiping.current = false;
          removeFromRecents(file);
        }}
      >
        <View className="rounded-lg bg-card">
          <Tappable
            label={file.displayName}
            accessibilityHint={joinFacts([
              ...Object.values(facts),
              t(`files.access.${file.accessState}`),
            ])}
            accessibilityActions={[
              {
                name: 'remove',
                label: t('library.remove', { name: file.displayName }),
              },
            ]}
            onAccessibilityAction={() => removeFromRecents(file)}
            onPress={() => swiping.current || openRecent(file.id)}
            className="min-h-14 flex-row items-center gap-3 px-3 py-1.5"
          >
            <Glyph
              name={
                info.imageType ? FRAME_GLYPHS[info.imageType] : 'image-outline'
              }
            />
            <Columns name={name} fact={fact} />
          </Tappable>
        </View>
      </Swipeable>
    </View>
  );
};
