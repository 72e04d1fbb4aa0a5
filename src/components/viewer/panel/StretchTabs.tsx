import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ViewControl } from '@/actions/viewer';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import type { StretchKey } from '@/imaging/preview/stretch';

import { formatStretch, STRETCH_KEYS } from './scales';

interface StretchTabsProps {
  control: ViewControl;
  chosen: StretchKey;
  onChoose: (name: StretchKey) => void;
}

const Tab = ({
  control,
  chosen,
  onChoose,
  name,
}: StretchTabsProps & { name: StretchKey }): ReactNode => {
  const { t } = useTranslation();
  const value = useStore(control.store, ({ stretch }) =>
    formatStretch(stretch, name),
  );
  const selected = name === chosen;
  const isGain = name.startsWith('wb');
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      label={t(`viewer.stretch.${name}.name`)}
      accessibilityValue={{ text: value }}
      disabled={isGain && control.channels.length === 1}
      onPress={() => onChoose(name)}
      className={`basis-0 items-center justify-center border-b-2 ${isGain ? 'grow-[2]' : 'grow-[3]'} ${selected ? 'border-good' : 'border-transparent'}`}
    >
      <Words kind="caption" tone={selected ? 'good' : 'dim'} numberOfLines={1}>
        {t(`viewer.stretch.${name}.tab`)}
      </Words>
      <Words kind="caption" numberOfLines={1} className="font-medium">
        {value}
      </Words>
    </Tappable>
  );
};

/** Every value of the stretch, of which one has the slider. */
export const StretchTabs = (props: StretchTabsProps): ReactNode => (
  <View role="tablist" className="flex-row px-1">
    {STRETCH_KEYS.map((name) => (
      <Tab key={name} {...props} name={name} />
    ))}
  </View>
);
