import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { accessOf } from '@/actions/files/checks';
import { AccessChip } from '@/components/files/AccessChip';
import { useFileCheck } from '@/components/files/use-file-check';
import { DotChip } from '@/components/layout/DotChip';
import { Glyph } from '@/components/layout/Glyph';
import { RowCard } from '@/components/layout/RowCard';
import { formatSize, joinFacts } from '@/helpers/format';
import { usePhrase } from '@/i18n/use-phrase';
import type { Ranked } from '@/imaging/matching/rank';
import type { ListedMaster } from '@/stores/masters.store';

import { describeSettings, FIT_TONES } from './master-facts';

interface RankedMasterRowProps {
  match: Ranked<ListedMaster>;
  /** There are lights to match it against. */
  judged: boolean;
  chosen: boolean;
  onPress: () => void;
}

export const RankedMasterRow = ({
  match,
  judged,
  chosen,
  onPress,
}: RankedMasterRowProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const { name, type, info, file, sourceCount: count } = match.master;
  useFileCheck(file.id);
  return (
    <RowCard
      title={name}
      detail={joinFacts([
        count !== null && t('masters.frames', { count }),
        formatSize(info),
        describeSettings(t, type, info),
      ])}
      picture={
        <Glyph
          name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
          tone={chosen ? 'good' : 'dim'}
        />
      }
      status={
        <>
          {judged &&
            match.reasons.map((reason) => (
              <DotChip
                key={reason.key}
                label={say(reason)}
                tone={
                  reason.key.startsWith('matching.unknown')
                    ? 'dim'
                    : FIT_TONES[match.fit]
                }
              />
            ))}
          {file.accessState !== 'ok' && <AccessChip state={accessOf(file)} />}
        </>
      }
      spoken={[
        chosen && t('projects.slot.inUse'),
        ...(judged ? match.reasons.map(say) : []),
      ]}
      onPress={onPress}
    />
  );
};
