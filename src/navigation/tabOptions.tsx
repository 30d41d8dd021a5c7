import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { HomeTabRoutes, ProjectTabRoutes } from './routes';
import AppIcon, { type IconName } from '../components/content/AppIcon';
import { useColorTokens } from '../theme/AppearanceProvider';

type TabName = keyof HomeTabRoutes | keyof ProjectTabRoutes;

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS = {
  Projects: 'business',
  Assistant: 'sparkles',
  Wiki: 'book',
  Settings: 'settings',
  Walks: 'camera',
  Markers: 'location',
  RFIs: 'help-circle',
  Tasks: 'checkbox',
  Logs: 'clipboard',
} as const satisfies Record<TabName, IconName>;

export function useTabOptions(): (tab: { route: { name: TabName } }) => BottomTabNavigationOptions {
  const colors = useColorTokens();
  const { bottom } = useSafeAreaInsets();
  return ({ route: { name } }) => ({
    headerShown: false,
    tabBarAccessibilityLabel: name,
    tabBarInactiveTintColor: colors.textSubtle,
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
    // Five labels at a larger size would be cut off; iOS shows a large one on a long press.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { fontFamily: 'System', fontSize: 12, lineHeight: 16, fontWeight: '600' },
    tabBarIcon: ({ focused }) => (
      <AppIcon
        name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        color={focused ? 'accentText' : 'textSubtle'}
      />
    ),
  });
}
