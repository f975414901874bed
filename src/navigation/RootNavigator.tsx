import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { useRecentRecords } from '@/hooks/queries/records';
import type { StackParamList, TabParamList } from '@/routes';
import { JourneyScreen } from '@/screens/journey/JourneyScreen';
import { RecordsScreen } from '@/screens/records/RecordsScreen';
import { ReflectionsScreen } from '@/screens/reflections/ReflectionsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { useAppColorScheme } from '@/theme/theme';

import { SCREEN_LOADERS, type PushedScreenName } from './stackScreens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<StackParamList>();

function TabNavigator(): ReactNode {
  // An observed query stays current, so the Editor has its defaults in its first render.
  useRecentRecords();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Journey" component={JourneyScreen} />
      <Tab.Screen name="Records" component={RecordsScreen} />
      <Tab.Screen name="Reflections" component={ReflectionsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  const theme = useAppColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {(Object.keys(SCREEN_LOADERS) as PushedScreenName[]).map((name) => (
            // Drawing a pattern from left to right must not start the iOS back gesture.
            <Stack.Screen
              key={name}
              name={name}
              getComponent={SCREEN_LOADERS[name]}
              options={{ gestureEnabled: name !== 'LockSetup' }}
            />
          ))}
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
