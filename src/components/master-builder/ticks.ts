import { tickFrame } from '@/actions/master-builder/draft';
import { verdictChip } from '@/components/masters/master-facts';
import { isProfile } from '@/imaging/masters/checking/profile';
import { verdictOf } from '@/imaging/masters/checking/verdict';
import type { Tick, Ticks } from '@/stores/frame-list.store';
import { useBusy } from '@/stores/jobs.store';
import type { BuilderFrame } from '@/stores/master-builder.store';
import {
  BUILDER,
  canTick,
  isTicked,
  useBuilder,
} from '@/stores/master-builder.store';

/** What the builder's row, and the Viewer, say of a frame. */
export const verdictOn = (frame: BuilderFrame): Tick['verdict'] => {
  const { candidate, file } = frame;
  const verdict = isProfile(candidate)
    ? frame.verdict
    : verdictOf('unreadable');
  if (verdict && verdict.severity !== 'good') {
    const reason = isProfile(candidate) ? verdict.reason : candidate.cause;
    return { ...verdictChip(verdict), reason };
  }
  if (file?.rejected && !isTicked(frame))
    return { label: { key: 'masters.builder.rejected' }, tone: 'dim' };
  return verdict ? verdictChip(verdict) : undefined;
};

export const BUILDER_TICKS: Ticks = {
  useTicks() {
    const frames = useBuilder((state) => state.frames);
    const busy = useBusy(BUILDER);
    return (fileId) => {
      const frame = frames.find(({ key }) => key === fileId);
      return {
        ticked: !!frame && isTicked(frame),
        locked: !frame || busy || !canTick(frame),
        level:
          frame && isProfile(frame.candidate)
            ? frame.candidate.level
            : undefined,
        verdict: frame && verdictOn(frame),
      };
    };
  },
  setTicked: tickFrame,
};
