import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/layout/Columns';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { createShipmentFormValues, shipmentFormSchema } from '@/lib/forms/shipmentForm';
import type { ScreenProps } from '@/navigation/routes';
import { useRecord } from '@/stores/ledgerContext';

import { FormTextField } from '../forms/FormTextField';
import { FormTimeField } from '../forms/FormTimeField';
import { RecordFormScreen } from '../forms/RecordFormScreen';
import { useRecordForm } from '../forms/useRecordForm';
import { DeliveryMethodField, NoteField, StatusField } from '../orders/orderFormFields';
import { TotalCard } from './TotalCard';

export function ShipmentFormScreen({ route }: ScreenProps<'ShipmentForm'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const shipment = useRecord('shipments', id);
  const form = useRecordForm(shipmentFormSchema, () => createShipmentFormValues(shipment));
  const isTotalOverridden = useWatch({ control: form.control, name: 'totalOverridden' });

  return (
    <RecordFormScreen listName="shipments" id={id} form={form}>
      <SectionTitle title={t('shipments.buyerSection')} />
      <FormTextField
        name="name"
        kind="name"
        label={t('shipments.name')}
        isRequired
        autoFocus={!id}
        nextName="phone"
      />
      <FormTextField name="phone" kind="phone" label={t('shipments.phone')} nextName="address" />
      <FormTextField
        name="address"
        kind="wrapping"
        label={t('shipments.address')}
        nextName="unitPrice"
      />

      <SectionTitle title={t('shipments.saleSection')} />
      <FormTimeField />
      <Columns>
        <FormTextField
          name="unitPrice"
          kind="amount"
          label={t('shipments.unitPrice')}
          nextName="quantity"
        />
        <FormTextField
          name="quantity"
          kind="quantity"
          label={t('orders.quantity')}
          nextName="shippingFee"
        />
      </Columns>
      <FormTextField
        name="shippingFee"
        kind="amount"
        label={t('orders.shippingFee')}
        nextName={isTotalOverridden ? 'total' : 'deliveryMethod'}
      />
      <TotalCard />

      <SectionTitle title={t('orders.delivery')} />
      <DeliveryMethodField nextName="note" />
      <NoteField />
      <StatusField listName="shipments" />
    </RecordFormScreen>
  );
}
