import { i18n } from '@/i18n';
import type { Settings } from '@/stores/settings.store';
import { currentSettings, settingsRecords } from '@/stores/settings.store';

export const changeSettings = (change: Partial<Settings>): void => {
  settingsRecords.put({ ...currentSettings(), ...change });
  if (change.language) void i18n.changeLanguage(change.language);
};
