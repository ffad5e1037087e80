import { formatSize } from '@turna/common/format';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useState } from 'react';
import { ActivityIndicator, Image, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFileImage } from '../api/images';
import { useOpenFile } from '../hooks/useOpenFile';
import { commonText } from '../strings/common';
import { fileText } from '../strings/files';
import { useTheme } from '../theme/ThemeProvider';
import { IconButton } from './Button';
import { EmptyState } from './EmptyState';
import { Loaded } from './Loaded';
import { Text } from './Text';

const ZOOM = 2.5;
const CENTRED = { flexGrow: 1, justifyContent: 'center' };

function Picture({ uri, label, zoom }) {
  const [room, setRoom] = useState(null);
  const [shape, setShape] = useState(null);
  const [damaged, setDamaged] = useState(false);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setShape(width / height),
      () => setDamaged(true),
    );
  }, [uri]);

  if (damaged)
    return <EmptyState icon={ImageOff} title={fileText.noPreview} hint={fileText.noPreviewHint} />;
  const width = room && shape && zoom * Math.min(room.width, room.height * shape);
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {Boolean(width) && (
        <ScrollView contentContainerStyle={CENTRED}>
          <ScrollView horizontal style={{ flexGrow: 0 }} contentContainerStyle={CENTRED}>
            <Image
              alt={label}
              aria-label={label}
              source={{ uri }}
              style={{ width, height: width / shape }}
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
  const { open, status } = useOpenFile(path, file);
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const [zoomed, setZoomed] = useState(false);
  const spinner = <ActivityIndicator aria-hidden size="large" color={colors.accentText} />;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={file.fileName}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-bg" style={{ paddingTop: top, paddingBottom: bottom }}>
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
          <IconButton icon={Download} label={fileText.save} onPress={open} />
        </View>
        <View className="flex-1 justify-center">
          <Loaded query={image} skeleton={spinner}>
            {(uri) => <Picture uri={uri} label={file.fileName} zoom={zoomed ? ZOOM : 1} />}
          </Loaded>
        </View>
      </View>
    </Modal>
  );
}
