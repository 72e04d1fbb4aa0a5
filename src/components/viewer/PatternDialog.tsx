import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { setPatternByHand, sharingPattern } from '@/actions/viewer/viewer';
import { OptionBar } from '@/components/controls/OptionBar';
import { Dialog } from '@/components/layout/Dialog';
import { Words } from '@/components/layout/Words';
import type { BayerPattern } from '@/fits/bayer';
import { BAYER_PATTERNS } from '@/fits/bayer';
import { formatColour, formatPattern } from '@/helpers/format';
import type { FileRecord } from '@/stores/files.store';

interface PatternDialogProps {
  record: FileRecord;
  records: FileRecord[];
  onClose: () => void;
}

export const PatternDialog = ({
  record,
  records,
  onClose,
}: PatternDialogProps): ReactNode => {
  const { t } = useTranslation();
  const { info, patternByHand } = record;
  const alike = sharingPattern(record, records);
  const stated = info.bayerPattern ?? 'mono';
  const current = patternByHand ?? stated;
  return (
    <Dialog title={t('viewer.pattern.title')} onClose={onClose}>
      <Words tone="dim">
        {t('viewer.pattern.note', { stated: formatColour(t, info) })}
      </Words>
      <OptionBar
        label={t('viewer.pattern.title')}
        options={[
          { value: 'mono' as const, label: t('common.colour.mono') },
          ...BAYER_PATTERNS.map((label) => ({
            // Turning a pattern over twice gives it back.
            value: formatPattern(label, info) as BayerPattern,
            label,
          })),
        ]}
        value={current}
        onChange={(pattern) => {
          if (pattern !== current)
            setPatternByHand(alike, pattern === stated ? null : pattern);
          onClose();
        }}
      />
      {alike.length > 1 && (
        <Words kind="caption" tone="dim">
          {t('viewer.pattern.alike', { frames: alike.length })}
        </Words>
      )}
    </Dialog>
  );
};
