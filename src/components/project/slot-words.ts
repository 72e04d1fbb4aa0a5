import type { ProjectSetup } from '@/actions/project-setup';
import type { FrameInfo, MasterType } from '@/fits/frame-info';

/** Why a slot can do without a master that matches, or null if it should have one. */
export const excuseFor = (
  { usable, slots }: ProjectSetup,
  type: MasterType,
): 'calibrated' | 'spare' | null => {
  if (usable.some(({ info }) => info.biasRemoved)) return 'calibrated';
  const dark = slots.dark.filled?.master.info;
  return type === 'bias' && dark && !dark.biasRemoved ? 'spare' : null;
};

/** A light to shoot this slot's frames like, while no master matches. */
export const unmatchedLight = (
  setup: ProjectSetup,
  type: MasterType,
): FrameInfo | undefined =>
  excuseFor(setup, type) || setup.slots[type].ranked[0]?.fit === 'full'
    ? undefined
    : setup.usable[0]?.info;
