import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ViewControl } from '@/actions/viewer/view-control';
import { Tappable } from '@/components/controls/Tappable';
import { Words } from '@/components/layout/Words';
import { formatLevel } from '@/helpers/format';
import type { StretchKey } from '@/imaging/preview/stretch';
import { countsOf } from '@/imaging/preview/stretch';

import { formatStretch } from './scales';

interface StretchTabsProps {
  control: ViewControl;
  names: StretchKey[];
  usable: StretchKey[];
  chosen: StretchKey;
  onChoose: (name: StretchKey) => void;
}

/** Three lines in the height of a button. */
const LINE = { lineHeight: 14 };

const Tab = ({
  control,
  usable,
  chosen,
  onChoose,
  name,
}: StretchTabsProps & { name: StretchKey }): ReactNode => {
  const { t } = useTranslation();
  const value = useStore(control.store, ({ stretch }) =>
    formatStretch(stretch, name),
  );
  const counts = useStore(control.store, ({ stretch, scale }) =>
    name === 'black' || name === 'highlight'
      ? formatLevel(countsOf(stretch, scale, control.channels.length)[name])
      : null,
  );
  const selected = name === chosen;
  const line = { kind: 'caption', numberOfLines: 1, style: LINE } as const;
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      label={t(`viewer.stretch.${name}.name`)}
      accessibilityValue={{ text: value }}
      accessibilityHint={counts ? t('viewer.counts', { counts }) : undefined}
      disabled={!usable.includes(name)}
      onPress={() => onChoose(name)}
      className={`basis-0 items-center border-b-2 ${counts ? 'grow-[14]' : name.startsWith('wb') ? 'grow-[8]' : 'grow-[12]'} ${selected ? 'border-good' : 'border-transparent'}`}
    >
      <Words {...line} tone={selected ? 'good' : 'dim'}>
        {t(`viewer.stretch.${name}.tab`)}
      </Words>
      <Words {...line} className="font-medium">
        {value}
      </Words>
      {counts && (
        <Words {...line} tone="dim">
          {t('viewer.counts', { counts })}
        </Words>
      )}
    </Tappable>
  );
};

/** Every value of the stretch, of which one has the slider. */
export const StretchTabs = (props: StretchTabsProps): ReactNode => (
  <View role="tablist" className="flex-row">
    {props.names.map((name) => (
      <Tab key={name} {...props} name={name} />
    ))}
  </View>
);
