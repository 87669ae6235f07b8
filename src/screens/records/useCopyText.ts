import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/components/Toast';
import { useServices } from '@/services/Services';

/** Returns a function that copies text, and shows `successMessage` only if the copy succeeded. */
export function useCopyText(successMessage: string): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { copyToClipboard } = useServices();
  const showToast = useShowToast();

  return async (text) => {
    const isCopied = await copyToClipboard(text).catch(() => false);
    if (isCopied) showToast('success', successMessage);
    else showToast('error', t('failures.copy'));
  };
}
