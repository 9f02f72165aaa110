import type { DispatchPlan, Interval } from '@headgate/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Map: { selectedId: string } | undefined;
  Me: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  StationDetail: { stationId: string };
  StationForm: { stationId: string } | undefined;
  GateDetail: { gateId: string };
  ChangePassword: undefined;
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
