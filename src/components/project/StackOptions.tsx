import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { editProject } from '@/actions/project/project';
import { CombineFields } from '@/components/controls/CombineFields';
import { Field } from '@/components/controls/Field';
import { OptionBar } from '@/components/controls/OptionBar';
import { Words } from '@/components/layout/Words';
import { formatNumber, joinFacts } from '@/helpers/format';
import { ALIGNMENTS } from '@/imaging/stack/alignment';
import type { ProjectRecord } from '@/stores/project.store';

export const describeOptions = (
  t: TFunction,
  {
    alignment,
    combine,
    kappa,
  }: Pick<ProjectRecord, 'alignment' | 'combine' | 'kappa'>,
): string =>
  joinFacts([
    t(`projects.alignment.${alignment === 'none' ? 'unaligned' : alignment}`),
    t(`common.method.${combine}`) +
      (combine === 'sigma' ? ` κ ${formatNumber(kappa)}` : ''),
  ]);

export const StackOptions = ({
  project,
  onKappaRefused,
}: {
  project: ProjectRecord;
  onKappaRefused: (isRefused: boolean) => void;
}): ReactNode => {
  const { t } = useTranslation();
  const { id } = project;
  return (
    <View className="gap-1.5">
      <Field label={t('projects.alignment.label')}>
        <OptionBar
          label={t('projects.alignment.label')}
          options={ALIGNMENTS.map((value) => ({
            value,
            label: t(`projects.alignment.${value}`),
          }))}
          value={project.alignment}
          onChange={(alignment) => editProject(id, () => ({ alignment }))}
        />
      </Field>
      <CombineFields
        method={project.combine}
        kappa={project.kappa}
        onMethod={(combine) => editProject(id, () => ({ combine }))}
        onKappa={(kappa) => editProject(id, () => ({ kappa }))}
        onKappaRefused={onKappaRefused}
      />
      <Words kind="caption" tone="dim">
        {t('projects.output')}
      </Words>
    </View>
  );
};
