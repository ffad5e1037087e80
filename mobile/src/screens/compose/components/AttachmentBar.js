import { sendingLimits } from '@turna/common/limits';
import Image from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { ScrollView, View } from 'react-native';
import { useFilePicker, useUploadProgress } from '../../../api/uploads/hooks';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/Field';
import { FileTile } from '../../../components/FileTile';
import { Span, Text } from '../../../components/Text';
import { composeText } from '../../../strings/compose';
import { fileText } from '../../../strings/files';
import { filesError, filesThatFit, totalSize } from '../fileLimits';

const inMegabytes = (bytes) => bytes / 1024 / 1024;
const LIMIT = inMegabytes(sendingLimits.attachmentBytes);

function SizeMeter({ bytes }) {
  // Rounded up, so that neither a small file nor a small excess reads as nothing.
  const used = Math.ceil(inMegabytes(bytes) * 10) / 10;
  const over = used > LIMIT;
  return (
    <View
      role="meter"
      aria-label={composeText.totalSize}
      aria-valuemax={LIMIT}
      aria-valuenow={used}
      className="ml-auto min-w-20 gap-1"
    >
      <Text size="meta" tone="textMuted" className="text-right">
        <Span weight="semibold" tone={over ? 'danger' : 'text'}>
          {String(used).replace('.', ',')}
        </Span>{' '}
        / {LIMIT} MB
      </Text>
      <View className="h-1 overflow-hidden rounded-full bg-raised">
        <View
          className={`h-1 rounded-full ${over ? 'bg-danger' : 'bg-accent'}`}
          style={{ width: `${(100 * used) / LIMIT}%` }}
        />
      </View>
    </View>
  );
}

function AttachedFile({ file, fits, onRemove }) {
  const share = useUploadProgress(file.id);
  return (
    <FileTile
      file={file}
      status={share < 1 && fileText.uploading(share)}
      error={!fits && composeText.overLimit}
      onRemove={onRemove}
    />
  );
}

export function AttachmentBar({ files, onAttach, onDetach }) {
  const { pick } = useFilePicker();
  const fitting = filesThatFit(files);
  return (
    <View className="w-full max-w-[760px] gap-2 self-center">
      {files.length > 0 && (
        <View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="max-h-36"
            contentContainerClassName="flex-row flex-wrap gap-2"
          >
            {files.map((file) => (
              <AttachedFile
                key={file.id}
                file={file}
                fits={fitting.includes(file)}
                onRemove={() => onDetach(file)}
              />
            ))}
          </ScrollView>
          <FieldError>{filesError(files)}</FieldError>
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Button
          small
          kind="secondary"
          icon={Paperclip}
          title={composeText.file}
          onPress={() => pick('files').then(onAttach)}
        />
        <Button
          small
          kind="secondary"
          icon={Image}
          title={composeText.photo}
          onPress={() => pick('photos').then(onAttach)}
        />
        {files.length > 0 && <SizeMeter bytes={totalSize(files)} />}
      </View>
    </View>
  );
}
