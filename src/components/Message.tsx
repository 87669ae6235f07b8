import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { maxFontScales, spacing, type Tone } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { RoundIcon, type IconName } from './Icon';
import { Text } from './Text';

/** The window height, divided by the font scale, below which the icon would displace text. */
const MIN_SCALED_HEIGHT_FOR_ICON = 480;

interface MessageProps {
  icon?: IconName;
  tone?: Tone;
  title?: string;
  message?: string;
}

/** A round icon above a centered title and explanation. */
export function Message({ icon, tone, title, message }: MessageProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.message}>
      {icon && height / fontScale >= MIN_SCALED_HEIGHT_FOR_ICON && (
        <View style={styles.icon}>
          <RoundIcon name={icon} tone={tone} diameter={68} />
        </View>
      )}
      {title !== undefined && (
        <Text
          variant="title"
          role="heading"
          isCentered
          maxFontSizeMultiplier={maxFontScales.control}
        >
          {title}
        </Text>
      )}
      {message !== undefined && (
        <Text variant="small" color="textMuted" isCentered>
          {message}
        </Text>
      )}
    </View>
  );
}

/** An empty or failed state, with the action that leads out of it. */
export function MessageCard({
  action,
  ...props
}: MessageProps & { action: ButtonProps }): ReactElement {
  return (
    <Card contentStyle={styles.cardContent}>
      <Message {...props} />
      <Button {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.sm },
  icon: { alignItems: 'center', marginBottom: spacing.xs },
  cardContent: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.xxl, gap: spacing.xl },
});
