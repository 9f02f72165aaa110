import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { IconComponent } from '@/components/ui/icons';
import { useEventsTabBadge, useInspectionTabBadge } from '@/hooks/useTabBadges';
import { MeScreen } from '@/screens/account/MeScreen';
import { EventsScreen } from '@/screens/events/EventsScreen';
import { InspectionScreen } from '@/screens/inspection/InspectionScreen';
import { HomeScreen } from '@/screens/monitoring/HomeScreen';
import { MapScreen } from '@/screens/monitoring/MapScreen';
import { StatisticsScreen } from '@/screens/statistics/StatisticsScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './types';

const TAB_FADE_MS = 240;

const Tab = createBottomTabNavigator<TabParams>();

function getTabOptions(Icon: IconComponent, tabBarBadge?: string): BottomTabNavigationOptions {
  return { tabBarBadge, tabBarIcon: ({ size, color }) => <Icon size={size} color={color} /> };
}

export function TabNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{
        headerShown: false,
        // No `freezeOnBlur`: React 19 can retry three or more suspended tabs in an endless loop.
        ...(!isMotionReduced && {
          animation: 'fade',
          transitionSpec: { animation: 'timing', config: { duration: TAB_FADE_MS } },
        }),
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={getTabOptions(House)} />
      <Tab.Screen name="Map" component={MapScreen} options={getTabOptions(MapIcon)} />
      <Tab.Screen name="Statistics" component={StatisticsScreen} options={getTabOptions(ChartLine)} />
      <Tab.Screen name="Events" component={EventsScreen} options={getTabOptions(Bell, useEventsTabBadge())} />
      <Tab.Screen
        name="Inspection"
        component={InspectionScreen}
        options={getTabOptions(ClipboardCheck, useInspectionTabBadge())}
      />
      <Tab.Screen name="Me" component={MeScreen} options={getTabOptions(User)} />
    </Tab.Navigator>
  );
}
