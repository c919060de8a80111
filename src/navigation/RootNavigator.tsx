import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/use-announcement';
import { SessionContext } from '../hooks/use-session';
import { selectSession } from '../redux/slices/session-slice';
import { useStoreSelector } from '../redux/store-hooks';
import { InstitutionPickerScreen } from '../screens/auth/InstitutionPickerScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { ResidentChooserScreen } from '../screens/resident/ResidentChooserScreen';
import { ResidentDetailScreen } from '../screens/resident/ResidentDetailScreen';
import { ResidentPhotoScreen } from '../screens/resident/ResidentPhotoScreen';
import { MyBuildingScreen } from '../screens/rooms/MyBuildingScreen';
import { OccupantsScreen } from '../screens/rooms/OccupantsScreen';
import { useThemeScheme } from '../themes/theme-context';
import { navigationThemes } from './navigation-themes';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './use-stack-options';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  const { t } = useTranslation();
  const session = useStoreSelector(selectSession);
  const theme = navigationThemes[useThemeScheme()];
  const stackOptions = useStackOptions();
  useAnnouncement(session?.isExpired ? t('sessionBanner.title') : undefined);

  return (
    // The key discards every screen and its typed text when the user changes.
    <SessionContext key={session?.userId} value={session}>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={stackOptions}>
          {session ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen
                name="ResidentChooser"
                component={ResidentChooserScreen}
              />
              <Stack.Screen
                name="ResidentDetail"
                component={ResidentDetailScreen}
              />
              <Stack.Screen
                name="ResidentPhoto"
                component={ResidentPhotoScreen}
              />
              <Stack.Screen name="Occupants" component={OccupantsScreen} />
              <Stack.Screen name="MyBuilding" component={MyBuildingScreen} />
            </>
          ) : (
            <Stack.Screen
              name="InstitutionPicker"
              component={InstitutionPickerScreen}
            />
          )}
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </SessionContext>
  );
}
