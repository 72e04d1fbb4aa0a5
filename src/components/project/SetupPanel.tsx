import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { ProjectSetup } from '@/actions/project/setup';
import { Tappable } from '@/components/controls/Tappable';
import { Words } from '@/components/layout/Words';
import type { MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import type { ProjectRecord } from '@/stores/project.store';

import { SlotRow } from './SlotRow';
import { StackOptions } from './StackOptions';
import { useIsTall } from './use-is-tall';

const SECTIONS = ['calibration', 'options'] as const;

export type Section = (typeof SECTIONS)[number];

interface SetupPanelProps {
  project: ProjectRecord;
  setup: ProjectSetup;
  /** The one in view, where there is no room for both. */
  shown: Section;
  onShow: (section: Section) => void;
  underSlots: ReactNode;
  onOpenSlot: (type: MasterType) => void;
  onKappaRefused: (isRefused: boolean) => void;
}

export const SetupPanel = ({
  project,
  setup,
  shown,
  onShow,
  underSlots,
  onOpenSlot,
  onKappaRefused,
}: SetupPanelProps): ReactNode => {
  const { t } = useTranslation();
  const tall = useIsTall();
  const content = {
    calibration: MASTER_TYPES.map((type) => (
      <SlotRow
        key={type}
        projectId={project.id}
        setup={setup}
        type={type}
        onPress={() => onOpenSlot(type)}
      />
    )),
    options: <StackOptions project={project} onKappaRefused={onKappaRefused} />,
  };

  return (
    <View className="max-h-[55%] gap-1.5 sm:max-h-full sm:w-[47%] md:w-[43%]">
      {!tall && (
        <View role="tablist" className="flex-row">
          {SECTIONS.map((section) => (
            <Tappable
              key={section}
              role="tab"
              aria-selected={section === shown}
              label={t(`projects.${section}`)}
              onPress={() => onShow(section)}
              className={`h-12 flex-1 items-center justify-center border-b-2 ${section === shown ? 'border-good' : 'border-raised'}`}
            >
              <Words
                kind="heading"
                role={undefined}
                tone={section === shown ? 'ink' : 'dim'}
              >
                {t(`projects.${section}`)}
              </Words>
            </Tappable>
          ))}
        </View>
      )}
      <ScrollView key={shown} keyboardShouldPersistTaps="handled">
        {tall
          ? SECTIONS.map((section) => (
              <View key={section}>
                <Words kind="heading" className="pb-[18px] pt-3">
                  {t(`projects.${section}`)}
                </Words>
                {content[section]}
              </View>
            ))
          : content[shown]}
      </ScrollView>
      {underSlots}
    </View>
  );
};
