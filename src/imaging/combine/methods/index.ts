import type { CombineMethod } from '@/imaging/combine/method';

import type { Definition } from './definition';
import { mean } from './mean';
import { median } from './median';
import { sigmaClip } from './sigma-clip';

export const DEFINITIONS: Record<CombineMethod, Definition> = {
  median,
  mean,
  sigma: sigmaClip,
};
