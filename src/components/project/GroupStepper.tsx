import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProjectGroup } from '@/actions/project/choice';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { Words } from '@/components/layout/Words';

import { describeGroups } from './slot-words';

interface GroupStepperProps {
  groups: ProjectGroup[];
  group: ProjectGroup;
  onStep: (place: number) => void;
}

/** Goes through a project's nights and settings, where it has several. */
export const GroupStepper = ({
  groups,
  group,
  onStep,
}: GroupStepperProps): ReactNode => {
  const { t } = useTranslation();
  const place = groups.indexOf(group);
  return (
    groups.length > 1 && (
      <View className="flex-row items-center rounded-lg bg-card">
        <GlyphButton
          icon="chevron-left"
          label={t('projects.preview.previous')}
          disabled={place === 0}
          onPress={() => onStep(place - 1)}
        />
        <Words kind="strong" className="flex-1 text-center">
          {describeGroups(t, [group], groups)}
        </Words>
        <GlyphButton
          icon="chevron-right"
          label={t('projects.preview.next')}
          disabled={place === groups.length - 1}
          onPress={() => onStep(place + 1)}
        />
      </View>
    )
  );
};
