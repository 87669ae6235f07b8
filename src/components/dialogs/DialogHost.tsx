import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useIsDialogOpen } from './dialogState';

/** Draws dialogs over `children`, and hides `children` from screen readers meanwhile. */
export function DialogHost({ children }: PropsWithChildren): ReactElement {
  const isDialogOpen = useIsDialogOpen();
  return (
    <Portal.Host>
      <View aria-hidden={isDialogOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
