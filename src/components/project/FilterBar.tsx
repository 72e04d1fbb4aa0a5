import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { filtersOf, includeFilter } from '@/actions/project/lights';
import type { ProjectSetup } from '@/actions/project/setup';
import { OptionBar } from '@/components/controls/OptionBar';
import { sameFilter } from '@/imaging/matching/settings';

interface FilterBarProps {
  projectId: string;
  setup: ProjectSetup;
}

/** Which filter is ticked, where the lights have several. */
export const FilterBar = ({ projectId, setup }: FilterBarProps): ReactNode => {
  const { t } = useTranslation();
  const filters = filtersOf(setup);
  if (filters.length < 2) return null;
  const ticked = filters.filter((filter) =>
    setup.included.some(({ info }) => sameFilter(info.filter ?? '', filter)),
  );
  return (
    <ScrollView horizontal className="mb-1.5" contentContainerClassName="grow">
      <View className="grow">
        <OptionBar
          label={t('projects.lights.filter')}
          options={filters.map((value) => ({ value, label: value }))}
          value={ticked.length === 1 ? ticked[0]! : null}
          onChange={(filter) => includeFilter(projectId, filter)}
        />
      </View>
    </ScrollView>
  );
};
