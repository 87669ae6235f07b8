import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { RoundIcon } from './Icon';
import { Text } from './Text';

const TOAST_TYPES = {
  success: { icon: 'check', durationMs: 2000 },
  error: { icon: 'alert-circle', durationMs: 6000 },
} as const;

type ToastType = keyof typeof TOAST_TYPES;
type ShowToast = (type: ToastType, message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState({ id: 0, type: 'success' as ToastType, message: '' });
  const [isVisible, setIsVisible] = useState(false);

  const showToast = useCallback<ShowToast>((type, message) => {
    setToast(({ id }) => ({ id: id + 1, type, message }));
    setIsVisible(true);
    AccessibilityInfo.announceForAccessibility(message);
    if (type === 'success') void impactAsync(ImpactFeedbackStyle.Light);
  }, []);

  const { icon, durationMs } = TOAST_TYPES[toast.type];
  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.overlay}>
        <Snackbar
          // A new key restarts the timeout when one toast replaces another.
          key={toast.id}
          testID="toast"
          visible={isVisible}
          duration={durationMs}
          onDismiss={() => setIsVisible(false)}
          accessibilityLiveRegion="none"
          wrapperStyle={styles.wrapper}
          style={[styles.toast, styles[toast.type]]}
          contentStyle={styles.contentMargins}
        >
          <View style={styles.content}>
            <RoundIcon name={icon} tone={toast.type} diameter={36} />
            <Text variant="small" style={styles.message}>
              {toast.message}
            </Text>
          </View>
        </Snackbar>
      </KeyboardStickyView>
    </ToastContext>
  );
}

/** Returns a function that shows and announces a toast. A success also gives a light haptic. */
export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext);
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  wrapper: { bottom: sizes.bottomActions },
  toast: { marginHorizontal: spacing.lg, borderWidth: 1, borderRadius: radii.card },
  success: { backgroundColor: colors.successSurface, borderColor: colors.successBorder },
  error: { backgroundColor: colors.errorSurface, borderColor: colors.errorBorder },
  contentMargins: { marginVertical: spacing.md },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
