import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { accessOf } from '@/actions/files/checks';
import { TickBox } from '@/components/controls/TickBox';
import { AccessChip } from '@/components/files/AccessChip';
import { RejectedMark } from '@/components/files/RejectedMark';
import { useFileCheck } from '@/components/files/use-file-check';
import { RowCard } from '@/components/layout/RowCard';
import { formatExposure, formatSize, joinFacts } from '@/helpers/format';
import { nameWith } from '@/helpers/namesakes';
import { useFileRecord } from '@/stores/files.store';

interface ChooserRowProps {
  id: string;
  mark: string | null;
  ticked: boolean;
  onToggle: () => void;
}

export const ChooserRow = ({
  id,
  mark,
  ticked,
  onToggle,
}: ChooserRowProps): ReactNode => {
  const { t } = useTranslation();
  const file = useFileRecord(id);
  useFileCheck(id);
  if (!file) return null;
  const { displayName, info, rejected } = file;
  const access = accessOf(file);
  return (
    <RowCard
      title={displayName}
      mark={mark}
      detail={joinFacts([
        info.imageType && t(`common.type.${info.imageType}`),
        formatSize(info),
        formatExposure(info.exposureSec),
        info.filter,
      ])}
      before={
        <TickBox
          label={nameWith(displayName, mark)}
          ticked={ticked}
          onChange={onToggle}
        />
      }
      chip={rejected && <RejectedMark />}
      status={access !== 'ok' && <AccessChip state={access} />}
      spoken={[
        rejected && t('library.rejected'),
        access !== 'ok' && t(`files.access.${access}`),
      ]}
      onPress={onToggle}
    />
  );
};
