import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dayOf } from '@/actions/masters/order';
import { stillHoldsBias } from '@/actions/masters/superseded';
import { SummaryCard } from '@/components/layout/SummaryCard';
import { Words } from '@/components/layout/Words';
import {
  formatExposure,
  formatNumber,
  formatSize,
  formatTemperature,
  joinFacts,
  UNKNOWN,
} from '@/helpers/format';
import { COMBINE_METHODS } from '@/imaging/combine/method';
import type { Making } from '@/imaging/masters/building/master-header';
import type { ListedMaster } from '@/stores/masters.store';

interface FactsCardProps {
  master: ListedMaster;
  /** Absent until the file has been read. */
  making?: Making;
}

const methodOf = (t: TFunction, { method, kappa }: Making): string | null => {
  const known = COMBINE_METHODS.find((name) => name === method);
  if (!known) return method;
  return joinFacts([
    t(`common.method.${known}`),
    kappa !== null && `κ ${kappa}`,
  ]);
};

const takenOff = (
  t: TFunction,
  master: ListedMaster,
  { subtracted }: Making,
): string => {
  if (stillHoldsBias(master)) return t('masters.detail.nothing');
  if (subtracted) return subtracted;
  return t(
    master.info.biasRemoved ? 'masters.detail.someBias' : 'common.unknown',
  );
};

export const FactsCard = ({ master, making }: FactsCardProps): ReactNode => {
  const { t } = useTranslation();
  const { type, file, info } = master;
  const isFlat = type === 'flat';
  // False is left out. What matching goes by is listed even if it is unknown.
  const facts = {
    type: t(`common.type.${type}`),
    count: formatNumber(master.sourceCount),
    method: (making && methodOf(t, making)) ?? false,
    filter: isFlat && (info.filter ?? UNKNOWN),
    exposure: formatExposure(info.exposureSec),
    gain: formatNumber(info.gain),
    offset: formatNumber(info.offset),
    temperature: formatTemperature(info.ccdTempC),
    camera: info.camera ?? UNKNOWN,
    size: formatSize(info),
    date: dayOf(master),
  } as const;
  // File names need the card's whole width.
  const names = {
    takenOff: isFlat && !!making && takenOff(t, master, making),
    file: file.displayName,
  };
  const labelled = (values: Partial<typeof facts & typeof names>) =>
    (Object.keys(values) as (keyof typeof values)[]).flatMap((name) => {
      const value =
        values[name] === UNKNOWN ? t('common.unknown') : values[name];
      return value ? { label: t(`masters.detail.${name}`), value } : [];
    });
  return (
    <SummaryCard figures={labelled(facts)}>
      {labelled(names).map(({ label, value }) => (
        <View key={label}>
          <Words tone="dim">{label}</Words>
          <Words kind="strong">{value}</Words>
        </View>
      ))}
    </SummaryCard>
  );
};
