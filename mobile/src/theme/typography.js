import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const fontFiles = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const type = (fontSize, lineHeight, weight, tracking = -0.01) => ({
  fontSize,
  lineHeight,
  letterSpacing: fontSize * tracking,
  fontFamily: fontFamilies[weight],
});

export const textStyles = {
  wordmark: type(40, 48, 'bold', -0.04),
  display: type(28, 34, 'bold', -0.03),
  title: type(22, 28, 'bold', -0.025),
  heading: type(17, 22, 'semibold', -0.02),
  body: type(15, 21, 'regular'),
  secondary: type(14, 20, 'regular'),
  caption: type(13, 18, 'regular'),
  meta: type(12, 16, 'regular'),
  micro: type(11, 14, 'medium'),
};
