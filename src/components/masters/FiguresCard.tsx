import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/layout/SummaryCard';
import { Words } from '@/components/layout/Words';
import { formatNumber, formatPercent } from '@/helpers/format';
import type { masters } from '@/i18n/en/masters';
import type { MasterFigures } from '@/imaging/masters/building/figures';

interface FiguresCardProps {
  /** Absent while they are being measured. */
  figures?: MasterFigures;
  frameNoise?: number;
}

type Name = keyof typeof masters.figures;

const valuesOf = (
  figures: MasterFigures,
  frameNoise?: number,
): Partial<Record<Name, string>> => {
  if (figures.kind === 'flat') {
    return {
      falloff: formatPercent(figures.cornerFalloff),
      dead: String(figures.deadPixels),
      ...(figures.filledStars > 0 && {
        filledStars: String(figures.filledStars),
      }),
    };
  }
  const { level, noise, hotPixels, scale } = figures;
  return {
    level: formatNumber(level, 1),
    noise: formatNumber(noise, 1),
    ...(frameNoise !== undefined && {
      frameNoise: formatNumber(scale * frameNoise, 1),
    }),
    hotPixels: String(hotPixels),
  };
};

export const FiguresCard = ({
  figures,
  frameNoise,
}: FiguresCardProps): ReactNode => {
  const { t } = useTranslation();
  if (!figures) {
    return (
      <SummaryCard>
        <Words tone="dim">{t('common.stage.measuring')}…</Words>
      </SummaryCard>
    );
  }
  const values = valuesOf(figures, frameNoise);
  const names = Object.keys(values) as Name[];
  return (
    <SummaryCard
      figures={names.map((name) => ({
        label: t(`masters.figures.${name}`),
        value: values[name]!,
      }))}
    >
      {figures.kind === 'unlit' && figures.scale !== 1 && (
        <Words kind="caption" tone="dim">
          {t('masters.figures.unitScaled')}
        </Words>
      )}
    </SummaryCard>
  );
};
