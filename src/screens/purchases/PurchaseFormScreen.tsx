import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/layout/Columns';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { createPurchaseFormValues, purchaseFormSchema } from '@/lib/forms/purchaseForm';
import type { ScreenProps } from '@/navigation/routes';
import { useRecord } from '@/stores/ledgerContext';

import { FormTextField } from '../forms/FormTextField';
import { FormTimeField } from '../forms/FormTimeField';
import { RecordFormScreen } from '../forms/RecordFormScreen';
import { useRecordForm } from '../forms/useRecordForm';
import { DeliveryMethodField, NoteField, StatusField } from '../orders/orderFormFields';

export function PurchaseFormScreen({ route }: ScreenProps<'PurchaseForm'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const purchase = useRecord('purchases', id);
  const form = useRecordForm(purchaseFormSchema, () => createPurchaseFormValues(purchase));

  return (
    <RecordFormScreen listName="purchases" id={id} form={form}>
      <SectionTitle title={t('purchases.orderSection')} />
      <FormTextField
        name="supplierName"
        kind="name"
        label={t('purchases.name')}
        isRequired
        autoFocus={!id}
        nextName="goods"
      />
      <FormTextField name="goods" label={t('purchases.goods')} isRequired nextName="quantity" />
      <FormTimeField />
      <Columns>
        <FormTextField
          name="quantity"
          kind="quantity"
          label={t('orders.quantity')}
          nextName="total"
        />
        <FormTextField
          name="total"
          kind="amount"
          label={t('purchases.total')}
          nextName="receiveAddress"
        />
      </Columns>

      <SectionTitle title={t('orders.delivery')} />
      <FormTextField
        name="receiveAddress"
        kind="wrapping"
        label={t('purchases.address')}
        nextName="receiverPhone"
      />
      <FormTextField
        name="receiverPhone"
        kind="phone"
        label={t('purchases.phone')}
        nextName="deliveryMethod"
      />
      <DeliveryMethodField nextName="shippingFee" />
      <FormTextField
        name="shippingFee"
        kind="amount"
        label={t('orders.shippingFee')}
        hint={t('purchases.shippingFeeHint')}
        nextName="note"
      />
      <NoteField />
      <StatusField listName="purchases" />
    </RecordFormScreen>
  );
}
