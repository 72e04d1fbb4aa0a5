import { router } from 'expo-router';

import { explainFault } from '@/fits/fault';
import { files } from '@/services/files.service';
import { createTurns } from '@/services/files/in-turn';
import type { IncomingLink } from '@/services/incoming.service';
import { listenForLinks } from '@/services/incoming.service';
import { useLibrary } from '@/stores/library.store';

import { openLocations } from './library';

/** iOS hands several files over one link at a time. */
const GATHER_MS = 200;

const openLink = async ({ url, isLaunch }: IncomingLink): Promise<void> => {
  try {
    const locations = await files.receive(url, isLaunch);
    if (locations.length === 0) return;
    await openLocations(locations);
    const isInViewer =
      locations.length === 1 && useLibrary.getState().problems.length === 0;
    if (isInViewer) return;
  } catch (error) {
    useLibrary.setState({ problems: [{ phrase: explainFault(error) }] });
  }
  // The new rows, and the reasons for any refusal, are in the Library.
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
};

/** Opens what other apps hand over, until the returned function is called. */
export const openIncomingFiles = (): (() => void) => {
  const inTurn = createTurns();
  return listenForLinks((link) => {
    setTimeout(() => void inTurn(() => openLink(link)), GATHER_MS);
  });
};
