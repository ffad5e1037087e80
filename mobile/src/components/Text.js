import { Text as PlainText, StyleSheet } from 'react-native';
import { palettes } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { fontFamilies, textStyles } from '../theme/typography';

// Large system type doubles body text, but leaves headings room for a word.
const LARGEST_SIZE = 30;

// In a browser a sheet's styles become classes once; others are compiled at each drawing.
const sheetOf = (values, toStyle) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(values).map(([name, value]) => [name, toStyle(value)])),
  );
const inksOf = (palette) => sheetOf(palette, (color) => ({ color }));

const sizes = sheetOf(textStyles, (style) => ({ ...style }));
const weights = sheetOf(fontFamilies, (fontFamily) => ({ fontFamily }));
const inks = { light: inksOf(palettes.light), dark: inksOf(palettes.dark) };

/** `size` is a text style's name, `tone` a colour token, and `lines` the most lines to show. */
export function Text({ size = 'body', tone = 'text', weight, lines, style, ...props }) {
  const { scheme } = useTheme();
  const look = [sizes[size], inks[scheme][tone], weights[weight], style];
  const mostGrowth = Math.max(1, LARGEST_SIZE / textStyles[size].fontSize);
  return (
    <PlainText numberOfLines={lines} maxFontSizeMultiplier={mostGrowth} style={look} {...props} />
  );
}

/** A stretch inside a Text. It keeps whatever it is not given. */
export function Span({ tone, weight, ...props }) {
  const { scheme } = useTheme();
  return <PlainText style={[inks[scheme][tone], weights[weight]]} {...props} />;
}
