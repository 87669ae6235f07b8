import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { useIsDialogOpen } from './dialogs/dialogState';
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

  // A toast clears the dialog's buttons, or else the screen's footer or FAB.
  const bottomMargin = useIsDialogOpen() ? 0 : sizes.bottomActions;
  const hideToast = (): void => setIsVisible(false);
  const { icon, durationMs } = TOAST_TYPES[toast.type];
  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[styles.container, { bottom: insets.bottom + bottomMargin }]}
      >
        <Snackbar
          // A new key restarts the timeout when one toast replaces another.
          key={toast.id}
          testID="toast"
          visible={isVisible}
          duration={durationMs}
          onDismiss={hideToast}
          accessibilityLiveRegion="none"
          wrapperStyle={styles.wrapper}
          style={[styles.toast, styles[toast.type]]}
          contentStyle={styles.contentMargins}
        >
          {/* Takes the tap, which could otherwise press a button that the toast hides. */}
          <Pressable onPress={hideToast} style={styles.content}>
            <RoundIcon name={icon} tone={toast.type} diameter={36} />
            <Text variant="small" style={styles.message}>
              {toast.message}
            </Text>
          </Pressable>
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
  container: { position: 'absolute', left: 0, right: 0 },
  wrapper: { position: 'relative', paddingBottom: 0 },
  toast: { marginHorizontal: spacing.lg, borderWidth: 1, borderRadius: radii.card },
  success: { backgroundColor: colors.successSurface, borderColor: colors.successBorder },
  error: { backgroundColor: colors.errorSurface, borderColor: colors.errorBorder },
  contentMargins: { marginVertical: 0, marginHorizontal: 0 },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  message: { flex: 1 },
});
