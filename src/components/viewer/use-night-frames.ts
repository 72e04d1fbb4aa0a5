import { useMemo } from 'react';

import { useJudgedLights } from '@/actions/figures/measuring';
import { canMeasure, useFailureCount } from '@/actions/figures/measuring-queue';
import { setRejected } from '@/actions/files/rejecting';
import { verdictTone } from '@/components/figures/LightVerdictChip';
import type { FrameInfo } from '@/fits/frame-info';
import type { LightFigures } from '@/imaging/stars/figures';
import type { LightVerdict } from '@/imaging/stars/judge-lights';
import type { FileRecord } from '@/stores/files.store';
import type { Tick, Ticks } from '@/stores/frame-list.store';

/** A frame of the Viewer's list, with all that has been said of it. */
export interface NightFrame extends Tick {
  id: string;
  info: FrameInfo;
  /** Its place in the list. */
  index: number;
  figures: LightFigures | undefined;
  isWaiting: boolean;
}

interface NightFrames {
  /** The part of the list around the frame in view. */
  frames: NightFrame[];
  inView: NightFrame;
  setTicked: Ticks['setTicked'];
}

/** A Library can hold a season, which is judged and drawn a part at a time. */
const MOST_FRAMES = 1000;

export const isDoubtful = ({ verdict }: NightFrame): boolean =>
  verdict !== undefined && verdict.tone !== 'good';

const inWords = (verdict: LightVerdict): Tick['verdict'] => ({
  label: { key: `stacking.verdict.${verdict.kind}` },
  tone: verdictTone(verdict),
  reason: verdict.grounds,
});

const useNoTicks = (): null => null;
const markRecord: Ticks['setTicked'] = (id, ticked) => setRejected(id, !ticked);

export const useNightFrames = (
  records: FileRecord[],
  index: number,
  ticks: Ticks | undefined,
): NightFrames => {
  const useTicks = ticks?.useTicks ?? useNoTicks;
  const tickOf = useTicks();
  const judged = useJudgedLights(records);
  const failures = useFailureCount();
  const size = Math.ceil(
    records.length / Math.ceil(records.length / MOST_FRAMES),
  );
  const first = index - (index % size);
  const frames = useMemo(
    () =>
      records.slice(first, first + size).map((record, n): NightFrame => {
        const { id, info, rejected } = record;
        const light = judged.get(id);
        const tick = tickOf?.(id) ?? { ticked: !rejected };
        return {
          id,
          info,
          index: first + n,
          figures: light?.figures,
          isWaiting: !light && canMeasure(record),
          ...tick,
          verdict:
            tick.verdict ??
            (light?.verdict ? inWords(light.verdict) : undefined),
        };
      }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A failure changes what can be measured.
    [records, first, size, judged, tickOf, failures],
  );
  return {
    frames,
    inView: frames[index - first]!,
    setTicked: ticks?.setTicked ?? markRecord,
  };
};
