import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

const easeTo = (value, toValue, duration) =>
  Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  });

/** An Animated value that eases to `target` whenever that changes. With "reduce motion" it jumps. */
export function useEased(target, { duration = 160, from = target } = {}) {
  const { reducedMotion } = useTheme();
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const animation = easeTo(value, target, reducedMotion ? 0 : duration);
    animation.start();
    return animation.stop;
  }, [value, target, duration, reducedMotion]);
  return value;
}
