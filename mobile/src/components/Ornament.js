import { Platform } from 'react-native';
import { Text } from './Text';

/**
 * Letters that are part of a picture, such as initials. A browser draws them from the style sheet,
 * so that they are never copied, found on the page or taken for a control's name.
 */
export function Ornament({ letters, ...look }) {
  const content =
    Platform.OS === 'web'
      ? { dataSet: { letters } }
      : { children: letters, allowFontScaling: false };
  return <Text weight="semibold" {...look} {...content} />;
}
