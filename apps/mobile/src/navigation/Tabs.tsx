import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useReminderNavigation } from '@/hooks/useReminderNavigation';
import { useRevocationNotice } from '@/hooks/useRevocationNotice';
import { DictionaryScreen } from '@/screens/DictionaryScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { LibraryScreen } from '@/screens/LibraryScreen';
import { ListenScreen } from '@/screens/ListenScreen';
import { PracticeScreen } from '@/screens/PracticeScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactNode {
  useReminderNavigation();
  useRevocationNotice();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Listen" component={ListenScreen} />
      <Tab.Screen name="Practice" component={PracticeScreen} />
      <Tab.Screen name="Dictionary" component={DictionaryScreen} />
    </Tab.Navigator>
  );
}
