import type { Pool } from '@/imaging/pool/pool';
import { IN_PLACE } from '@/imaging/pool/pool';

/** The app's one pool. Its workers start when they are first needed. */
export const devicePool = (): Pool => IN_PLACE;
