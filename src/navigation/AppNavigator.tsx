import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { CompletedScreen } from '../screens/Completed/CompletedScreen';
import { LanguageScreen } from '../screens/Language/LanguageScreen';
import { ReminderEditorScreen } from '../screens/ReminderEditor/ReminderEditorScreen';
import { ReminderListScreen } from '../screens/ReminderList/ReminderListScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { useTheme } from '../theme/theme';
import { RootStack } from './RootStack';
import { useEditorRoute } from './useEditorRoute';

export function AppNavigator() {
  const { colors, colorScheme, direction } = useTheme();
  const navigationRef = useNavigationContainerRef();
  useEditorRoute(navigationRef);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        <RootStack.Screen name="ReminderList" component={ReminderListScreen} />
        <RootStack.Screen name="Settings" component={SettingsScreen} />
        <RootStack.Screen name="Language" component={LanguageScreen} />
        <RootStack.Screen name="Completed" component={CompletedScreen} />
        <RootStack.Screen
          name="ReminderEditor"
          component={ReminderEditorScreen}
          options={{ presentation: 'modal' }}
        />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
