import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { maxFontScales } from '@/theme/tokens';

import type { ButtonProps } from '../Button';
import { Text } from '../Text';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

interface PickerDialogProps extends PropsWithChildren {
  title: string;
  onDone: () => void;
  onDismiss: () => void;
  /** Replaces the Cancel button. */
  secondaryAction?: ButtonProps;
}

export function PickerDialog({
  title,
  onDone,
  onDismiss,
  secondaryAction,
  children,
}: PickerDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      onDismiss={onDismiss}
      footer={
        <DialogActions
          secondary={secondaryAction ?? { label: t('actions.cancel'), onPress: onDismiss }}
          primary={{ label: t('actions.done'), onPress: onDone }}
        />
      }
    >
      <Text variant="title" role="heading" maxFontSizeMultiplier={maxFontScales.chrome}>
        {title}
      </Text>
      {children}
    </Dialog>
  );
}
