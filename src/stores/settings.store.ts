import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { LANGUAGES } from '@/i18n';
import { KAPPA } from '@/imaging/combine/method';
import { AUTO_TARGET } from '@/imaging/preview/auto-stretch';
import { CURVES } from '@/imaging/preview/stretch';

import { createRecordStore } from './record-store';

export const LIBRARY_ORDERS = ['opened', 'name', 'captured', 'radius'] as const;
export type LibraryOrder = (typeof LIBRARY_ORDERS)[number];

const settingsRecord = z.object({
  id: z.literal('app'),
  language: z.enum(LANGUAGES),
  defaultGamma: z.number().positive(),
  autoTarget: z.number().gt(0).lt(1),
  defaultKappa: z.number().positive(),
  memoryGuard: z.boolean(),
  /** The Viewer lays portrait frames on their side. */
  turnPortrait: z.boolean().default(true),
  /** The Viewer's, for files with no stretch of their own. */
  curve: z.enum(CURVES).default('gamma'),
  panelFolded: z.boolean().default(false),
  libraryOrder: z.enum(LIBRARY_ORDERS).default('opened'),
});

export type Settings = z.infer<typeof settingsRecord>;

const FIRST_LAUNCH: Settings = {
  id: 'app',
  language: getLocales()[0].languageCode === 'zh' ? 'zh' : 'en',
  defaultGamma: 1,
  autoTarget: AUTO_TARGET.initial,
  defaultKappa: KAPPA.initial,
  memoryGuard: true,
  turnPortrait: true,
  curve: 'gamma',
  panelFolded: false,
  libraryOrder: 'opened',
};

export const settingsRecords = createRecordStore(
  'settings',
  settingsRecord,
  1,
  // Before format 3, false was stored for everyone who had never chosen.
  () => ({ turnPortrait: true }),
);

export const currentSettings = (): Settings =>
  settingsRecords.find('app') ?? FIRST_LAUNCH;

export const useSetting = <K extends keyof Settings>(name: K): Settings[K] =>
  settingsRecords.use(({ byId }) => (byId.app ?? FIRST_LAUNCH)[name]);
