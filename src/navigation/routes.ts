import { useNavigation, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { ListName } from '@/lib/records';

/** Set by a form as it returns to a list. Every save passes a new object. */
export interface LastSave {
  id: string;
}

type ListParams = { lastSave?: LastSave } | undefined;
type DetailParams = { id: string };
/** Without `id`, the form creates a record. */
type FormParams = { id?: string };

export type RouteParams = {
  Home: undefined;
  ShipmentList: ListParams;
  ShipmentDetail: DetailParams;
  ShipmentForm: FormParams;
  PurchaseList: ListParams;
  PurchaseDetail: DetailParams;
  PurchaseForm: FormParams;
  TextList: ListParams;
  TextDetail: DetailParams;
  TextForm: FormParams;
  Search: { scope: ListName };
  Settings: undefined;
};

export interface ScreenProps<Name extends keyof RouteParams> {
  route: RouteProp<RouteParams, Name>;
}

export const RECORD_ROUTES = {
  shipments: { list: 'ShipmentList', detail: 'ShipmentDetail', form: 'ShipmentForm' },
  purchases: { list: 'PurchaseList', detail: 'PurchaseDetail', form: 'PurchaseForm' },
  texts: { list: 'TextList', detail: 'TextDetail', form: 'TextForm' },
} as const;

/** Open screens with `navigate`: unlike `push`, it opens one screen for a double tap. */
export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}

/** Returns a `goBack` that ignores the second tap of a double tap. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
