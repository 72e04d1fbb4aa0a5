import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/controls/ActionButton';
import { InlineMessage } from '@/components/layout/InlineMessage';
import type { FileRecord } from '@/stores/files.store';

interface LostFilesProps {
  lost: FileRecord[];
  /** For one file or, with none named, for a folder. */
  onRelink: (fileId?: string) => Promise<void>;
}

export const LostFiles = ({ lost, onRelink }: LostFilesProps): ReactNode => {
  const { t } = useTranslation();
  const [first] = lost;
  const others = lost.length - 1;
  return (
    first && (
      <InlineMessage
        phrase={{
          key: others > 0 ? 'masters.lostFiles' : 'faults.inFile',
          values: {
            name: first.displayName,
            others,
            cause: { key: 'faults.moved' },
          },
        }}
      >
        <ActionButton
          fill={others > 0 ? 'raised' : 'go'}
          label={t('files.relink')}
          onPress={() => onRelink(first.id)}
        />
        {others > 0 && (
          <ActionButton
            fill="go"
            label={t('files.relinkFolder')}
            onPress={() => onRelink()}
          />
        )}
      </InlineMessage>
    )
  );
};
