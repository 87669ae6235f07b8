import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/dialogs/Dialog';
import { DialogActions } from '@/components/dialogs/DialogActions';
import { Message } from '@/components/Message';
import { useAppNavigation } from '@/navigation/routes';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  isSaving: boolean;
}

/** Asks before any navigation discards unsaved changes, and holds the screen during a save. */
export function DiscardGuard({
  hasUnsavedChanges,
  isSaving,
}: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isGuarded = hasUnsavedChanges || isSaving;

  usePreventRemove(isGuarded, ({ data }) => {
    if (!isSaving) setBlockedAction(data.action);
  });
  useEffect(() => navigation.setOptions({ gestureEnabled: !isGuarded }), [navigation, isGuarded]);

  if (!blockedAction) return null;

  const keepEditing = (): void => setBlockedAction(null);
  const discardChanges = (): void => {
    if (navigation.isFocused()) navigation.dispatch(blockedAction);
  };
  return (
    <Dialog
      onDismiss={keepEditing}
      footer={
        <DialogActions
          secondary={{ label: t('records.keepEditing'), onPress: keepEditing }}
          primary={{ label: t('records.discard'), variant: 'danger', onPress: discardChanges }}
        />
      }
    >
      <Message
        icon="edit-3"
        tone="warning"
        title={t('records.discardTitle')}
        message={t('records.discardMessage')}
      />
    </Dialog>
  );
}
