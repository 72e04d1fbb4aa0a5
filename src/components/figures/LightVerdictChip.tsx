import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DotChip } from '@/components/layout/DotChip';
import type { Tone } from '@/helpers/theme';
import type { LightVerdict } from '@/imaging/stars/judge-lights';

export const verdictTone = ({ kind }: LightVerdict): Tone =>
  kind === 'good' ? 'good' : 'bad';

export const LightVerdictChip = ({
  verdict,
}: {
  verdict: LightVerdict;
}): ReactNode => {
  const { t } = useTranslation();
  return (
    <DotChip
      label={t(`stacking.verdict.${verdict.kind}`)}
      tone={verdictTone(verdict)}
    />
  );
};
