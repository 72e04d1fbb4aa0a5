import type { checks as english } from '@/i18n/en/checks';

export const checks: typeof english = {};
