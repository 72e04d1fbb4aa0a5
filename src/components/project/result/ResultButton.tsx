import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { accessOf } from '@/actions/files/checks';
import { showInViewer } from '@/actions/viewer/frame-list';
import { Tappable } from '@/components/controls/Tappable';
import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';
import { useFileRecord } from '@/stores/files.store';
import type { ProjectRecord } from '@/stores/project.store';

import { SavedChip } from './SavedChip';

/** Opens a project's last result, unless the system has cleared it. */
export const ResultButton = ({
  project,
}: {
  project: ProjectRecord;
}): ReactNode => {
  const { t } = useTranslation();
  const file = useFileRecord(project.result?.fileRefId);
  if (!file || accessOf(file) === 'cleared') return null;
  return (
    <Tappable
      label={t('projects.result.open')}
      onPress={() => showInViewer(file.id)}
      className="flex-row items-center gap-2 rounded-lg bg-raised px-3"
    >
      <Glyph name="image-outline" size={20} />
      <Words kind="strong">{t('projects.result.open')}</Words>
      <SavedChip file={file} />
    </Tappable>
  );
};
