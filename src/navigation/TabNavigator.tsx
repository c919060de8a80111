import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/icons/Icon';
import {
  DoorOpenIcon,
  HistoryIcon,
  ScanBarcodeIcon,
  SearchIcon,
  SettingsIcon,
  type LucideIcon,
} from '../components/icons/icons';
import { RecentScreen } from '../screens/recent/RecentScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { sizes, spacing } from '../themes/metrics';
import { usePalette } from '../themes/theme-context';
import { typography } from '../themes/typography';
import { RoomsNavigator } from './RoomsNavigator';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function createTabOptions(
  title: string,
  icon: LucideIcon,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} color={focused ? 'success' : 'textMuted'} />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: palette.textMuted,
        tabBarLabelStyle: { ...typography.badge, fontWeight: 'normal' },
        tabBarStyle: {
          height: sizes.control + spacing.xs + insets.bottom,
          paddingTop: spacing.xs,
        },
      }}
    >
      <Tab.Screen
        name="Scan"
        component={ScanScreen}
        options={createTabOptions(t('tab.Scan'), ScanBarcodeIcon)}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={createTabOptions(t('tab.Search'), SearchIcon)}
      />
      <Tab.Screen
        name="Rooms"
        component={RoomsNavigator}
        options={createTabOptions(t('tab.Rooms'), DoorOpenIcon)}
      />
      <Tab.Screen
        name="Recent"
        component={RecentScreen}
        options={createTabOptions(t('tab.Recent'), HistoryIcon)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('tab.Settings'), SettingsIcon)}
      />
    </Tab.Navigator>
  );
}
