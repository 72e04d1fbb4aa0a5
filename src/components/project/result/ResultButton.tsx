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
  isOlder,
}: {
  project: ProjectRecord;
  isOlder: boolean;
}): ReactNode => {
  const { t } = useTranslation();
  const file = useFileRecord(project.result?.fileRefId);
  if (!file || accessOf(file) === 'cleared') return null;
  const label = t(`projects.result.${isOlder ? 'older' : 'open'}`);
  return (
    <Tappable
      label={label}
      onPress={() => showInViewer(file.id)}
      className="flex-row items-center gap-2 rounded-lg bg-raised px-3"
    >
      <Glyph name="image-outline" size={20} />
      <Words kind="strong">{label}</Words>
      <SavedChip file={file} />
    </Tappable>
  );
};
