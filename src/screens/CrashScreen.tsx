import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/components/layout/Screen';
import { MessageCard } from '@/components/Message';

/** Replaces the navigator after a render error. The store lives above it and is untouched. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen isCentered>
      <MessageCard
        icon="alert-octagon"
        tone="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.retry'), icon: 'home', onPress: () => resetErrorBoundary() }}
      />
    </ScrollScreen>
  );
}
