import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, AppState, DeviceEventEmitter, Platform, TextInput } from 'react-native';

import type { HostElement } from './screenQueries';
import { performAction } from './userActions';

/** Defines the tests only under the preset of `platform`. */
export function describeOnPlatform(platform: 'ios' | 'android', defineTests: () => void): void {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}

export function pressAndroidBack(): Promise<void> {
  return performAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Returns the native container of the top screen. */
export function getNativeScreen(): HostElement {
  let element = screen.getAllByRole('heading')[0]!;
  while (String(element.type) !== 'RNSScreen') element = element.parent!;
  return element;
}

/** Reports what iOS reports after it has blocked the dismissal of the top screen. */
export function cancelNativeDismissal(): Promise<void> {
  const event = { nativeEvent: { dismissCount: 1 } };
  return performAction(() => fireEvent(getNativeScreen(), 'nativeDismissCancelled', event));
}

/** Brings the app to the foreground at `time`. No timer runs in the background. */
export function resumeApp(time: Date): Promise<void> {
  jest.setSystemTime(time);
  return performAction(() => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });
}

/** Returns the label of the last field on which the app called `focus`. */
export function getFocusedFieldLabel(): string | undefined {
  const inputs = jest.mocked(TextInput.prototype.focus).mock.contexts as TextInput[];
  return inputs.at(-1)?.props['aria-label'];
}

export function getAnnouncements(): string[] {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

export function spyOnHaptics(): jest.SpyInstance {
  return jest.spyOn(Haptics, 'impactAsync');
}
