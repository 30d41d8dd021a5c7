import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { HomeTabRoutes } from './routes';
import { useTabOptions } from './tabOptions';
import { useCompanyMemory, useConversationList } from '../query/useAssistant';
import ConversationListScreen from '../screens/Assistant/ConversationListScreen';
import ProjectListScreen from '../screens/Projects/ProjectListScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import { useArticleList } from '../screens/Wiki/hooks/useArticleList';
import WikiListScreen from '../screens/Wiki/WikiListScreen';

const Tabs = createBottomTabNavigator<HomeTabRoutes>();

export default function HomeTabs(): ReactNode {
  const screenOptions = useTabOptions();
  // A tab mounts on its first visit, which may be offline, so its lists are stored from here.
  useArticleList();
  useConversationList();
  useCompanyMemory();

  return (
    <Tabs.Navigator screenOptions={screenOptions}>
      <Tabs.Screen name="Projects" component={ProjectListScreen} />
      <Tabs.Screen name="Assistant" component={ConversationListScreen} />
      <Tabs.Screen name="Wiki" component={WikiListScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
