import type { files as english } from '@/i18n/en/files';

export const files: typeof english = {};
