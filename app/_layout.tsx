import '../global.css';

export { AppShell as default } from '@/templates/AppShell';

// A screen opened by a link or a reload has the rail behind it.
export const unstable_settings = { anchor: '(rail)' };
