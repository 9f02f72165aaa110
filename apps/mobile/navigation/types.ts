import type { DispatchPlan, Interval } from '@headgate/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { InspectionParams } from './inspectionRoutes';
import type { VideoParams } from './videoRoutes';

export type TabParams = {
  Home: undefined;
  Map: { selectedId: string } | undefined;
  Statistics: { stationId: string } | undefined;
  Events: undefined;
  Inspection: undefined;
  Me: undefined;
};

export type StackParams = InspectionParams &
  VideoParams & {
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
  };

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
