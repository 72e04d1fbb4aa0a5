import type { viewer as english } from '@/i18n/en/viewer';

export const viewer: typeof english = {};
