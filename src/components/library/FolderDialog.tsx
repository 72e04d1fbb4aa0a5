import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { openFolder, shareFolder } from '@/actions/library/folders';
import { removeFolder } from '@/actions/library/removing';
import { ActionButton } from '@/components/controls/ActionButton';
import { Dialog } from '@/components/layout/Dialog';
import { Words } from '@/components/layout/Words';
import { usePhrase } from '@/i18n/use-phrase';
import { files } from '@/services/files.service';
import type { FolderRecord } from '@/stores/folders.store';
import { rowsOfFolder } from '@/stores/folders.store';
import { useLastLook } from '@/stores/library.store';

const MOST_NAMED = 5;

interface FolderDialogProps {
  folder: FolderRecord;
  onClose: () => void;
}

export const FolderDialog = ({
  folder,
  onClose,
}: FolderDialogProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const { waiting, failure } = useLastLook(folder.id);
  const rows = rowsOfFolder(folder.id);
  const isSample = !!rows[0] && files.ownFolderOf(rows[0]) !== null;
  const state = folder.reference
    ? 'followed'
    : isSample
      ? 'simulated'
      : 'notFollowed';
  const thenClose = (action: () => unknown) => (): void => {
    onClose();
    action();
  };

  return (
    <Dialog title={folder.name} onClose={onClose}>
      <ScrollView className="grow-0" contentContainerClassName="gap-1">
        {failure ? (
          <Words tone="warn">{say(failure)}</Words>
        ) : (
          <Words tone="dim">{t(`library.folder.${state}`)}</Words>
        )}
        {waiting.length > 0 && (
          <Words tone="dim">
            {t('library.folder.waiting', {
              names:
                waiting
                  .slice(0, MOST_NAMED)
                  .map(({ path }) => path)
                  .join(', ') + (waiting.length > MOST_NAMED ? ' …' : ''),
            })}
          </Words>
        )}
      </ScrollView>
      <View className="flex-row flex-wrap justify-end gap-2 pt-1">
        <ActionButton
          icon="playlist-remove"
          label={t('common.remove')}
          onPress={thenClose(() => removeFolder(folder))}
        />
        {(!!failure || state === 'notFollowed') && (
          <ActionButton
            icon="folder-open"
            label={t('library.folder.openAgain')}
            onPress={thenClose(openFolder)}
          />
        )}
        {rows.length > 0 && (
          <ActionButton
            icon="share-variant"
            label={t('library.folder.share')}
            onPress={thenClose(() => shareFolder(folder))}
          />
        )}
      </View>
    </Dialog>
  );
};
