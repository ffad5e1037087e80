import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useAccount, useSession } from '../api/session/context';
import { ToastHost } from '../components/ToastHost';
import { ChallengeProvider } from '../screens/auth/hooks/challenge';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { TwoStepScreen } from '../screens/auth/TwoStepScreen';
import { signInText, twoStepText } from '../strings/auth';
import { commonText } from '../strings/common';
import { useTheme } from '../theme/ThemeProvider';
import { linking } from './linking';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const documentTitle = {
  formatter: (options) => [options?.title, commonText.appName].filter(Boolean).join(' · '),
};

export function RootNavigator({ onReady }) {
  const session = useSession();
  // An address opened while signed out is shown after the sign-in; the last user's screens are not.
  const afterSignIn = useAccount().hasEndedSession() ? 'firstMatch' : 'lastUnhandled';
  const { scheme, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DarkTheme,
      dark: scheme === 'dark',
      colors: { ...DarkTheme.colors, background: colors.bg },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      onReady={onReady}
    >
      <ChallengeProvider>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          UNSTABLE_routeNamesChangeBehavior={afterSignIn}
        >
          {session ? (
            <Stack.Screen name="Tabs" component={Tabs} />
          ) : (
            <>
              <Stack.Screen
                name="SignIn"
                component={SignInScreen}
                options={{ title: signInText.title }}
              />
              <Stack.Screen
                name="TwoStep"
                component={TwoStepScreen}
                options={{ title: twoStepText.title }}
              />
            </>
          )}
        </Stack.Navigator>
      </ChallengeProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
