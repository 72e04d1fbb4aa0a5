import { findText } from '@/fits/cards';
import { sameExposure } from '@/imaging/matching/settings';
import { measureForStretch } from '@/imaging/preview/auto-stretch';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import { currentSettings } from '@/stores/settings.store';
import type { ViewRecord } from '@/stores/viewer.store';
import { amendView, viewOf, viewRecords } from '@/stores/viewer.store';

import type { ViewControl, ViewedFrame } from './view-control';
import { createViewControl } from './view-control';

/** A frame whose stretch those like it take. */
interface Leader extends ViewedFrame {
  fileId: string;
  control: ViewControl;
}

/** A night has a few kinds of frame, and a Library any number. */
const LEADERS_KEPT = 16;
/** Floats scaled to 0–1 stay under this, and counts do not. */
const UNIT_RANGE_TOP = 2;

const kindOf = ({ frame, range }: ViewedFrame): string => {
  const { info, cards, file } = frame;
  return JSON.stringify([
    [info.width, info.height, info.colourFormat, file.patternByHand ?? null],
    [info.camera, info.gain, info.offset, info.binning, info.filter],
    [info.imageType, info.combinedCount, info.biasRemoved, info.bitpix],
    [findText(cards, 'OBJECT'), range.max < UNIT_RANGE_TOP],
  ]);
};

/** Under one sky, they would have the same counts. */
const areAlike = (a: Leader, b: ViewedFrame): boolean =>
  kindOf(a) === kindOf(b) &&
  sameExposure(a.frame.info.exposureSec ?? 0, b.frame.info.exposureSec ?? 0);

/**
 * One visit to the Viewer: gives the control of each frame that comes into view.
 * A frame with no stretch of its own takes that of the first like it, or the one
 * that the user has set since.
 */
export const startViewing = (): ((
  fileId: string,
  viewed: ViewedFrame,
) => ViewControl) => {
  let leaders: Leader[] = [];
  let last: Leader | undefined;

  return (fileId, viewed) => {
    if (last?.frame === viewed.frame) return last.control;
    const { id, scale, isOwn, isAuto, isBalanceAuto, zoom, centre, ...stored } =
      viewOf(fileId);
    const { histLog, histFull, ...stretch } = stored;
    if (!isOwn) stretch.curve = currentSettings().curve;
    if (isBalanceAuto)
      Object.assign(stretch, measureForStretch(viewed.channels, scale).balance);

    // A file that is read again has changed, and does not follow its old self.
    if (last?.fileId === fileId)
      leaders = leaders.filter((it) => it.fileId !== fileId);
    const leader = leaders.find((it) => areAlike(it, viewed));
    const histogram = last?.control.store.getState() ?? stored;
    const lead = (): void => {
      if (leaders[0] === self) return;
      const others = leaders.filter((it) => !areAlike(it, viewed));
      leaders = [self, ...others].slice(0, LEADERS_KEPT);
    };
    const { frame, channels, range } = viewed;
    const control = createViewControl(fileId, viewed, {
      ...(leader && !isOwn
        ? { ...leader.control.carryTo(viewed), origin: 'carried' }
        : { stretch, scale, origin: isAuto ? 'auto' : 'hand' }),
      histLog: histogram.histLog,
      histFull: histogram.histFull,
      onSet: lead,
    });
    const self = (last = { fileId, frame, channels, range, control });
    if (!leader) lead();
    return control;
  };
};

export type Place = Pick<ViewRecord, 'zoom' | 'centre'>;

export const placeOf = (fileId: string): Place => {
  const { zoom, centre } = viewOf(fileId);
  return { zoom, centre };
};

export const keepPlace = (fileId: string, place: Place): void => {
  if (JSON.stringify(place) !== JSON.stringify(placeOf(fileId)))
    amendView(fileId, place);
};

const sensorOf = ({ info, folder, patternByHand }: FileRecord): string =>
  JSON.stringify([
    [
      info.camera ?? folder,
      info.width,
      info.height,
      info.channels,
      info.bitpix,
    ],
    [info.binning, info.rowOrder, info.bayerPattern, patternByHand],
  ]);

/** The frames of `list` that one pattern holds for: from the camera of `record`, and read as it is now. */
export const sharingPattern = (
  record: FileRecord,
  list: readonly FileRecord[],
): FileRecord[] => {
  const sensor = sensorOf(record);
  return list.filter((other) => sensorOf(other) === sensor);
};

/** For frames that join `list`: the pattern that was last set by hand for their camera there. */
export const patternsSetIn = (
  list: readonly FileRecord[],
): ((record: FileRecord) => FileRecord['patternByHand']) => {
  const patterns = new Map(
    list
      .filter(({ patternByHand }) => patternByHand)
      .map((record) => [
        sensorOf({ ...record, patternByHand: null }),
        record.patternByHand,
      ]),
  );
  return (record) =>
    record.patternByHand ?? patterns.get(sensorOf(record)) ?? null;
};

/** The old white balance belongs to other colours; the rest of a hand-set stretch stays. */
export const setPatternByHand = (
  files: readonly FileRecord[],
  patternByHand: FileRecord['patternByHand'],
): void => {
  const views = files.flatMap(({ id }) => viewRecords.find(id) ?? []);
  viewRecords.put(views.map((view) => ({ ...view, isBalanceAuto: true })));
  fileRecords.put(files.map((file) => ({ ...file, patternByHand })));
};
