import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { retypeOpenSet } from '@/actions/build-all/open-set';
import { retypableIn } from '@/actions/build-all/types';
import { chooseType } from '@/actions/master-builder/draft';
import { OptionBar } from '@/components/controls/OptionBar';
import type { FrameType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import { useBusy } from '@/stores/jobs.store';
import { BUILDER, useBuilder } from '@/stores/master-builder.store';

import { useOpenSet } from './use-open-set';

/** A set of the plan has one only if its headers do not state its type, and then Light takes it out of the plan. */
export const TypeBar = (): ReactNode => {
  const { t } = useTranslation();
  const type = useBuilder((state) => state.type);
  const set = useOpenSet();
  const bar = {
    label: t('masters.detail.type'),
    value: type,
    disabled: useBusy(BUILDER),
  };
  const option = <T extends FrameType>(
    value: T,
  ): { value: T; label: string } => ({
    value,
    label: t(`common.type.${value}`),
  });
  if (!set)
    return (
      <OptionBar
        {...bar}
        options={MASTER_TYPES.map(option)}
        onChange={chooseType}
      />
    );
  return (
    retypableIn(set.planned.files).length > 0 && (
      <OptionBar<FrameType>
        {...bar}
        options={[...MASTER_TYPES, 'light' as const].map(option)}
        onChange={(chosen) => retypeOpenSet(set, chosen)}
      />
    )
  );
};
