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
import type { Curve, Stretch, StretchKey } from '@/imaging/preview/stretch';
import {
  adjustStretch,
  midtonesCurve,
  physicalAt,
  plainStretch,
  rescaleStretch,
  scaleOf,
  shownAs,
} from '@/imaging/preview/stretch';
import { currentSettings } from '@/stores/settings.store';
import type { ViewRecord } from '@/stores/viewer.store';
import { amendView } from '@/stores/viewer.store';

export type HistogramChoices = Pick<ViewRecord, 'histLog' | 'histFull'>;

/** A stretch with the counts that its black and highlight run between, from 0 to 1. */
export interface ScaledStretch {
  stretch: Stretch;
  scale: Range;
}

export interface ViewState extends HistogramChoices, ScaledStretch {
  /** A carried stretch is another frame's, and is never stored for this one. */
  origin: 'auto' | 'hand' | 'carried';
  /** The frame's own. */
  range: Range;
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
  keep(): void;
  /** Adjusts and keeps a typed value, which counts over the frame's own range. */
  enter(key: StretchKey, value: number): void;
  chooseHistogram(choices: Partial<HistogramChoices>): void;
  chooseCurve(curve: Curve): void;
  autoStretch(): void;
  reset(): void;
  /** Takes the frame's true range in place of the first samples'. */
  setRange(range: Range): void;
}

export interface ViewStart extends HistogramChoices, ScaledStretch {
  fileId: string;
  channels: Distribution[];
  range: Range;
  origin: ViewState['origin'];
  /** Called when the user sets the stretch. */
  onSet(): void;
}

const isSameRange = (a: Range, b: Range): boolean =>
  a.min === b.min && a.max === b.max;

/** Hand-set values stay, and the other curve is bent to show the sky as bright as it was. */
const withCurve = (stretch: Stretch, curve: Curve, sky: number): Stretch => {
  const { black, highlight } = stretch;
  const level = (sky - black) / (highlight - black);
  if (level <= 0 || level >= 1) return { ...stretch, curve };
  return adjustStretch(
    { ...stretch, curve },
    curve,
    curve === 'midtones'
      ? midtonesCurve(level, shownAs(sky, stretch))
      : Math.log(level) / Math.log(shownAs(sky, stretch)),
  );
};

export const createViewControl = ({
  fileId,
  channels,
  onSet,
  ...start
}: ViewStart): ViewControl => {
  const showing = ({ stretch, scale }: ScaledStretch) => ({
    stretch,
    scale,
    sky: measureForStretch(channels, scale),
    axis: windowAxis(stretch),
  });
  const automatic = (scale: Range, curve: Curve) => {
    const sky = measureForStretch(channels, scale);
    const stretch = autoStretch(sky, currentSettings().autoTarget, curve);
    return { stretch, scale, sky, axis: windowAxis(stretch) };
  };
  let isRangeTrue = false;
  const store = createStore<ViewState>(() => ({
    ...start,
    range: scaleOf(start.range),
    ...(start.origin === 'auto'
      ? automatic(scaleOf(start.range), start.stretch.curve)
      : showing(start)),
  }));

  // Under cloud, a carried black lies below the frame's darkest pixel; the scale widens to hold it.
  const countOverOwnRange = (): void => {
    const { stretch, scale: from, range } = store.getState();
    if (!isRangeTrue || isSameRange(from, range)) return;
    const scale = {
      min: Math.min(range.min, physicalAt(stretch.black, from)),
      max: Math.max(range.max, physicalAt(stretch.highlight, from)),
    };
    if (isSameRange(from, scale)) return;
    const medians = channels.map(medianOf);
    store.setState(
      showing({
        stretch: rescaleStretch(stretch, from, scale, medians),
        scale,
      }),
    );
  };
  const storeStretch = (): void => {
    const { stretch, scale, origin } = store.getState();
    amendView(fileId, {
      ...stretch,
      scale,
      isAuto: origin === 'auto',
      isBalanceAuto: false,
    });
  };
  const replace = (change: Partial<ViewState>): void => {
    onSet();
    store.setState(change);
    storeStretch();
  };
  const adjust: ViewControl['adjust'] = (key, value) => {
    onSet();
    store.setState((state) => {
      const stretch = adjustStretch(state.stretch, key, value);
      return { stretch, origin: 'hand', axis: windowAxis(stretch, state.axis) };
    });
  };

  return {
    store,
    channels,
    adjust,
    keep() {
      if (store.getState().origin === 'carried') return;
      countOverOwnRange();
      storeStretch();
    },
    enter(key, value) {
      countOverOwnRange();
      adjust(key, value);
      storeStretch();
    },
    chooseHistogram(choices) {
      store.setState(choices);
      amendView(fileId, choices);
    },
    chooseCurve(curve) {
      const { stretch, origin, range, sky } = store.getState();
      if (origin !== 'hand')
        return replace({ ...automatic(range, curve), origin: 'auto' });
      replace({ stretch: withCurve(stretch, curve, sky.median) });
    },
    autoStretch() {
      // A device with no motor refuses, which is no fault of the stretch.
      impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
      const { range, stretch } = store.getState();
      replace({ ...automatic(range, stretch.curve), origin: 'auto' });
    },
    reset() {
      const { range, stretch } = store.getState();
      const plain = plainStretch(currentSettings().defaultGamma, stretch.curve);
      replace({ ...showing({ stretch: plain, scale: range }), origin: 'hand' });
    },
    setRange(trueRange) {
      const { stretch, origin } = store.getState();
      const range = scaleOf(trueRange);
      isRangeTrue = true;
      store.setState({
        range,
        ...(origin === 'auto' && automatic(range, stretch.curve)),
      });
      if (origin === 'hand') countOverOwnRange();
    },
  };
};
