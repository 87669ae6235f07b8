import { z } from 'zod';

import { LANGUAGES, type Language } from '@/lib/language';

import type { KeyValueStorage } from './KeyValueStorage';
import { parseJson } from './parseJson';
import { awaitWrite } from './StorageError';

const SETTINGS_KEY = 'settings';
export const SCHEMA_VERSION = 1;

export interface Settings {
  language: Language;
  schemaVersion: number;
}

/** Each field falls back separately, so an unknown language cannot hide a newer schema version. */
export async function loadSettings(
  storage: KeyValueStorage,
  deviceLanguage: Language,
): Promise<Settings> {
  const defaults = { language: deviceLanguage, schemaVersion: SCHEMA_VERSION };
  const settingsSchema = z
    .object({
      language: z.enum(LANGUAGES).catch(defaults.language),
      schemaVersion: z.int().catch(defaults.schemaVersion),
    })
    .catch(defaults);
  const storedValue = await storage.get(SETTINGS_KEY).catch(() => null);
  return storedValue === null ? defaults : settingsSchema.parse(parseJson(storedValue));
}

export async function saveLanguage(storage: KeyValueStorage, language: Language): Promise<void> {
  const settings: Settings = { language, schemaVersion: SCHEMA_VERSION };
  await awaitWrite(storage.set(SETTINGS_KEY, JSON.stringify(settings)), 'write the settings');
}
