import type { ReactElement } from 'react';

import { Header, type HeaderProps } from '@/components/layout/Header';
import { useGoBack } from '@/navigation/routes';

/** A header whose first button leaves the current screen. */
export function ScreenHeader(props: Omit<HeaderProps, 'onExit'>): ReactElement {
  return <Header {...props} onExit={useGoBack()} />;
}
