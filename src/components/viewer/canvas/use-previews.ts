import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { FrameFile } from '@/fits/file';

import type { Outcome, PreviewCache } from './preview-cache';
import { createPreviewCache } from './preview-cache';

/**
 * The picture of the first of `files`, with the others read ahead. Until it has
 * one, the picture before stays. A file is read again only when it is another object.
 */
export const usePreviews = (
  files: FrameFile[],
): { shown: Outcome | undefined; cache: PreviewCache } => {
  const [cache] = useState(createPreviewCache);
  useEffect(() => cache.want(files), [cache, files]);
  useEffect(() => () => cache.want([]), [cache]);
  const shown = useStore(
    cache.store,
    ({ outcomes, shown }) => outcomes.get(files[0]!) ?? outcomes.get(shown!),
  );
  return { shown, cache };
};
