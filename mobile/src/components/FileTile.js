import { formatSize } from '@turna/common/format';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import { View } from 'react-native';
import { IconTile } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const KINDS = [
  [/\.pdf$/i, { icon: FileText, hue: 'danger' }],
  [/\.(xlsx?|csv|ods)$/i, { icon: FileSpreadsheet, hue: 'success' }],
  [/\.(png|jpe?g|gif|webp|heic)$/i, { icon: Image, hue: 'blue' }],
  [/\.(docx?|odt|rtf|txt)$/i, { icon: FileText, hue: 'violet' }],
  [/\.(zip|rar|7z)$/i, { icon: FileArchive, hue: 'warning' }],
];

const lookOf = (fileName) => KINDS.find(([ending]) => ending.test(fileName))?.[1] ?? { icon: File };

/** `status` stands in for the size while something is happening to the file. */
export function FileTile({ file: { fileName, sizeBytes }, status, onPress, onLongPress }) {
  const size = formatSize(sizeBytes);
  return (
    <Tap
      label={`${fileName}, ${size}`}
      className="min-h-[54px] min-w-40 max-w-full grow flex-row items-center gap-2.5 rounded-field border border-border bg-surface py-2 pl-2 pr-3"
      onPress={onPress}
      onLongPress={onLongPress}
    >
      <IconTile {...lookOf(fileName)} />
      <View className="shrink">
        <Text size="caption" weight="semibold" lines={2} ellipsizeMode="middle">
          {fileName}
        </Text>
        <Text size="meta" tone={status ? 'accentText' : 'textMuted'}>
          {status || size}
        </Text>
      </View>
    </Tap>
  );
}
