// The look's gradients. Each lies behind the content of the View that it is put in.
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { faded } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

export function AccentFill() {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.accentFrom, colors.accentTo]}
      start={[0, 0]}
      end={[1, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function AssistantFill() {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.accentSoft, colors.surface]}
      start={[0.2, 0]}
      end={[0.8, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Lets a list fade out under the tab bar. */
export function FootFade() {
  const { colors } = useTheme();
  const shades = [0, 0.9, 1].map((opacity) => faded(colors.bg, opacity));
  return <LinearGradient colors={shades} locations={[0, 0.4, 1]} style={StyleSheet.absoluteFill} />;
}

export function Glow() {
  const { colors } = useTheme();
  const shades = [0.17, 0.05, 0].map((opacity) => faded(colors.accent, opacity));
  return <LinearGradient colors={shades} style={[StyleSheet.absoluteFill, { height: 260 }]} />;
}
