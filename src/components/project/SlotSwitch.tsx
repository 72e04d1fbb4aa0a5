import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { editProject } from '@/actions/project/project';
import type { ProjectSetup } from '@/actions/project/setup';
import { stateFlatHoldsBias } from '@/actions/project/slots';
import { Tappable } from '@/components/controls/Tappable';
import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';
import type { MasterType } from '@/fits/frame-info';

interface SwitchProps {
  name: 'fitDark' | 'holdsBias';
  on: boolean;
  onChange: (on: boolean) => void;
}

const Switch = ({ name, on, onChange }: SwitchProps): ReactNode => {
  const { t } = useTranslation();
  const [label, note] = [
    t(`projects.slot.${name}.label`),
    t(`projects.slot.${name}.note`),
  ];
  return (
    <Tappable
      role="checkbox"
      aria-checked={on}
      label={label}
      accessibilityHint={note}
      onPress={() => onChange(!on)}
      className="flex-row items-center gap-3 px-3 py-1"
    >
      <Glyph
        name={on ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={on ? 'good' : 'dim'}
      />
      <View className="flex-1">
        <Words kind="strong">{label}</Words>
        <Words kind="caption" tone="dim">
          {note}
        </Words>
      </View>
    </Tappable>
  );
};

interface SlotSwitchProps {
  projectId: string;
  setup: ProjectSetup;
  type: MasterType;
}

/** How the master in a slot is used, where there is a choice. */
export const SlotSwitch = ({
  projectId,
  setup,
  type,
}: SlotSwitchProps): ReactNode => {
  const master = setup.slots[type].filled?.master;
  if (!master || type === 'bias') return null;
  if (type === 'dark') {
    return (
      <Switch
        name="fitDark"
        on={setup.fitDark}
        onChange={(fitDark) => editProject(projectId, () => ({ fitDark }))}
      />
    );
  }
  return (
    (master.holdsBias || !master.info.biasRemoved) && (
      <Switch
        name="holdsBias"
        on={master.holdsBias}
        onChange={(holds) => stateFlatHoldsBias(master.id, holds)}
      />
    )
  );
};
