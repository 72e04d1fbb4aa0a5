import type { matching as english } from '@/i18n/en/matching';

export const matching: typeof english = {};
