import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openFolder } from '@/actions/library/folders';
import {
  openFromPicker,
  relinkRecentsInFolder,
  setSifted,
} from '@/actions/library/library';
import { removeAllRows } from '@/actions/library/removing';
import { makeSampleNight } from '@/actions/library/samples';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { RoundAction } from '@/components/controls/RoundAction';
import { CancelAction } from '@/components/jobs/CancelAction';
import { EmptyState } from '@/components/layout/EmptyState';
import { Page } from '@/components/layout/Page';
import { UnderDialog } from '@/components/layout/UnderDialog';
import { FolderDialog } from '@/components/library/FolderDialog';
import { LibraryProblems } from '@/components/library/LibraryProblems';
import { OrderDialog } from '@/components/library/OrderDialog';
import { RecentList } from '@/components/library/RecentList';
import { ToolButton } from '@/components/library/ToolButton';
import { useRows } from '@/components/library/use-rows';
import { useListedFolder } from '@/stores/folders.store';
import { jobOf, useJobs } from '@/stores/jobs.store';
import {
  LIBRARY,
  useHasStaleRecents,
  useLibrary,
} from '@/stores/library.store';
import { useSetting } from '@/stores/settings.store';

/** A few files are added within this, and so flash no Cancel. */
const QUICK_SEC = 0.2;

export const Library = (): ReactNode => {
  const { t } = useTranslation();
  const order = useSetting('libraryOrder');
  const rows = useRows(order);
  const isSifted = useLibrary((library) => library.isSifted);
  const hasStale = useHasStaleRecents();
  const isAdding = useJobs(
    (jobs) => (jobOf(LIBRARY, jobs)?.status.elapsedSec ?? 0) > QUICK_SEC,
  );
  const [isOrdering, setOrdering] = useState(false);
  const [menuOf, setMenuOf] = useState<string | null>(null);
  const menuFolder = useListedFolder(menuOf);
  const isEmpty = rows.isWhole && rows.sections.length === 0;

  const tools = !isEmpty && (
    <>
      {hasStale && (
        <ToolButton
          icon="folder-search-outline"
          tone="warn"
          label={t('files.relinkFolder')}
          onPress={relinkRecentsInFolder}
        />
      )}
      <ToolButton
        icon={isSifted ? 'filter' : 'filter-outline'}
        tone={isSifted ? 'good' : 'dim'}
        isKey={isSifted}
        role="switch"
        aria-checked={isSifted}
        text={t('library.sift.text')}
        label={t('library.sift.label')}
        onPress={() => setSifted(!isSifted)}
      />
      <ToolButton
        icon="sort"
        text={t(`library.order.${order}`)}
        label={t('library.order.current', {
          order: t(`library.order.${order}`),
        })}
        onPress={() => setOrdering(true)}
      />
      <GlyphButton
        icon="playlist-remove"
        tone="dim"
        label={t('library.removeAll.label')}
        disabled={!rows.isWhole}
        onPress={removeAllRows}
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
          onPress={() => makeSampleNight(t('library.sampleNight'))}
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
      <UnderDialog covered={isOrdering || !!menuFolder}>
        <Page title={t('common.rail.library')} tools={tools} actions={actions}>
          <LibraryProblems />
          {isEmpty ? (
            <EmptyState
              icon="telescope"
              message={t('library.empty')}
              note={t('library.samplesNote')}
            />
          ) : (
            <RecentList rows={rows} isSifted={isSifted} onMenu={setMenuOf} />
          )}
        </Page>
      </UnderDialog>
      {isOrdering && <OrderDialog onClose={() => setOrdering(false)} />}
      {menuFolder && (
        <FolderDialog folder={menuFolder} onClose={() => setMenuOf(null)} />
      )}
    </>
  );
};
