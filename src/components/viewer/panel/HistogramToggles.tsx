import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ViewControl } from '@/actions/viewer';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';

type Props = { control: ViewControl };

/** Its words name the state that it is in. */
const Toggle = ({
  control,
  name,
}: Props & { name: 'histLog' | 'histFull' }): ReactNode => {
  const { t } = useTranslation();
  const on = useStore(control.store, (state) => state[name]);
  return (
    <Tappable
      role="switch"
      aria-checked={on}
      label={t(`viewer.histogram.${name}.label`)}
      onPress={() => control.keep({ [name]: !on })}
      className="min-w-[52px] grow items-center justify-center rounded-lg bg-raised px-1"
    >
      <Words kind="caption" className="font-medium">
        {t(`viewer.histogram.${name}.${on ? 'on' : 'off'}`)}
      </Words>
    </Tappable>
  );
};

export const HistogramToggles = ({ control }: Props): ReactNode => (
  <View className="gap-0.5">
    <Toggle control={control} name="histLog" />
    <Toggle control={control} name="histFull" />
  </View>
);
