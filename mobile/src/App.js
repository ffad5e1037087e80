import '../global.css';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { openAccount } from './api/session/account';
import { AccountProvider } from './api/session/providers';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './services/context';
import { openStore } from './store/store';
import { ThemeProvider } from './theme/ThemeProvider';
import { fontFiles } from './theme/typography';

SplashScreen.preventAutoHideAsync();

/** Restores what the device remembers. Null until that is done. */
function useRestored(services) {
  const [restored, setRestored] = useState(null);
  useEffect(() => {
    const opening = openStore(services.storage).then(async ({ store, persistor }) => {
      const account = await openAccount({ services, store, persistor });
      setRestored({ store, account });
      return account;
    });
    return () => void opening.then((account) => account.close());
  }, [services]);
  return restored;
}

/** `services` is the device, as described in services/context.js. */
export function App({ services }) {
  const restored = useRestored(services);
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  if (!restored || !(fontsLoaded || fontError)) return null;

  return (
    <ServicesContext value={services}>
      <StoreProvider store={restored.store}>
        <AccountProvider account={restored.account}>
          <services.GestureRoot style={{ flex: 1 }}>
            <SafeAreaProvider>
              <ThemeProvider>
                <RootNavigator onReady={SplashScreen.hide} />
              </ThemeProvider>
            </SafeAreaProvider>
          </services.GestureRoot>
        </AccountProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
