import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import HomeTabs from './HomeTabs';
import ProjectTabs from './ProjectTabs';
import type { RootRoutes } from './routes';
import ChatScreen from '../screens/Assistant/ChatScreen';
import CompanyMemoryScreen from '../screens/Assistant/CompanyMemoryScreen';
import CalculatorsScreen from '../screens/Calculators/CalculatorsScreen';
import DailyLogDetailScreen from '../screens/DailyLogs/DailyLogDetailScreen';
import DailyLogEditorScreen from '../screens/DailyLogs/DailyLogEditorScreen';
import MarkerDetailScreen from '../screens/Markers/MarkerDetailScreen';
import PlanScreen from '../screens/Markers/PlanScreen';
import PhotoViewerScreen from '../screens/PhotoViewer/PhotoViewerScreen';
import NewRfiScreen from '../screens/Rfis/NewRfiScreen';
import RfiDetailScreen from '../screens/Rfis/RfiDetailScreen';
import RfiEmailScreen from '../screens/Rfis/RfiEmailScreen';
import StorageScreen from '../screens/Settings/StorageScreen';
import SyncScreen from '../screens/Sync/SyncScreen';
import TaskDetailScreen from '../screens/Tasks/TaskDetailScreen';
import WalkCaptureScreen from '../screens/WalkCapture/WalkCaptureScreen';
import ReportEditorScreen from '../screens/WalkReport/ReportEditorScreen';
import WalkReportScreen from '../screens/WalkReport/WalkReportScreen';
import WikiArticleScreen from '../screens/Wiki/WikiArticleScreen';
import { useActiveScheme } from '../theme/AppearanceProvider';
import { type ColorScheme, colorTokens } from '../theme/tokens';

type Props = Pick<NavigationContainerProps, 'initialState' | 'onStateChange'>;

const Stack = createNativeStackNavigator<RootRoutes>();

// On iOS 26 a swipe anywhere goes back by default, which would compete with panning a plan.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function RootNavigator(props: Props): ReactNode {
  const scheme = useActiveScheme();
  return (
    <NavigationContainer {...props} theme={buildNavigationTheme(scheme)}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="Project" component={ProjectTabs} />
        <Stack.Screen name="WalkCapture" component={WalkCaptureScreen} />
        <Stack.Screen name="Calculators" component={CalculatorsScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="CompanyMemory" component={CompanyMemoryScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
        <Stack.Screen name="MarkerDetail" component={MarkerDetailScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="Storage" component={StorageScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="NewRfi" component={NewRfiScreen} />
        <Stack.Screen name="RfiDetail" component={RfiDetailScreen} />
        <Stack.Screen name="RfiEmail" component={RfiEmailScreen} />
        <Stack.Screen name="WalkReport" component={WalkReportScreen} />
        <Stack.Screen name="ReportEditor" component={ReportEditorScreen} />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        <Stack.Screen name="DailyLogDetail" component={DailyLogDetailScreen} />
        <Stack.Screen name="DailyLogEditor" component={DailyLogEditorScreen} />
        <Stack.Screen name="WikiArticle" component={WikiArticleScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function buildNavigationTheme(scheme: ColorScheme): Theme {
  const { accent, accentText, background, border, surface, text } = colorTokens[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: accentText, notification: accent, card: surface, background, border, text },
  };
}
