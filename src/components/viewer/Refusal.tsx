import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { needsRelink } from '@/actions/files/files';
import { relinkFile } from '@/actions/files/relink';
import { ActionButton } from '@/components/controls/ActionButton';
import { useAttempt } from '@/components/jobs/use-attempt';
import { InlineMessage } from '@/components/layout/InlineMessage';
import type { Fault } from '@/fits/fault';

interface RefusalProps {
  fileId: string;
  fault: Fault;
  onRetry: () => void;
}

/** Why the file does not show, with what may mend that. */
export const Refusal = ({
  fileId,
  fault,
  onRetry,
}: RefusalProps): ReactNode => {
  const { t } = useTranslation();
  const { failure, attempt } = useAttempt();
  const relink = async (): Promise<void> => {
    if (await relinkFile(fileId)) onRetry();
  };
  return (
    <View className="w-full max-w-xl flex-1 justify-center gap-2 self-center p-2">
      <InlineMessage phrase={fault.phrase}>
        {needsRelink(fault) && (
          <ActionButton
            icon="link-variant"
            fill="go"
            label={t('files.relink')}
            onPress={() => attempt(relink)}
          />
        )}
        <ActionButton label={t('common.retry')} onPress={onRetry} />
      </InlineMessage>
      {failure && <InlineMessage phrase={failure} />}
    </View>
  );
};
