import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';

import type { StretchStatistics } from '@/imaging/preview/auto-stretch';
import { autoStretch, measureForStretch } from '@/imaging/preview/auto-stretch';
import type { Distribution } from '@/imaging/preview/distribution';
import { medianOf } from '@/imaging/preview/distribution';
import type { Axis } from '@/imaging/preview/histogram';
import { windowAxis } from '@/imaging/preview/histogram';
import type { Range } from '@/imaging/preview/picture';
import type { Stretch, StretchKey } from '@/imaging/preview/stretch';
import {
  adjustStretch,
  plainStretch,
  rescaleStretch,
  scaleOf,
} from '@/imaging/preview/stretch';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import { currentSettings } from '@/stores/settings.store';
import type { ViewRecord } from '@/stores/views.store';
import { amendView, viewRecords } from '@/stores/views.store';

type Choices = Pick<ViewRecord, 'histLog' | 'histFull'>;

export interface ViewState extends Choices {
  /** At which the file opened; 0 is fit. */
  zoom: number;
  stretch: Stretch;
  isAuto: boolean;
  scale: Range;
  sky: StretchStatistics;
  /** The histogram's, when it shows the black–highlight window. */
  axis: Axis;
}

/** How one open file is shown. Only what shows a value listens to `store`, never the screen. */
export interface ViewControl {
  store: StoreApi<ViewState>;
  channels: Distribution[];
  /** For each move of a slider; `keep` stores the result. */
  adjust(key: StretchKey, value: number): void;
  keep(choices?: Partial<Choices>): void;
  autoStretch(): void;
  reset(): void;
  /** Takes the frame's true range in place of the first samples'. */
  setRange(range: Range): void;
}

const automatic = (sky: StretchStatistics): Stretch =>
  autoStretch(sky, currentSettings().autoTarget);

const restore = (
  fileId: string,
  channels: Distribution[],
  sampled: Range,
): ViewState => {
  const { id, isAuto, scale, zoom, histLog, histFull, ...kept } =
    viewRecords.find(fileId) ?? {
      ...plainStretch(1),
      id: fileId,
      isAuto: true,
      scale: scaleOf(sampled),
      zoom: 0,
      histLog: true,
      histFull: false,
    };
  const sky = measureForStretch(channels, scale);
  const stretch = isAuto ? automatic(sky) : kept;
  const axis = windowAxis(stretch);
  return { stretch, isAuto, scale, sky, axis, zoom, histLog, histFull };
};

export const openView = (
  fileId: string,
  channels: Distribution[],
  sampled: Range,
): ViewControl => {
  const store = createStore(() => restore(fileId, channels, sampled));
  const keep: ViewControl['keep'] = (choices) => {
    if (choices) store.setState(choices);
    const { stretch, sky, axis, ...rest } = store.getState();
    amendView(fileId, { ...stretch, ...rest });
  };
  const replace = (stretch: Stretch, change: Partial<ViewState>): void => {
    store.setState({ ...change, stretch, axis: windowAxis(stretch) });
    keep();
  };

  return {
    store,
    channels,
    keep,
    adjust: (key, value) =>
      store.setState((state) => {
        const stretch = adjustStretch(state.stretch, key, value);
        return {
          stretch,
          isAuto: false,
          axis: windowAxis(stretch, state.axis),
        };
      }),
    autoStretch() {
      // A device with no motor refuses, which is no fault of the stretch.
      impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
      replace(automatic(store.getState().sky), { isAuto: true });
    },
    reset: () =>
      replace(plainStretch(currentSettings().defaultGamma), { isAuto: false }),
    setRange(range) {
      const { stretch, isAuto, scale: from } = store.getState();
      const scale = scaleOf(range);
      if (scale.min === from.min && scale.max === from.max) return keep();
      const sky = measureForStretch(channels, scale);
      replace(
        isAuto
          ? automatic(sky)
          : rescaleStretch(stretch, from, scale, channels.map(medianOf)),
        { scale, sky },
      );
    },
  };
};

/** 0 is fit. */
export const keepZoom = (fileId: string, zoom: number): void =>
  viewRecords.patch(fileId, { zoom });

/** The old white balance belongs to other colours, so the stretch starts afresh. */
export const setPatternByHand = (
  fileId: string,
  patternByHand: FileRecord['patternByHand'],
): void => {
  viewRecords.patch(fileId, { isAuto: true });
  fileRecords.patch(fileId, { patternByHand });
};
