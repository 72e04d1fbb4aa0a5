import { findText } from '@/fits/cards';
import type { Frame } from '@/fits/frame';
import { sameExposure } from '@/imaging/matching/settings';
import { measureForStretch } from '@/imaging/preview/auto-stretch';
import type { Distribution } from '@/imaging/preview/distribution';
import type { Range } from '@/imaging/preview/picture';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import type { ViewRecord } from '@/stores/viewer.store';
import { amendView, viewOf, viewRecords } from '@/stores/viewer.store';

import type { ViewControl } from './view-control';
import { createViewControl } from './view-control';

export interface ViewedFrame {
  frame: Frame;
  channels: Distribution[];
  range: Range;
}

/** A frame whose stretch those like it take. */
interface Leader extends Omit<ViewedFrame, 'channels'> {
  fileId: string;
  store: ViewControl['store'];
}

/** A night has a few kinds of frame, and a Library any number. */
const LEADERS_KEPT = 16;
/** Floats scaled to 0–1 stay under this, and counts do not. */
const UNIT_RANGE_TOP = 2;

const kindOf = ({ frame, range }: Omit<ViewedFrame, 'channels'>): string => {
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
 * A frame with no stretch of its own takes, in counts, that of the first like it,
 * or the one that the user has set since.
 */
export const startViewing = (): ((
  fileId: string,
  viewed: ViewedFrame,
) => ViewControl) => {
  let leaders: Leader[] = [];
  let last: (Leader & { control: ViewControl }) | undefined;

  return (fileId, viewed) => {
    const { frame, channels, range } = viewed;
    if (last?.frame === frame) return last.control;
    const { id, scale, isAuto, isBalanceAuto, zoom, centre, ...stored } =
      viewOf(fileId);
    const { histLog, histFull, ...stretch } = stored;
    if (isBalanceAuto)
      Object.assign(stretch, measureForStretch(channels, scale).balance);

    // A file that is read again has changed, and does not follow its old self.
    if (last?.fileId === fileId)
      leaders = leaders.filter((it) => it.fileId !== fileId);
    const led = leaders.find((it) => areAlike(it, viewed))?.store.getState();
    const hasOwn =
      !isAuto || (stretch.curve !== 'gamma' && led?.stretch.curve === 'gamma');
    const histogram = last?.store.getState() ?? stored;
    const lead = (): void => {
      if (leaders[0] === self) return;
      const others = leaders.filter((it) => !areAlike(it, viewed));
      leaders = [self, ...others].slice(0, LEADERS_KEPT);
    };
    const control = createViewControl({
      ...{ fileId, channels, range },
      ...(led && !hasOwn
        ? { stretch: led.stretch, scale: led.scale, origin: 'carried' }
        : { stretch, scale, origin: isAuto ? 'auto' : 'hand' }),
      histLog: histogram.histLog,
      histFull: histogram.histFull,
      onSet: lead,
    });
    const self = { fileId, frame, range, store: control.store };
    if (!led) lead();
    last = { ...self, control };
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

/** The old white balance belongs to other colours; the rest of a hand-set stretch stays. */
export const setPatternByHand = (
  fileId: string,
  patternByHand: FileRecord['patternByHand'],
): void => {
  viewRecords.patch(fileId, { isBalanceAuto: true });
  fileRecords.patch(fileId, { patternByHand });
};
