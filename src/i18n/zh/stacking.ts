import type { stacking as english } from '@/i18n/en/stacking';

export const stacking: typeof english = {};
