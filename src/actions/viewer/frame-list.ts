import { router } from 'expo-router';

import type { Ticks } from '@/stores/frame-list.store';
import { useFrameList } from '@/stores/frame-list.store';
import { clearNotice } from '@/stores/notice.store';
import { newId } from '@/stores/record-store';

/** Opens the Viewer on a file, with the list around it to step through. */
export const showInViewer = (
  fileId: string,
  fileIds: string[] = [fileId],
  ticks?: Ticks,
  folderId?: string | null,
): void => {
  // It was about the list, and would lie over the picture.
  clearNotice();
  useFrameList.setState({
    list: { id: newId(), openedId: fileId, fileIds, ticks, folderId },
  });
  router.navigate(`/viewer/${fileId}`);
};
