import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  titles: string[];
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An inline warning. */
export function Notice({ titles, message, action }: NoticeProps): ReactElement {
  return (
    <Card style={styles.card} contentStyle={styles.content}>
      <Icon name="alert-triangle" color={colors.warning} />
      <View style={styles.body}>
        <View accessible role="alert" style={styles.texts}>
          {titles.map((title) => (
            <Text key={title} variant="smallStrong">
              {title}
            </Text>
          ))}
          <Text variant="small" color="textMuted">
            {message}
          </Text>
        </View>
        {action && (
          <Touchable {...action} style={styles.action}>
            <Text variant="smallStrong" color="warning">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.warningSurface, borderColor: colors.warningBorder },
  content: { flexDirection: 'row' },
  body: { flex: 1 },
  texts: { gap: spacing.xs },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginBottom: -spacing.md,
    borderRadius: radii.badge,
  },
});
