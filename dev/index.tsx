import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/Services';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createScenarioServices } from './scenarios';

function createBrowserServices(): Services {
  return {
    ...deviceServices,
    DateTimePicker: BrowserDateTimePicker,
    ...createScenarioServices(new URLSearchParams(window.location.search)),
  };
}

registerApp(Platform.OS === 'web' ? createBrowserServices() : deviceServices);
