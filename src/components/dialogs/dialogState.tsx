import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

type DialogState = [isDialogOpen: boolean, setIsDialogOpen: (isOpen: boolean) => void];

const DialogStateContext = createContext<DialogState | null>(null);

export function DialogStateProvider({ children }: PropsWithChildren): ReactElement {
  const dialogState = useState(false);
  return <DialogStateContext value={dialogState}>{children}</DialogStateContext>;
}

export function useIsDialogOpen(): boolean {
  return useRequiredContext(DialogStateContext)[0];
}

/** Reports an open dialog while the calling component is mounted. */
export function useDialogRegistration(): void {
  const [, setIsDialogOpen] = useRequiredContext(DialogStateContext);
  useEffect(() => {
    setIsDialogOpen(true);
    return () => setIsDialogOpen(false);
  }, [setIsDialogOpen]);
}
