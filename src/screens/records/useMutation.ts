import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/components/Toast';
import { MAX_LIST_MEGABYTES } from '@/storage/sizeLimit';
import { StorageError } from '@/storage/StorageError';

interface Mutation {
  isPending: boolean;
  /** Runs `mutate` unless an earlier call is pending, and shows an error toast if it rejects. */
  runMutation: (mutate: () => Promise<void>) => Promise<void>;
}

/** `failureKey` selects the message for a failure that has no more specific cause. */
export function useMutation(failureKey: 'save' | 'change' | 'delete' | 'deleteAll'): Mutation {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that `isPending` causes.
  const isPendingRef = useRef(false);

  async function runMutation(mutate: () => Promise<void>): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await mutate();
    } catch (error) {
      const key =
        error instanceof StorageError && error.code !== 'writeFailed' ? error.code : failureKey;
      showToast('error', t(`failures.${key}`, { megabytes: MAX_LIST_MEGABYTES }));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, runMutation };
}
