import type { common as english } from '@/i18n/en/common';

export const common: typeof english = {};
