import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { AlertListener } from '@/components/alerts/AlertListener';
import { Boundary } from '@/components/crash/Boundary';
import { FeedbackSender } from '@/components/feedback/FeedbackSender';
import { colors } from '@/constants/theme';
import { HomeTabs } from './HomeTabs';
import { linking } from './linking';
import type { ParamList } from './routes';
import { SCREENS } from './screens';

// In browsers this takes hidden tabs out of the layout, and so out of the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator<ParamList>();

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page, text: colors.ink },
};

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer linking={linking} theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={HomeTabs} />
        {SCREENS.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <Boundary>
        <AlertListener />
      </Boundary>
      <Boundary>
        <FeedbackSender />
      </Boundary>
    </NavigationContainer>
  );
}
