import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { ProjectTabRoutes, RootRoutes } from './routes';
import { useTabOptions } from './tabOptions';
import DailyLogListScreen from '../screens/DailyLogs/DailyLogListScreen';
import MarkerListScreen from '../screens/Markers/MarkerListScreen';
import RfiListScreen from '../screens/Rfis/RfiListScreen';
import TaskListScreen from '../screens/Tasks/TaskListScreen';
import WalkListScreen from '../screens/Walks/WalkListScreen';

type Props = NativeStackScreenProps<RootRoutes, 'Project'>;

const Tabs = createBottomTabNavigator<ProjectTabRoutes>();

export default function ProjectTabs({ route }: Props): ReactNode {
  const screenOptions = useTabOptions();
  const params = { projectId: route.params.projectId };
  return (
    <Tabs.Navigator backBehavior="none" screenOptions={screenOptions}>
      <Tabs.Screen name="Walks" component={WalkListScreen} initialParams={params} />
      <Tabs.Screen name="Markers" component={MarkerListScreen} initialParams={params} />
      <Tabs.Screen name="RFIs" component={RfiListScreen} initialParams={params} />
      <Tabs.Screen name="Tasks" component={TaskListScreen} initialParams={params} />
      <Tabs.Screen name="Logs" component={DailyLogListScreen} initialParams={params} />
    </Tabs.Navigator>
  );
}
