import { useImperativeHandle, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { FieldMessage } from '@/components/fields/FieldMessage';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { Figure } from '@/components/Figure';
import { SplitRow } from '@/components/layout/SplitRow';
import { Text } from '@/components/Text';
import { useInputErrorText } from '@/i18n/useInputErrorText';
import {
  calculateStorableTotal,
  parsePricing,
  type ShipmentFormValues,
} from '@/lib/forms/shipmentForm';
import { formatInteger } from '@/lib/integers';
import { formatMoney, formatMoneyInput, type ShipmentPricing } from '@/lib/money';

import { FormTextField } from '../forms/FormTextField';

const NO_TOTAL = '—';

function formatFormula({ unitPriceCents, quantity, shippingFeeCents }: ShipmentPricing): string {
  return `${formatMoney(unitPriceCents)} × ${formatInteger(quantity)} + ${formatMoney(shippingFeeCents)}`;
}

interface CalculatedTotalProps {
  totalText: string;
  formula: string | undefined;
  error: string | undefined;
}

function CalculatedTotal({ totalText, formula, error }: CalculatedTotalProps): ReactElement {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<ShipmentFormValues>();
  const { ref } = useController<ShipmentFormValues>({ name: 'total' }).field;
  // A calculated total has no input, so Save focuses the price that makes it too large.
  useImperativeHandle(ref, () => ({ focus: () => setFocus('unitPrice') }), [setFocus]);

  return (
    <View>
      <View accessible aria-label={`${t('shipments.total')}, ${totalText}`}>
        <SplitRow
          minStartWidth={48}
          start={<Text variant="bodyStrong">{t('shipments.total')}</Text>}
          end={<Figure variant="headline">{totalText}</Figure>}
        />
        <Text variant="caption" color="textMuted">
          {formula ?? t('shipments.totalFormula')}
        </Text>
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

/** The live total, or the field that overrides it. */
export function TotalCard(): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useInputErrorText();
  const { control, setValue } = useFormContext<ShipmentFormValues>();
  const [unitPrice, quantity, shippingFee, isOverridden] = useWatch({
    control,
    name: ['unitPrice', 'quantity', 'shippingFee', 'totalOverridden'],
  });

  const pricing = parsePricing({ unitPrice, quantity, shippingFee });
  const total = pricing && calculateStorableTotal(pricing);
  const totalCents = total?.value;
  const totalText = totalCents === undefined ? NO_TOTAL : formatMoney(totalCents);

  function setOverridden(isOn: boolean): void {
    // Without a calculated total, the dash is an error to correct; a blank would save as zero.
    const initialTotal = totalCents === undefined ? NO_TOTAL : formatMoneyInput(totalCents);
    setValue('totalOverridden', isOn, { shouldDirty: true });
    setValue('total', isOn ? initialTotal : '', { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card>
      {isOverridden ? (
        <FormTextField
          name="total"
          kind="amount"
          background="surface"
          label={t('shipments.total')}
          hint={t('shipments.calculatedTotal', { amount: totalText })}
          nextName="deliveryMethod"
        />
      ) : (
        <CalculatedTotal
          totalText={totalText}
          formula={pricing ? formatFormula(pricing) : undefined}
          error={getErrorText(total?.error)}
        />
      )}
      <Divider />
      <SwitchRow
        label={t('shipments.overrideTotal')}
        value={isOverridden}
        onChange={setOverridden}
      />
    </Card>
  );
}
