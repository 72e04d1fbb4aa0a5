import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProjectMaster } from '@/actions/project/choice';
import { editProject } from '@/actions/project/project';
import type { ProjectSetup } from '@/actions/project/setup';
import { stateFlatHoldsBias } from '@/actions/project/slots';
import { Tappable } from '@/components/controls/Tappable';
import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';
import type { MasterType } from '@/fits/frame-info';

interface SwitchProps {
  name: 'fitDark' | 'holdsBias';
  /** Which master it is about, where the slot has several. Its name then stands for the note. */
  of?: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

const Switch = ({ name, of, on, onChange }: SwitchProps): ReactNode => {
  const { t } = useTranslation();
  const [label, note] = [
    t(`projects.slot.${name}.label`),
    of ?? t(`projects.slot.${name}.note`),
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
  const { taken, automatic } = setup.slots[type];
  if (taken.length === 0 || type === 'bias') return null;
  if (type === 'dark') {
    return (
      <Switch
        name="fitDark"
        on={setup.fitDark}
        onChange={(fitDark) => editProject(projectId, () => ({ fitDark }))}
      />
    );
  }
  // Automatic takes the bias off a flat that is known to hold it, unasked.
  const isSettled = (flat: ProjectMaster): boolean =>
    flat.info.biasRemoved ||
    (automatic &&
      setup.groups.some(
        ({ masters, flatHoldsBias }) => masters.flat === flat && flatHoldsBias,
      ));
  const flats = taken.filter((flat) => flat.holdsBias || !isSettled(flat));
  return flats.map(({ id, name, holdsBias }) => (
    <Switch
      key={id}
      name="holdsBias"
      of={taken.length > 1 ? name : undefined}
      on={holdsBias}
      onChange={(holds) => stateFlatHoldsBias(id, holds)}
    />
  ));
};
