import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { nanoid } from 'nanoid/non-secure';

/** Keeps the screen on until the returned function is called. A browser may refuse, which stops nothing. */
export const keepAwake = (): (() => void) => {
  const tag = nanoid();
  const awake = activateKeepAwakeAsync(tag).catch(() => {});
  return () => void awake.then(() => deactivateKeepAwake(tag)).catch(() => {});
};
