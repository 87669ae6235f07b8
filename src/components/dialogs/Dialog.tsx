import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/theme/tokens';

import { CARD_SURFACE } from '../Card';
import { useDialogRegistration } from './dialogState';

const MAX_DIALOG_WIDTH = 400;
const FADE_IN = FadeIn.duration(150);

export function useDialogWidth(): number {
  return Math.min(useWindowDimensions().width - 2 * spacing.lg, MAX_DIALOG_WIDTH);
}

interface DialogProps extends PropsWithChildren {
  /** Controls that stay visible while `children` scroll. */
  footer: ReactNode;
  /** Called by Android's back button and by a tap outside. Without it, both do nothing. */
  onDismiss?: () => void;
  /** Keeps the dialog above the keyboard. Any other dialog closes the keyboard as it opens. */
  hasTextInput?: boolean;
}

/** Open while it is mounted, so every opening starts with fresh state. */
export function Dialog({ footer, onDismiss, hasTextInput, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const width = useDialogWidth();
  const keyboardHeight = useKeyboardState((state) =>
    hasTextInput && state.isVisible ? state.height : 0,
  );
  const marginBottom = Math.max(insets.bottom, keyboardHeight);
  const maxHeight = useWindowDimensions().height - insets.top - marginBottom - spacing.lg;

  useDialogRegistration();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View entering={FADE_IN} style={StyleSheet.absoluteFill}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('actions.closeDialog')}
          style={{ marginBottom }}
          contentContainerStyle={styles.surface}
        >
          <View role="dialog" style={[styles.dialog, { width, maxHeight }]}>
            <ScrollView
              alwaysBounceVertical={false}
              indicatorStyle="white"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
            <View style={styles.footer}>{footer}</View>
          </View>
        </Modal>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  surface: { alignSelf: 'center', borderRadius: radii.panel },
  dialog: { ...CARD_SURFACE, borderRadius: radii.panel, overflow: 'hidden' },
  body: { padding: spacing.xl, paddingBottom: spacing.xs, gap: spacing.md },
  footer: { padding: spacing.xl, paddingTop: spacing.md, gap: spacing.lg },
});
