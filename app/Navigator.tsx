import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { FileDetailScreen, FilesScreen } from '@/features/files';
import { HomeScreen } from '@/features/home';
import { IncomingFiles, JobScreen } from '@/features/job';
import { LicencesScreen, SettingsScreen } from '@/features/settings';
import type { StackParams, TabParams } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

function Tabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Files" component={FilesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigator(): ReactNode {
  const { page } = useTheme();
  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
    >
      {/* From iOS 26 the back swipe starts anywhere, and would take over drags that draw, crop or move a picture. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Tool" component={JobScreen} />
        <Stack.Screen name="FileDetail" component={FileDetailScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
      <IncomingFiles />
    </NavigationContainer>
  );
}
