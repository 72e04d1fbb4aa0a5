import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type {
  HistogramChoices,
  ViewControl,
} from '@/actions/viewer/view-control';

import { PanelButton } from './PanelButton';

type Props = { control: ViewControl };

export const HistogramSwitch = ({
  control,
  name,
}: Props & { name: keyof HistogramChoices }): ReactNode => {
  const { t } = useTranslation();
  const on = useStore(control.store, (state) => state[name]);
  return (
    <PanelButton
      role="switch"
      aria-checked={on}
      label={t(`viewer.histogram.${name}.label`)}
      words={t(`viewer.histogram.${name}.${on ? 'on' : 'off'}`)}
      onPress={() => control.chooseHistogram({ [name]: !on })}
    />
  );
};

export const CurveSwitch = ({ control }: Props): ReactNode => {
  const { t } = useTranslation();
  const curve = useStore(control.store, ({ stretch }) => stretch.curve);
  return (
    <PanelButton
      role="switch"
      aria-checked={curve === 'midtones'}
      label={t('viewer.curve')}
      icon="chart-bell-curve-cumulative"
      words={t(`viewer.stretch.${curve}.tab`)}
      onPress={() =>
        control.chooseCurve(curve === 'gamma' ? 'midtones' : 'gamma')
      }
    />
  );
};
