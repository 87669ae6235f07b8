import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageCard } from '@/components/Message';
import type { ListName } from '@/lib/records';
import { useAppNavigation } from '@/navigation/routes';
import type { LoadFailure } from '@/storage/listStorage';

interface UnreadableListCardProps {
  listName: ListName;
  loadFailure: LoadFailure;
}

export function UnreadableListCard({
  listName,
  loadFailure,
}: UnreadableListCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MessageCard
      icon="alert-triangle"
      tone="warning"
      title={t(`${listName}.unreadable`)}
      message={t(`loadNotice.${loadFailure}Advice`)}
      action={{
        label: t('actions.openSettings'),
        variant: 'outline',
        onPress: () => navigation.navigate('Settings'),
      }}
    />
  );
}
