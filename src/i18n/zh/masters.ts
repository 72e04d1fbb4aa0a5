import type { masters as english } from '@/i18n/en/masters';

export const masters: typeof english = {};
