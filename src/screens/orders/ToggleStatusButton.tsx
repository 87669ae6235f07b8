import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { getOrderListName, getOrderStatus, type Order } from '@/lib/orders';
import { useLedgerActions } from '@/stores/ledgerContext';

import { useMutation } from '../records/useMutation';

export function ToggleStatusButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { updateRecord } = useLedgerActions();
  const { isPending, runMutation } = useMutation('change');
  const isOpen = getOrderStatus(order) === 'open';

  async function toggleStatus(): Promise<void> {
    await ('cid' in order
      ? updateRecord('shipments', order.cid, { completed: isOpen })
      : updateRecord('purchases', order.jid, { received: isOpen }));
    void impactAsync(ImpactFeedbackStyle.Light);
  }

  return (
    <Button
      label={t(`${getOrderListName(order)}.markAs.${isOpen ? 'closed' : 'open'}`)}
      variant={isOpen ? 'primary' : 'outline'}
      icon={isOpen ? 'check' : 'rotate-ccw'}
      isBusy={isPending}
      onPress={() => runMutation(toggleStatus)}
    />
  );
}
