import { createJob } from '@/imaging/job';

import { workletPool } from '../tools/bench/worklet-pool';

export const workletJob = () => createJob({ pool: workletPool() });
