import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { Platform, View } from 'react-native';

// A browser tells a row's size a moment late. FlashList throws if the list has lost that row since.
function BrowserCell({ index, onLayout, ...props }) {
  const { getRef } = useFlashListContext();
  return <View {...props} onLayout={(event) => getRef()?.getLayout(index) && onLayout(event)} />;
}

const Cell = Platform.select({ web: BrowserCell });

/** A FlashList, with all of its props and its `ref`. */
export const LongList = (props) => <FlashList CellRendererComponent={Cell} {...props} />;
