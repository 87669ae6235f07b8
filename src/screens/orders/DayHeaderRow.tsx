import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeader } from '@/components/layout/GroupHeader';
import { useDateFormat } from '@/i18n/useDateFormat';
import { formatMoney } from '@/lib/money';
import type { DayHeader } from '@/lib/orders';

export function DayHeaderRow({ header }: { header: DayHeader }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const count = t('orders.dayCount', { value: header.count });
  return (
    <GroupHeader
      title={formatDay(header.dayStart)}
      summary={`${count} · ${formatMoney(header.totalCents)}`}
    />
  );
}
