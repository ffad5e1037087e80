import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import Shimmer from 'react-native-shimmer-placeholder';
import { useTheme } from '../theme/ThemeProvider';

/** A shimmering block in the shape of something that is still loading. */
export function Bone({ width = '100%', height = 12, radius = 6 }) {
  const { colors, reducedMotion } = useTheme();
  return (
    <Shimmer
      LinearGradient={LinearGradient}
      shimmerColors={[colors.raised, colors.surface, colors.raised]}
      duration={1200}
      stopAutoRun={reducedMotion}
      isInteraction={false}
      width={400}
      style={{ width, height, borderRadius: radius }}
    />
  );
}

export function TextSkeleton({ lines = 3 }) {
  return (
    <View className="gap-2.5 py-1">
      {Array.from({ length: lines }, (_, line) => (
        <Bone key={line} width={line === lines - 1 ? '60%' : '100%'} />
      ))}
    </View>
  );
}

/** Rows of a face and some lines, as in most lists. */
export function RowsSkeleton({ rows = 7, lines = 3 }) {
  return Array.from({ length: rows }, (_, row) => (
    <View key={row} className="flex-row gap-3 px-4 py-2.5">
      <Bone width={40} height={40} radius={20} />
      <View className="flex-1">
        <TextSkeleton lines={lines} />
      </View>
    </View>
  ));
}
