import type { DispatchPlan, Interval, WorkOrder } from '@headgate/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CheckInDraft } from '@/services/checkInDraft';

export type TabParams = {
  Home: undefined;
  Map: { selectedId: string } | undefined;
  Statistics: { stationId: string } | undefined;
  Events: undefined;
  Inspection: undefined;
  Me: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  StationDetail: { stationId: string };
  StationForm: { stationId: string } | undefined;
  GateDetail: { gateId: string };
  ChangePassword: undefined;
  EventDetail: { eventId: string };
  WaterUse: undefined;
  Dispatch: { gateId: string } | undefined;
  PlanDetail: { planId: string };
  PlanForm:
    | { mode: 'create'; gateId?: string | undefined; interval?: Interval }
    | { mode: 'edit' | 'copy'; plan: DispatchPlan };
  OrderDetail: { orderId: string };
  OrderMap: { orderId: string };
  OrderForm: { template: WorkOrder } | undefined;
  CheckIn: CheckInDraft;
  Cameras: { stationId: string } | undefined;
  Camera: { cameraId: string };
};

export type StackRouteProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
export type TabRouteProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
