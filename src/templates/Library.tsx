import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  makeSampleFrames,
  openFolder,
  openFromPicker,
  relinkRecentsInFolder,
  removeAllRecents,
} from '@/actions/library/library';
import { ActionButton } from '@/components/controls/ActionButton';
import { RoundAction } from '@/components/controls/RoundAction';
import { CancelAction } from '@/components/jobs/CancelAction';
import { EmptyState } from '@/components/layout/EmptyState';
import { Page } from '@/components/layout/Page';
import { UnderDialog } from '@/components/layout/UnderDialog';
import { LibraryProblems } from '@/components/library/LibraryProblems';
import { OrderDialog } from '@/components/library/OrderDialog';
import { RecentList } from '@/components/library/RecentList';
import { useRows } from '@/components/library/use-rows';
import { jobOf, useJobs } from '@/stores/jobs.store';
import { LIBRARY, useHasStaleRecents } from '@/stores/library.store';
import { useSetting } from '@/stores/settings.store';

/** A few files are added within this, and so flash no Cancel. */
const QUICK_SEC = 0.2;

export const Library = (): ReactNode => {
  const { t } = useTranslation();
  const order = useSetting('libraryOrder');
  const { ids, judged } = useRows(order);
  const hasStale = useHasStaleRecents();
  const isAdding = useJobs(
    (jobs) => (jobOf(LIBRARY, jobs)?.status.elapsedSec ?? 0) > QUICK_SEC,
  );
  const [isOrdering, setOrdering] = useState(false);
  const isEmpty = ids.length === 0;

  const tools = !isEmpty && (
    <>
      {hasStale && (
        <ActionButton
          icon="folder-search-outline"
          label={t('files.relinkFolder')}
          onPress={relinkRecentsInFolder}
        />
      )}
      <ActionButton
        icon="sort"
        label={t(`library.order.${order}`)}
        aria-label={t('library.order.current', {
          order: t(`library.order.${order}`),
        })}
        onPress={() => setOrdering(true)}
      />
      <ActionButton
        icon="playlist-remove"
        label={t('library.removeAll.label')}
        onPress={removeAllRecents}
      />
    </>
  );
  const actions = isAdding ? (
    <CancelAction owner={LIBRARY} />
  ) : (
    <>
      {isEmpty && (
        <RoundAction
          icon="creation"
          fill="raised"
          label={t('library.samples')}
          onPress={makeSampleFrames}
        />
      )}
      <RoundAction
        icon="folder-open"
        fill="raised"
        label={t('library.openFolder')}
        onPress={openFolder}
      />
      <RoundAction
        icon="file-image-plus"
        label={t('library.open')}
        onPress={openFromPicker}
      />
    </>
  );

  return (
    <>
      <UnderDialog covered={isOrdering}>
        <Page title={t('common.rail.library')} tools={tools} actions={actions}>
          <LibraryProblems ids={ids} />
          {isEmpty ? (
            <EmptyState
              icon="telescope"
              message={t('library.empty')}
              note={t('library.samplesNote')}
            />
          ) : (
            <RecentList ids={ids} judged={judged} />
          )}
        </Page>
      </UnderDialog>
      {isOrdering && <OrderDialog onClose={() => setOrdering(false)} />}
    </>
  );
};
