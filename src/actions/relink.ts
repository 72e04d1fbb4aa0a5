import { Fault } from '@/fits/fault';
import type { FrameInfo } from '@/fits/frame-info';
import { sameSize } from '@/fits/shape';
import { formatExposure, formatSize, joinFacts } from '@/helpers/format';
import type { FileLocation } from '@/services/file-access';
import { files } from '@/services/files.service';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import { showNotice } from '@/stores/notice.store';
import { askToConfirm } from '@/stores/question.store';

import { checkAccess, needsRelink, readInfoAt } from './files';

const MARKS = [
  'dateObs',
  'exposureSec',
  'imageType',
  'filter',
  'gain',
  'bitpix',
] as const;

const isSameFrame = (a: FrameInfo, b: FrameInfo): boolean =>
  sameSize(a, b) && MARKS.every((mark) => a[mark] === b[mark]);

const summarise = (name: string, info: FrameInfo): string =>
  joinFacts([
    name,
    formatSize(info),
    formatExposure(info.exposureSec),
    info.dateObs,
  ]);

// The id stays, and with it the view settings and the file's place in projects.
const pointAt = (
  record: FileRecord,
  location: FileLocation,
  info: FrameInfo,
): void => {
  const twin = fileRecords
    .all()
    .find(({ id, uri }) => uri === location.uri && id !== record.id);
  if (twin && record.lastOpenedAt)
    fileRecords.patch(twin.id, { lastOpenedAt: null });
  fileRecords.patch(record.id, { ...location, info, accessState: 'ok' });
};

/** Asks for a record's file again. False if the user backs out; a Fault if it is unreadable. */
export const relinkFile = async (id: string): Promise<boolean> => {
  const [location] = await files.pickFiles({ multiple: false });
  const record = fileRecords.find(id);
  if (!location || !record) return false;
  const info = await readInfoAt(location);
  const accepted =
    isSameFrame(record.info, info) ||
    (await askToConfirm(
      { key: 'files.otherFrame.title' },
      {
        key: 'files.otherFrame.message',
        values: {
          was: summarise(record.displayName, record.info),
          picked: summarise(location.displayName, info),
        },
      },
      { key: 'files.otherFrame.accept' },
      'raised',
    ));
  if (accepted) pointAt(record, location, info);
  return accepted;
};

interface Match {
  location: FileLocation;
  info: FrameInfo;
}

/** With no time stamp, a name and a header may fit another night's frame just as well. */
const soleMatch = async (
  record: FileRecord,
  namesakes: FileLocation[],
): Promise<Match | undefined> => {
  const matches: Match[] = [];
  for (const location of namesakes) {
    const info = await readInfoAt(location).catch(() => null);
    if (info && isSameFrame(record.info, info))
      matches.push({ location, info });
  }
  if (record.info.dateObs !== null) return matches[0];
  const hasRival = fileRecords
    .all()
    .some(
      ({ uri, displayName, info }) =>
        uri !== record.uri &&
        uri !== matches[0]?.location.uri &&
        displayName === record.displayName &&
        isSameFrame(record.info, info),
    );
  return matches.length === 1 && !hasRival ? matches[0] : undefined;
};

/** Relinks every lost file that one folder holds under the same name with the same header. */
export const relinkFolder = async (): Promise<void> => {
  const found = await files.pickFolder();
  if (!found) return;
  const byName = new Map<string, FileLocation[]>();
  for (const location of found) {
    byName.set(location.displayName, [
      ...(byName.get(location.displayName) ?? []),
      location,
    ]);
  }

  let count = 0;
  for (const record of fileRecords.all()) {
    const namesakes = byName.get(record.displayName);
    // Files that moved along with a stale one may not be known as stale yet.
    if (
      !namesakes ||
      (record.accessState === 'ok' &&
        !needsRelink(await checkAccess(record.id)))
    )
      continue;
    const match = await soleMatch(record, namesakes);
    if (!match) continue;
    pointAt(record, match.location, match.info);
    count++;
  }
  if (count === 0) throw new Fault('bad-input', { key: 'files.noneInFolder' });
  showNotice({ key: 'files.relinked', values: { count } });
};
