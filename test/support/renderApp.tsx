import { renderAsync, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { NativeDateTimePicker } from '@/services/NativeDateTimePicker';
import type { Services } from '@/services/Services';

import { generateSequentialId } from './factories';
import { MemoryStorage } from './MemoryStorage';
import { advanceTime } from './userActions';

interface RenderedApp {
  storage: MemoryStorage;
  clipboard: { text: string | null };
  /** Unmounts the app and starts a new one on the same storage. */
  restartApp: () => Promise<void>;
}

/** Starts the app on `storedData`, which is a storage or the initial values of one. */
export async function renderApp(
  storedData: MemoryStorage | Record<string, unknown> = {},
  serviceOverrides: Partial<Services> = {},
): Promise<RenderedApp> {
  const storage = storedData instanceof MemoryStorage ? storedData : new MemoryStorage(storedData);
  const clipboard: RenderedApp['clipboard'] = { text: null };
  const services: Services = {
    storage,
    deviceLanguage: 'en',
    generateId: generateSequentialId,
    copyToClipboard: async (text) => {
      clipboard.text = text;
      return true;
    },
    DateTimePicker: NativeDateTimePicker,
    ...serviceOverrides,
  };

  async function startApp(): Promise<void> {
    await renderAsync(<App services={services} />);
    await advanceTime(0);
  }

  async function restartApp(): Promise<void> {
    await screen.unmountAsync();
    await startApp();
  }

  await startApp();
  return { storage, clipboard, restartApp };
}
