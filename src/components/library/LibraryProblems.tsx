import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { countRefused } from '@/actions/files/refusals';
import { relinkRecent } from '@/actions/library/library';
import { clearProblems } from '@/actions/library/problems';
import { ActionButton } from '@/components/controls/ActionButton';
import { useAttempt } from '@/components/jobs/use-attempt';
import { InlineMessage } from '@/components/layout/InlineMessage';
import type { LibraryProblem } from '@/stores/library.store';
import { LIBRARY, useLibrary } from '@/stores/library.store';
import { useStorageHealth } from '@/stores/record-storage';

/** More than this many are led by their count, which stays in view. */
const FEW = 3;
const SHOWN_AT_ONCE = 50;

export const LibraryProblems = (): ReactNode => {
  const { t } = useTranslation();
  const { failure } = useAttempt(LIBRARY);
  const listed = useLibrary((library) => library.problems);
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const unreadable = useStorageHealth((health) => health.unreadable);
  // A relink that fails can be tried again.
  const problems: LibraryProblem[] = failure
    ? [{ phrase: failure, relinkId: listed[0]?.relinkId }]
    : listed;
  if (problems.length === 0 && unreadable === 0) return null;

  const isCounted = problems.length > FEW;
  return (
    <>
      {isCounted && (
        <InlineMessage
          phrase={{
            key: 'library.refused',
            values: {
              count: countRefused(problems.map(({ phrase }) => phrase)),
            },
          }}
          onDismiss={clearProblems}
        />
      )}
      <ScrollView
        className={`shrink-0 grow-0 ${isCounted ? 'max-h-[32%]' : 'max-h-[50%]'}`}
        contentContainerClassName="gap-1.5"
      >
        {problems.slice(0, shown).map(({ phrase, relinkId }, index) => (
          <InlineMessage
            key={index}
            phrase={phrase}
            onDismiss={index === 0 && !isCounted ? clearProblems : undefined}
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
        {problems.length > shown && (
          <ActionButton
            label={t('library.moreRefused', { count: problems.length - shown })}
            onPress={() => setShown(shown + SHOWN_AT_ONCE)}
          />
        )}
        {unreadable > 0 && (
          <InlineMessage
            tone="warn"
            phrase={{
              key: 'common.unreadableRecords',
              values: { count: unreadable },
            }}
          />
        )}
      </ScrollView>
    </>
  );
};
