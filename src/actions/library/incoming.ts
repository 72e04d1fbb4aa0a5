import { router } from 'expo-router';

import { attempt } from '@/actions/jobs';
import { createSerialQueue } from '@/imaging/basics/serial-queue';
import { files } from '@/services/files.service';
import type { IncomingLink } from '@/services/incoming.service';
import { listenForLinks } from '@/services/incoming.service';
import { LIBRARY, useLibrary } from '@/stores/library.store';

import { openLocations } from './library';

/** iOS hands several files over one link at a time. */
const GATHER_MS = 200;

const openLink = async ({ url, isLaunch }: IncomingLink): Promise<void> => {
  let hasNews = true;
  await attempt(LIBRARY, async () => {
    const locations = await files.receive(url, isLaunch);
    if (locations.length > 0) await openLocations(locations);
    hasNews =
      locations.length === 1
        ? useLibrary.getState().problems.length > 0
        : locations.length > 1;
  });
  if (!hasNews) return;
  // The new rows, and the reasons for any refusal, are in the Library.
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
};

/** Opens what other apps hand over, until the returned function is called. */
export const openIncomingFiles = (): (() => void) => {
  const inTurn = createSerialQueue();
  return listenForLinks((link) => {
    setTimeout(() => void inTurn(() => openLink(link)), GATHER_MS);
  });
};
