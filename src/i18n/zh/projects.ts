import type { projects as english } from '@/i18n/en/projects';

export const projects: typeof english = {};
