import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { Tappable } from '@/components/controls/Tappable';
import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';

import type { Stepping } from './use-stepping';

const ARROWS = [
  { by: -1, icon: 'chevron-left', name: 'previous' },
  { by: 1, icon: 'chevron-right', name: 'next' },
] as const;

/** Under the right thumb: where the list stands, play, previous and next. */
export const StepPad = ({
  index,
  count,
  isPlaying,
  step,
  setPlaying,
}: Stepping): ReactNode => {
  const { t } = useTranslation();
  return (
    <View className="rounded-xl bg-card/90 p-1 pt-0">
      <View className="flex-row items-center">
        <Words
          kind={count < 1000 ? 'strong' : 'caption'}
          aria-live={isPlaying ? 'off' : 'polite'}
          className="flex-1 text-center"
        >
          {`${index + 1} / ${count}`}
        </Words>
        <GlyphButton
          icon={isPlaying ? 'pause' : 'play'}
          tone={isPlaying ? 'good' : 'ink'}
          label={t(`viewer.step.${isPlaying ? 'pause' : 'play'}`)}
          onPress={() => setPlaying(!isPlaying)}
        />
      </View>
      <View className="flex-row gap-1">
        {ARROWS.map(({ by, icon, name }) => (
          <Tappable
            key={name}
            label={t(`viewer.step.${name}`)}
            disabled={index + by < 0 || index + by >= count}
            onPress={() => step(by)}
            className="h-14 flex-1 items-center justify-center rounded-lg bg-raised"
          >
            <Glyph name={icon} size={32} />
          </Tappable>
        ))}
      </View>
    </View>
  );
};
