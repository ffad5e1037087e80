import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { createContext, use, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Platform, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { palettes, shadowsOf } from './colors';

const ThemeContext = createContext(null);

function useReducedMotion() {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

export function ThemeProvider({ children }) {
  const choice = useSelector((state) => state.preferences.theme);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = choice === 'system' ? system : choice;
  const reducedMotion = useReducedMotion();

  // In a browser, NativeWind does not follow the system by itself.
  useLayoutEffect(() => colorScheme.set(Platform.OS === 'web' ? scheme : choice), [choice, scheme]);

  const theme = useMemo(
    () => ({ scheme, colors: palettes[scheme], shadows: shadowsOf(scheme), reducedMotion }),
    [scheme, reducedMotion],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

/** `{ scheme, colors, shadows, reducedMotion }`, for what a class name cannot say. */
export const useTheme = () => use(ThemeContext);
