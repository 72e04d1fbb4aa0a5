import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { clearProblems, relinkRecent } from '@/actions/library';
import { ActionButton } from '@/components/ActionButton';
import { InlineMessage } from '@/components/InlineMessage';
import { useAttempt } from '@/components/use-attempt';
import { LIBRARY, useLibrary } from '@/stores/library.store';
import { useStorageHealth } from '@/stores/record-storage';

export const LibraryProblems = (): ReactNode => {
  const { t } = useTranslation();
  const { failure } = useAttempt(LIBRARY);
  const listed = useLibrary((library) => library.problems);
  const problems = failure ? [{ phrase: failure }] : listed;
  const count = useStorageHealth((health) => health.unreadable);
  if (problems.length === 0 && count === 0) return null;
  return (
    <ScrollView
      className="max-h-[45%] shrink-0 grow-0"
      contentContainerClassName="gap-1.5"
    >
      {problems.map(({ phrase, relinkId }, index) => (
        <InlineMessage
          key={index}
          phrase={phrase}
          onDismiss={index === 0 ? clearProblems : undefined}
        >
          {relinkId && (
            <ActionButton
              icon="link-variant"
              fill="go"
              label={t('files.relink')}
              onPress={() => relinkRecent(relinkId)}
            />
          )}
        </InlineMessage>
      ))}
      {count > 0 && (
        <InlineMessage
          tone="warn"
          phrase={{ key: 'common.unreadableRecords', values: { count } }}
        />
      )}
    </ScrollView>
  );
};
