import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { MeScreen } from '@/screens/account/MeScreen';
import { HomeScreen } from '@/screens/monitoring/HomeScreen';
import { MapScreen } from '@/screens/monitoring/MapScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './types';

const TAB_FADE_MS = 240;

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        ...(!isMotionReduced && {
          animation: 'fade',
          transitionSpec: { animation: 'timing', config: { duration: TAB_FADE_MS } },
        }),
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{ tabBarIcon: ({ size, color }) => <House size={size} color={color} /> }}
      />
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={{ tabBarIcon: ({ size, color }) => <MapIcon size={size} color={color} /> }}
      />
      <Tab.Screen
        name="Me"
        component={MeScreen}
        options={{ tabBarIcon: ({ size, color }) => <User size={size} color={color} /> }}
      />
    </Tab.Navigator>
  );
}
