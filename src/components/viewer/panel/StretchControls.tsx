import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ViewControl } from '@/actions/viewer/view-control';
import { Tappable } from '@/components/controls/Tappable';
import { Words } from '@/components/layout/Words';
import { formatCounts } from '@/helpers/format';
import type { StretchKey } from '@/imaging/preview/stretch';
import { countsOf } from '@/imaging/preview/stretch';

import { formatStretch } from './scales';
import { StretchSlider } from './StretchSlider';

interface StretchControlsProps {
  control: ViewControl;
  onType: (name: StretchKey) => void;
}

/** A tap types it. Black and the highlight are also given in the file's counts. */
const Value = ({
  control,
  name,
  onType,
}: StretchControlsProps & { name: StretchKey }): ReactNode => {
  const { t } = useTranslation();
  const value = useStore(control.store, ({ stretch }) =>
    formatStretch(stretch, name),
  );
  const counts = useStore(control.store, ({ stretch, scale }) =>
    name === 'black' || name === 'highlight'
      ? t('viewer.counts', {
          counts: formatCounts(
            countsOf(stretch, scale, control.channels.length)[name],
          ),
        })
      : undefined,
  );
  return (
    <Tappable
      label={t('viewer.type', { label: t(`viewer.stretch.${name}.name`) })}
      accessibilityValue={{ text: value }}
      accessibilityHint={counts}
      onPress={() => onType(name)}
      className="min-w-[76px] items-center justify-center rounded-xl bg-black px-1"
    >
      <Words kind="strong" maxFontSizeMultiplier={1.15}>
        {value}
      </Words>
      {counts && (
        <Words kind="caption" tone="dim" maxFontSizeMultiplier={1.15}>
          {counts}
        </Words>
      )}
    </Tappable>
  );
};

/** A tab for each value of the stretch, and one slider for the value chosen. */
export const StretchControls = ({
  control,
  onType,
}: StretchControlsProps): ReactNode => {
  const { t } = useTranslation();
  const curve = useStore(control.store, ({ stretch }) => stretch.curve);
  const gains =
    control.channels.length > 1 ? (['wbR', 'wbG', 'wbB'] as const) : [];
  const names: StretchKey[] = ['black', 'highlight', curve, ...gains];
  // By place, so that the choice outlasts a change of curve.
  const [place, setPlace] = useState(0);
  const chosen = names[place] ?? 'black';
  return (
    <View className="shrink grow-[1.2] basis-[316px] gap-0.5">
      <View role="tablist" className="flex-row">
        {names.map((name, n) => (
          <Tappable
            key={name}
            role="tab"
            aria-selected={name === chosen}
            label={t(`viewer.stretch.${name}.name`)}
            onPress={() => setPlace(n)}
            className="grow items-center justify-center"
          >
            <View
              className={`border-b-2 py-1 ${name === chosen ? 'border-good' : 'border-transparent'}`}
            >
              <Words
                kind="caption"
                tone={name === chosen ? 'good' : 'dim'}
                maxFontSizeMultiplier={1.15}
                className="font-medium"
              >
                {t(`viewer.stretch.${name}.tab`)}
              </Words>
            </View>
          </Tappable>
        ))}
      </View>
      <View className="flex-row">
        <StretchSlider key={chosen} control={control} name={chosen} />
        <Value {...{ control, onType }} name={chosen} />
      </View>
    </View>
  );
};
