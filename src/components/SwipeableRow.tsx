import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors, radii, spacing } from '@/theme/tokens';

import { CARD_SURFACE } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 88;
const UNREACHABLE_DRAG_OFFSET = 10_000;

export interface RowControls {
  /** True from the start of a swipe. The list owns this state, because it recycles its rows. */
  isOpen: boolean;
  onSwipeStart: () => void;
  onSwipeClose: () => void;
  onPress: () => void;
  onDelete: () => void;
}

interface SwipeableRowProps extends RowControls, PropsWithChildren {
  label: string;
  longPressAction?: { label: string; onPress: () => void };
}

/** A list row that reveals Delete when it is swiped left. */
export function SwipeableRow({
  label,
  longPressAction,
  isOpen,
  onSwipeStart,
  onSwipeClose,
  onPress,
  onDelete,
  children,
}: SwipeableRowProps): ReactElement {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    // Slides the row back as soon as `isOpen` ends.
    if (isOpen) return () => swipeable?.close();
  }, [isOpen]);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') onDelete();
    if (nativeEvent.actionName === 'secondary') longPressAction?.onPress();
  }

  const renderDeleteAction = (): ReactElement => (
    <View aria-hidden={!isOpen} style={styles.actionContainer}>
      <Touchable
        label={t('actions.delete')}
        disabled={!isOpen}
        onPress={onDelete}
        style={styles.action}
      >
        <View style={styles.actionContent}>
          <Icon name="trash-2" color={colors.text} />
          <Text variant="badge">{t('actions.delete')}</Text>
        </View>
      </Touchable>
      <View style={styles.actionUnderlay} />
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      // A closed row ignores a drag to the right, which on iOS is the back gesture.
      dragOffsetFromLeftEdge={isOpen ? undefined : UNREACHABLE_DRAG_OFFSET}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableWillClose={onSwipeClose}
      containerStyle={styles.container}
    >
      <Touchable
        testID="record-row"
        label={label}
        disabled={isOpen}
        onPress={onPress}
        onLongPress={longPressAction?.onPress}
        accessibilityActions={[
          ...(longPressAction ? [{ name: 'secondary', label: longPressAction.label }] : []),
          { name: 'delete', label: t('actions.delete') },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        style={CARD_SURFACE}
      >
        <View style={styles.content}>{children}</View>
      </Touchable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card, marginBottom: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.xs },
  actionContainer: { width: ACTION_WIDTH },
  action: { flex: 1, justifyContent: 'center', backgroundColor: colors.errorFill },
  actionContent: { alignItems: 'center', gap: spacing.xs },
  // Fills the gap between the action and the row's rounded corners.
  actionUnderlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -radii.card,
    width: radii.card,
    backgroundColor: colors.errorFill,
  },
});
