import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { selectLanguage } from '@/lib/language';
import { createAsyncStorageAdapter } from '@/storage/asyncStorageAdapter';

import { NativeDateTimePicker } from './NativeDateTimePicker';
import type { Services } from './Services';

export const deviceServices: Services = {
  storage: createAsyncStorageAdapter(AsyncStorage, Platform.OS),
  deviceLanguage: selectLanguage(getLocales().map((locale) => locale.languageCode)),
  generateId: randomUUID,
  copyToClipboard: setStringAsync,
  DateTimePicker: NativeDateTimePicker,
};
