import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { LIST_NAMES } from '@/lib/records';
import { useAppNavigation } from '@/navigation/routes';
import { useLedger } from '@/stores/ledgerContext';

/** Reports stored data that could not be loaded. Renders nothing when all of it was. */
export function LoadNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lists = useLedger((state) => state.lists);
  const isUpdateRequired = useLedger((state) => state.isUpdateRequired);

  if (isUpdateRequired) {
    return <Notice titles={[t('loadNotice.updateTitle')]} message={t('loadNotice.updateAdvice')} />;
  }

  const titles = LIST_NAMES.flatMap((name) => {
    const { loadFailure, invalidEntries } = lists[name];
    if (loadFailure) return t(`${name}.unreadable`);
    return invalidEntries.length > 0 ? t(`${name}.invalid`, { count: invalidEntries.length }) : [];
  });
  if (titles.length === 0) return null;

  // The advice to restart comes first, because Delete all would erase data that may be intact.
  const failures = LIST_NAMES.map((name) => lists[name].loadFailure);
  const cause = (['readRejected', 'corrupt'] as const).find((failure) =>
    failures.includes(failure),
  );
  return (
    <Notice
      titles={titles}
      message={t(`loadNotice.${cause ?? 'invalid'}Advice`)}
      action={{ label: t('actions.openSettings'), onPress: () => navigation.navigate('Settings') }}
    />
  );
}
