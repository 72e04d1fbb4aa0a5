import type { ProjectSetup, Slot } from '@/actions/project/setup';
import type { FrameInfo, MasterType } from '@/fits/frame-info';

// A master that differs in one of these cannot replace a full match.
const DECISIVE = ['camera', 'binning', 'filter'];

/** How many masters could stand in for a full match. */
export const countClose = ({ ranked }: Slot): number =>
  ranked.filter(
    ({ fit, traits }) =>
      fit !== 'other-size' &&
      !traits.some(
        ({ trait, state }) => state === 'differs' && DECISIVE.includes(trait),
      ),
  ).length;

/** A light to shoot this slot's frames like, while no master matches. */
export const unmatchedLight = (
  { slots, usable }: ProjectSetup,
  type: MasterType,
): FrameInfo | undefined =>
  slots[type].excuse || slots[type].ranked[0]?.fit === 'full'
    ? undefined
    : usable[0]?.info;
