import { Text as PlainText } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { fontFamilies, textStyles } from '../theme/typography';

// Large system type doubles body text, but leaves headings room for a word.
const LARGEST_SIZE = 30;

/** `size` is a text style's name, `tone` a colour token, and `lines` the most lines to show. */
export function Text({ size = 'body', tone = 'text', weight, lines, style, ...props }) {
  const { colors } = useTheme();
  const look = [
    textStyles[size],
    { color: colors[tone] },
    weight && { fontFamily: fontFamilies[weight] },
    style,
  ];
  const mostGrowth = Math.max(1, LARGEST_SIZE / textStyles[size].fontSize);
  return (
    <PlainText numberOfLines={lines} maxFontSizeMultiplier={mostGrowth} style={look} {...props} />
  );
}

/** A stretch inside a Text. It keeps whatever it is not given. */
export function Span({ tone, weight, ...props }) {
  const { colors } = useTheme();
  return (
    <PlainText
      style={[tone && { color: colors[tone] }, weight && { fontFamily: fontFamilies[weight] }]}
      {...props}
    />
  );
}
