import type { FileLocation } from './file-access';
import { inNameOrder } from './files/names';
import { userFiles } from './files/phone/platform';

/** iOS hands several files over one link at a time. */
const GATHER_MS = 200;

/** The files that another app handed over with a link; none for any other link. */
export const filesBehindLink = async (
  link: string,
  isLaunch: boolean,
): Promise<FileLocation[]> => {
  await new Promise((resolve) => setTimeout(resolve, GATHER_MS));
  return inNameOrder(await userFiles.receive(link, isLaunch));
};
