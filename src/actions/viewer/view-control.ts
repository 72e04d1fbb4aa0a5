import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';

import { changeSettings } from '@/actions/settings';
import type { Frame } from '@/fits/frame';
import type { StretchStatistics } from '@/imaging/preview/auto-stretch';
import {
  autoStretchOf,
  measureForStretch,
} from '@/imaging/preview/auto-stretch';
import type { Distribution } from '@/imaging/preview/distribution';
import { medianOf } from '@/imaging/preview/distribution';
import type { Axis } from '@/imaging/preview/histogram';
import { windowAxis } from '@/imaging/preview/histogram';
import type { Range } from '@/imaging/preview/picture';
import type {
  Curve,
  ScaledStretch,
  Stretch,
  StretchKey,
} from '@/imaging/preview/stretch';
import {
  adjustStretch,
  carryStretch,
  midtonesCurve,
  plainStretch,
  scaleOf,
  shownAs,
} from '@/imaging/preview/stretch';
import { currentSettings } from '@/stores/settings.store';
import type { ViewRecord } from '@/stores/viewer.store';
import { amendView } from '@/stores/viewer.store';

export type HistogramChoices = Pick<ViewRecord, 'histLog' | 'histFull'>;

export interface ViewedFrame {
  frame: Frame;
  channels: Distribution[];
  range: Range;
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
  /** Adjusts and keeps. */
  enter(key: StretchKey, value: number): void;
  chooseHistogram(choices: Partial<HistogramChoices>): void;
  chooseCurve(curve: Curve): void;
  autoStretch(): void;
  reset(): void;
  /** Takes the frame's true range in place of the first samples'. */
  setRange(range: Range): void;
  /** This frame's stretch, for one like it. */
  carryTo(other: ViewedFrame): ScaledStretch;
}

interface ViewStart extends HistogramChoices, ScaledStretch {
  origin: ViewState['origin'];
  /** Called when the user sets the stretch. */
  onSet(): void;
}

/** As Reset leaves it, from the darkest pixel to the brightest. It stays so on any range. */
const isWhole = ({ stretch, scale, range }: ViewState): boolean =>
  stretch.black === 0 &&
  stretch.highlight === 1 &&
  scale.min === range.min &&
  scale.max === range.max;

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

export const createViewControl = (
  fileId: string,
  { frame, channels, range: sampled }: ViewedFrame,
  { onSet, ...start }: ViewStart,
): ViewControl => {
  const medians = channels.map(medianOf);
  const showing = ({ stretch, scale }: ScaledStretch) => ({
    stretch,
    scale,
    sky: measureForStretch(channels, scale),
    axis: windowAxis(stretch),
  });
  const automatic = (range: Range, curve: Curve) =>
    showing(
      autoStretchOf(
        frame.info,
        channels,
        range,
        currentSettings().autoTarget,
        curve,
      ),
    );
  const store = createStore<ViewState>(() => ({
    ...start,
    range: scaleOf(sampled),
    ...(start.origin === 'auto'
      ? automatic(sampled, start.stretch.curve)
      : showing(start)),
  }));

  const carry = (sky: number[], range: Range): ScaledStretch => {
    const state = store.getState();
    return isWhole(state)
      ? { stretch: state.stretch, scale: range }
      : carryStretch(state, medians, sky, range);
  };
  const keep = (): void => {
    const { stretch, scale, origin } = store.getState();
    if (origin === 'carried') return;
    amendView(fileId, {
      ...stretch,
      scale,
      isOwn: true,
      isAuto: origin === 'auto',
      isBalanceAuto: false,
    });
  };
  const replace = (change: Partial<ViewState>): void => {
    onSet();
    store.setState(change);
    keep();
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
    keep,
    enter(key, value) {
      adjust(key, value);
      keep();
    },
    chooseHistogram(choices) {
      store.setState(choices);
      amendView(fileId, choices);
    },
    chooseCurve(curve) {
      changeSettings({ curve });
      const { stretch, origin, range, sky } = store.getState();
      replace(
        origin === 'hand'
          ? { stretch: withCurve(stretch, curve, sky.median) }
          : { ...automatic(range, curve), origin: 'auto' },
      );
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
      const { stretch, scale, origin } = store.getState();
      const range = scaleOf(trueRange);
      const isHeld = scale.min <= range.min && scale.max >= range.max;
      store.setState({
        range,
        ...(origin === 'auto'
          ? automatic(range, stretch.curve)
          : !isHeld && showing(carry(medians, range))),
      });
    },
    carryTo: (other) =>
      carry(other.channels.map(medianOf), scaleOf(other.range)),
  };
};
