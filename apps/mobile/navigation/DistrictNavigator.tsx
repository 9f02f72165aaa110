import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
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
import { GateDetailScreen } from '@/screens/monitoring/GateDetailScreen';
import { StationDetailScreen } from '@/screens/monitoring/StationDetailScreen';
import { StationFormScreen } from '@/screens/monitoring/StationFormScreen';
import { WaterUseScreen } from '@/screens/statistics/WaterUseScreen';
import { useInspectionRoutes } from './inspectionRoutes';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';
import type { StackParams } from './types';
import { useVideoRoutes } from './videoRoutes';

export function DistrictNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const canAdminister = usePermission('system:administer');
  const canManagePlans = usePermission('plan:manage');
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
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="StationDetail" component={StationDetailScreen} />
        <Stack.Screen name="GateDetail" component={GateDetailScreen} />
        <Stack.Screen name="Dispatch" component={DispatchScreen} />
        <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Screen name="WaterUse" component={WaterUseScreen} />
        {canAdminister && <Stack.Screen name="StationForm" component={StationFormScreen} />}
        {canManagePlans && <Stack.Screen name="PlanForm" component={PlanFormScreen} />}
        {useInspectionRoutes()}
        {useVideoRoutes()}
      </Stack.Navigator>
      <InspectionRuntime />
      <PermissionPrompt />
    </NavigationContainer>
  );
}
