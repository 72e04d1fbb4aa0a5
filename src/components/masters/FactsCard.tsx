import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/layout/SummaryCard';
import {
  formatExposure,
  formatNumber,
  formatSize,
  formatTemperature,
  UNKNOWN,
} from '@/helpers/format';
import type { FileRecord } from '@/stores/files.store';
import type { MasterRecord } from '@/stores/masters.store';

import { dayOf } from './master-facts';

interface FactsCardProps {
  master: MasterRecord;
  file: FileRecord;
}

export const FactsCard = ({ master, file }: FactsCardProps): ReactNode => {
  const { t } = useTranslation();
  const { info } = file;
  const facts = {
    type: t(`common.type.${master.type}`),
    count: formatNumber(master.sourceCount),
    size: formatSize(info),
    exposure: formatExposure(info.exposureSec),
    gain: formatNumber(info.gain),
    temperature: formatTemperature(info.ccdTempC),
    filter: info.filter ?? UNKNOWN,
    camera: info.camera ?? UNKNOWN,
    date: dayOf(master, info),
    file: file.displayName,
  };
  return (
    <SummaryCard
      figures={(Object.keys(facts) as (keyof typeof facts)[]).map((name) => ({
        label: t(`masters.detail.${name}`),
        value: facts[name] === UNKNOWN ? t('common.unknown') : facts[name],
      }))}
    />
  );
};
