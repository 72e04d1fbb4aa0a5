import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { includeSubject, singlesAmong } from '@/actions/project/lights';
import type { ProjectSetup } from '@/actions/project/setup';
import type { Trait } from '@/actions/project/subjects';
import { isOf, sharedBy, statedBy } from '@/actions/project/subjects';
import { OptionBar } from '@/components/controls/OptionBar';
import type { FileRecord } from '@/stores/files.store';

interface SubjectBarsProps {
  projectId: string;
  setup: ProjectSetup;
  onChange: () => void;
}

const MOST_ON_ONE_LINE = 3;

/** Which target is ticked, and which of its filters, where the lights have several. */
export const SubjectBars = ({
  projectId,
  setup: { lights, included },
  onChange,
}: SubjectBarsProps): ReactNode => {
  const { t } = useTranslation();
  const singles = singlesAmong(lights.map(({ file }) => file));
  const chosen =
    included.length > 0
      ? included
      : lights.flatMap(({ file, aside }) => (aside ? [] : file));
  const bar = (trait: Trait, among: FileRecord[]): ReactNode => {
    const values = statedBy(among, trait);
    const shared = sharedBy(chosen, trait);
    const [value = null] = shared
      ? statedBy(
          among.filter((light) => isOf(light, { [trait]: shared })),
          trait,
        )
      : [];
    return (
      values.length > 1 && (
        <View className="mb-1.5">
          <OptionBar
            wraps={values.length > MOST_ON_ONE_LINE}
            label={t(`projects.lights.${trait}`)}
            options={values.map((value) => ({ value, label: value }))}
            value={value}
            onChange={(wanted) => {
              includeSubject(projectId, { target, [trait]: wanted });
              onChange();
            }}
          />
        </View>
      )
    );
  };
  const target = sharedBy(chosen, 'target');
  return (
    <>
      {bar('target', singles)}
      {bar(
        'filter',
        singles.filter((light) => isOf(light, { target })),
      )}
    </>
  );
};
