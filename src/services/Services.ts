import { createContext, type ComponentType } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Language } from '@/lib/language';
import type { KeyValueStorage } from '@/storage/KeyValueStorage';

export interface DateTimePickerProps {
  value: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  storage: KeyValueStorage;
  deviceLanguage: Language;
  generateId: () => string;
  /** Resolves to false, or rejects, when the text was not copied. */
  copyToClipboard: (text: string) => Promise<boolean>;
  /** Opens when it mounts, and calls exactly one of its two callbacks. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
