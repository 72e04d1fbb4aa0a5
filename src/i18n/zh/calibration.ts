import type { calibration as english } from '@/i18n/en/calibration';

export const calibration: typeof english = {};
