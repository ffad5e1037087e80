import { formatSize } from '@turna/common/format';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { ActivityIndicator, Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFileImage } from '../api/images';
import { useOpenFile } from '../hooks/useOpenFile';
import { commonText } from '../strings/common';
import { fileText } from '../strings/files';
import { useTheme } from '../theme/ThemeProvider';
import { IconButton } from './Button';
import { EmptyState } from './EmptyState';
import { Loaded } from './Loaded';
import { Overlay } from './Overlay';
import { Text } from './Text';

const ZOOM = 2.5;

// Not sized by Image.getSize, which fails for a data: address on Android.
function Picture({ uri, label, zoom }) {
  const [room, setRoom] = useState(null);
  const [damaged, setDamaged] = useState(false);
  const down = useRef(null);
  const across = useRef(null);

  function showMiddle(width, height) {
    across.current?.scrollTo({ x: (width - room.width) / 2, animated: false });
    down.current?.scrollTo({ y: (height - room.height) / 2, animated: false });
  }

  if (damaged)
    return <EmptyState icon={ImageOff} title={fileText.noPreview} hint={fileText.noPreviewHint} />;

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {room && (
        <ScrollView ref={down}>
          <ScrollView ref={across} horizontal onContentSizeChange={showMiddle}>
            <Image
              alt={label}
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              resizeMethod="resize"
              style={{ width: room.width * zoom, height: room.height * zoom }}
              onError={() => setDamaged(true)}
            />
          </ScrollView>
        </ScrollView>
      )}
    </View>
  );
}

/** The raster image `file` at an API `path`, over the whole screen. It is open for as long as it is rendered. */
export function ImageViewer({ path, file, onClose }) {
  const image = useFileImage(path);
  const { share, status } = useOpenFile(path, file);
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [zoomed, setZoomed] = useState(false);
  const spinner = <ActivityIndicator aria-hidden size="large" color={colors.accentText} />;

  return (
    <Overlay label={file.fileName} onClose={onClose}>
      <View
        className="flex-1 bg-bg"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View className="my-2 min-h-[52px] flex-row items-center gap-1 px-3.5">
          <IconButton icon={X} label={commonText.close} onPress={onClose} />
          <View className="flex-1 pl-1.5">
            <Text role="heading" size="heading" lines={1} ellipsizeMode="middle">
              {file.fileName}
            </Text>
            <Text size="meta" tone={status ? 'accentText' : 'textMuted'}>
              {status || formatSize(file.sizeBytes)}
            </Text>
          </View>
          <IconButton
            icon={zoomed ? ZoomOut : ZoomIn}
            label={zoomed ? fileText.zoomOut : fileText.zoomIn}
            disabled={!image.data}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton icon={Download} label={fileText.save} onPress={share} />
        </View>
        <View className="flex-1 justify-center">
          <Loaded query={image} skeleton={spinner}>
            {(uri) => <Picture uri={uri} label={file.fileName} zoom={zoomed ? ZOOM : 1} />}
          </Loaded>
        </View>
      </View>
    </Overlay>
  );
}
