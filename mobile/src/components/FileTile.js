import { formatSize } from '@turna/common/format';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { commonText } from '../strings/common';
import { Icon, IconTile } from './Icon';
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

const FRAME =
  'min-h-[54px] min-w-40 max-w-full grow flex-row items-center gap-2.5 rounded-field border border-border bg-surface py-2 pl-2 pr-3';

/**
 * `status` or `error` stands in for the size while something is the matter with the file.
 * With `onRemove`, the tile is no button itself and has a cross at its end.
 */
export function FileTile({ file: { fileName, sizeBytes }, status, error, onRemove, ...tap }) {
  const size = formatSize(sizeBytes);
  const calmTone = status ? 'accentText' : 'textMuted';
  const content = (
    <>
      <IconTile {...lookOf(fileName)} />
      <View className="shrink grow">
        <Text size="caption" weight="semibold" lines={2} ellipsizeMode="middle">
          {fileName}
        </Text>
        <Text size="meta" tone={error ? 'danger' : calmTone}>
          {error || status || size}
        </Text>
      </View>
    </>
  );

  if (!onRemove)
    return (
      <Tap label={`${fileName}, ${size}`} className={FRAME} {...tap}>
        {content}
      </Tap>
    );
  return (
    <View className={FRAME}>
      {content}
      <Tap
        label={commonText.remove(fileName)}
        className="-my-2 -ml-4 -mr-3 h-11 w-11 items-center justify-center rounded-field"
        onPress={onRemove}
      >
        <Icon as={X} size={16} tone="textMuted" />
      </Tap>
    </View>
  );
}
