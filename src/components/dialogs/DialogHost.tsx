import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '@/hooks/useRequiredContext';

const DialogHostContext = createContext<((isDialogOpen: boolean) => void) | null>(null);

/** Draws dialogs over `children`, and hides `children` from screen readers meanwhile. */
export function DialogHost({ children }: PropsWithChildren): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <DialogHostContext value={setIsDialogOpen}>
      <Portal.Host>
        <View aria-hidden={isDialogOpen} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </DialogHostContext>
  );
}

/** Tells the host that a dialog is open while the calling component is mounted. */
export function useDialogRegistration(): void {
  const setIsDialogOpen = useRequiredContext(DialogHostContext);
  useEffect(() => {
    setIsDialogOpen(true);
    return () => setIsDialogOpen(false);
  }, [setIsDialogOpen]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
