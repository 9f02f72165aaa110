import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { PermissionPrompt } from '@/components/events/PermissionPrompt';
import { InspectionRuntime } from '@/components/inspection/InspectionRuntime';
import { usePermission } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useNotificationNavigation } from '@/hooks/useNotificationNavigation';
import { ChangePasswordScreen } from '@/screens/account/ChangePasswordScreen';
import { DispatchScreen } from '@/screens/dispatch/DispatchScreen';
import { PlanDetailScreen } from '@/screens/dispatch/PlanDetailScreen';
import { PlanFormScreen } from '@/screens/dispatch/PlanFormScreen';
import { EventDetailScreen } from '@/screens/events/EventDetailScreen';
import { CheckInScreen } from '@/screens/inspection/CheckInScreen';
import { OrderDetailScreen } from '@/screens/inspection/OrderDetailScreen';
import { OrderFormScreen } from '@/screens/inspection/OrderFormScreen';
import { OrderMapScreen } from '@/screens/inspection/OrderMapScreen';
import { GateDetailScreen } from '@/screens/monitoring/GateDetailScreen';
import { StationDetailScreen } from '@/screens/monitoring/StationDetailScreen';
import { StationFormScreen } from '@/screens/monitoring/StationFormScreen';
import { WaterUseScreen } from '@/screens/statistics/WaterUseScreen';
import { CameraScreen } from '@/screens/video/CameraScreen';
import { CamerasScreen } from '@/screens/video/CamerasScreen';
import { TabNavigator } from './TabNavigator';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

/** A screen that the user's role does not permit is not registered, so a role change closes it. */
export function DistrictNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const canAdminister = usePermission('system:administer');
  const canManagePlans = usePermission('plan:manage');
  const canReadOrders = usePermission('workOrder:read');
  const canManageOrders = usePermission('workOrder:manage');
  const canPerformOrders = usePermission('workOrder:perform');
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useLiveUpdates();
  useNotificationNavigation(isNavigationReady ? navigationRef : null);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
      ref={navigationRef}
      onReady={() => setIsNavigationReady(true)}
    >
      {/* From iOS 26, a back swipe would otherwise start anywhere, also on a map, a chart or a slider. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="StationDetail" component={StationDetailScreen} />
        <Stack.Screen name="GateDetail" component={GateDetailScreen} />
        <Stack.Screen name="Dispatch" component={DispatchScreen} />
        <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Screen name="WaterUse" component={WaterUseScreen} />
        <Stack.Screen name="Cameras" component={CamerasScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        {canAdminister && <Stack.Screen name="StationForm" component={StationFormScreen} />}
        {canManagePlans && <Stack.Screen name="PlanForm" component={PlanFormScreen} />}
        {canReadOrders && <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />}
        {canReadOrders && <Stack.Screen name="OrderMap" component={OrderMapScreen} />}
        {canManageOrders && <Stack.Screen name="OrderForm" component={OrderFormScreen} />}
        {canPerformOrders && <Stack.Screen name="CheckIn" component={CheckInScreen} />}
      </Stack.Navigator>
      <InspectionRuntime />
      <PermissionPrompt />
    </NavigationContainer>
  );
}
