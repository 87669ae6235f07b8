import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme/tokens';

/** The space kept visible under the caret, for the field's error or suggestions. */
const FIELD_CLEARANCE = 80;

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
}

/** The frame of every screen. Content that scrolls adds the bottom safe area itself. */
export function Screen({ header, children }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header}
      {children}
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** Buttons that stay at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
  isCentered?: boolean;
  /** Makes the content ignore touches. */
  isLocked?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function ScrollScreen({
  header,
  footer,
  isCentered = false,
  isLocked = false,
  scrollRef,
  children,
}: ScrollScreenProps): ReactElement {
  const bottomInset = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        contentContainerStyle={styles.scrollContent}
      >
        <View
          collapsable={false}
          style={[
            styles.content,
            isCentered && styles.centeredContent,
            isLocked && styles.lockedContent,
            !footer && { marginBottom: bottomInset },
          ]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View
            style={styles.footerButtons}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
  centeredContent: { justifyContent: 'center', paddingBottom: '25%' },
  lockedContent: { pointerEvents: 'none' },
  footer: { backgroundColor: colors.background, borderTopWidth: 1, borderColor: colors.border },
  footerButtons: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
