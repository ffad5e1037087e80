import { formatSize } from '@turna/common/format';
import { View } from 'react-native';
import { FileTile } from '../../../components/FileTile';
import { GroupLabel } from '../../../components/Section';
import { useOpenFile } from '../../../hooks/useOpenFile';
import { messageText } from '../../../strings/mail';

function Attachment({ attachment }) {
  const { open, opening } = useOpenFile(`/attachments/${attachment.id}`, attachment);
  return <FileTile file={attachment} status={opening && messageText.downloading} onPress={open} />;
}

export function AttachmentList({ attachments }) {
  if (attachments.length === 0) return null;
  const total = attachments.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return (
    <View className="mt-2">
      <GroupLabel note={formatSize(total)}>
        {messageText.attachments(attachments.length)}
      </GroupLabel>
      <View className="flex-row flex-wrap gap-2">
        {attachments.map((attachment) => (
          <Attachment key={attachment.id} attachment={attachment} />
        ))}
      </View>
    </View>
  );
}
