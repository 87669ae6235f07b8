import type { IconName } from '@/components/Icon';
import type { ListName } from '@/lib/records';

export const LIST_ICONS: Record<ListName, IconName> = {
  shipments: 'truck',
  purchases: 'package',
  texts: 'file-text',
};
