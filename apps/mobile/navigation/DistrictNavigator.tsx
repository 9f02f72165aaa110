import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { usePermission } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { ChangePasswordScreen } from '@/screens/account/ChangePasswordScreen';
import { DispatchScreen } from '@/screens/dispatch/DispatchScreen';
import { PlanDetailScreen } from '@/screens/dispatch/PlanDetailScreen';
import { PlanFormScreen } from '@/screens/dispatch/PlanFormScreen';
import { GateDetailScreen } from '@/screens/monitoring/GateDetailScreen';
import { StationDetailScreen } from '@/screens/monitoring/StationDetailScreen';
import { StationFormScreen } from '@/screens/monitoring/StationFormScreen';
import { TabNavigator } from './TabNavigator';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

export function DistrictNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const canAdminister = usePermission('system:administer');
  const canManagePlans = usePermission('plan:manage');
  useLiveUpdates();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="StationDetail" component={StationDetailScreen} />
        <Stack.Screen name="GateDetail" component={GateDetailScreen} />
        <Stack.Screen name="Dispatch" component={DispatchScreen} />
        <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        {canAdminister && <Stack.Screen name="StationForm" component={StationFormScreen} />}
        {canManagePlans && <Stack.Screen name="PlanForm" component={PlanFormScreen} />}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
